import LANGUAGES from '../../domain/languages.js';
import { ROLES } from '../../domain/roles.js';
import { DEMO_ACCOUNTS, DEMO_FACTORIES } from '../../server/demo/accounts.js';
import loadDeclarations from './loadDeclarations.js';
import { recordsSeenBy, typedTextsIn } from './sample.js';
import Visitor from './Visitor.js';

const AUDIENCES = ['signedOut', 'inactive', ...ROLES];

/** Whether a name is in the comma-separated list that an environment variable may hold. */
const askedFor = (variable) => (name) => process.env[variable]?.split(',').includes(name) ?? true;

// The first screen comes before any choice, and so is the same for every language.
const seesLanguage = (audience, language = 'en') =>
  audience === 'signedOut' && language === 'en' && askedFor('TOUR_SCREEN')('Language');

const whoIs = async (server, audience) => {
  if (audience === 'signedOut') return { account: null, records: {} };
  if (audience === 'inactive') {
    return { account: (await server.register({ role: 'provider' })).user, records: {} };
  }
  const client = await server.as(audience);
  return { account: client.user, records: await recordsSeenBy(client) };
};

const walk = async ({ open, size }, leg, atStop) => {
  const { audience, account, records, screens, language } = leg;
  const visitor = new Visitor(await open({ language: null, serviceWorkers: 'block' }));
  const faults = [];
  const stopAt = async (label, reach) => {
    const found = await Promise.resolve()
      .then(reach)
      .then(() => atStop(visitor, label))
      .catch((error) => [`not reached: ${error.message.split('\n')[0]}`]);
    faults.push(
      ...[...(found ?? []), ...visitor.takeErrors()].map((fault) => `${label}: ${fault}`),
    );
  };
  try {
    await visitor.arriveAt('Language');
    await visitor.resize(size);
    if (seesLanguage(audience, language)) await stopAt('Language');
    await visitor.chooseLanguage(language);
    if (account) await visitor.signIn(account);
    for (const [screen, { tour = () => ({}) }] of screens) {
      let visits = [];
      try {
        visits = [tour(records, account)].flat();
      } catch (error) {
        faults.push(
          `${screen}: not reached: the sample lacks what its tour needs (${error.message})`,
        );
      }
      for (const [index, params] of visits.entries()) {
        await stopAt(index ? `${screen}-${index + 1}` : screen, () =>
          visitor.visit(screen, params ?? {}),
        );
      }
    }
  } finally {
    await visitor.close();
  }
  return faults;
};

/**
 * Plans a visit to every registered screen, for each audience and language. TOUR_SCREEN, TOUR_ROLE
 * and TOUR_LANGUAGE narrow it. A leg's `walk(setting, atStop)` calls `atStop(visitor, label)` on each
 * screen, and resolves with the faults that it returned and those met on the way.
 */
export default async (server) => {
  const { names, declarationsFor } = await loadDeclarations();
  const unopened = new Set(names);
  const legs = [];
  for (const audience of AUDIENCES) {
    const { account, records } = await whoIs(server, audience);
    const allowed = Object.entries(declarationsFor(account).screens);
    allowed.forEach(([name]) => unopened.delete(name));
    const screens = allowed.filter(([name]) => askedFor('TOUR_SCREEN')(name));
    const hasStops = screens.length > 0 || seesLanguage(audience);
    const typed = typedTextsIn([records, account, DEMO_ACCOUNTS, DEMO_FACTORIES]);
    if (hasStops && askedFor('TOUR_ROLE')(audience)) {
      LANGUAGES.filter(askedFor('TOUR_LANGUAGE')).forEach((language, index) => {
        const leg = {
          audience,
          language,
          isFirstLanguage: index === 0,
          account,
          records,
          screens,
          typed,
        };
        legs.push({ ...leg, walk: (setting, atStop) => walk(setting, leg, atStop) });
      });
    }
  }
  return { legs, names, unopened: [...unopened] };
};
