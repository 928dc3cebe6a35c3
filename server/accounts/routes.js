import { applicationFields, registrationFields, signInFields } from '../../domain/accountForms.js';
import { text } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import { publicRoute, routeFor } from '../http/routeOptions.js';
import { digest } from '../ids.js';
import { loadActor } from './actor.js';
import createAccount, { standingOf } from './createAccount.js';
import { deviceKeyOf, judgeGuess, ownBuckets, requireRoom, strangerBuckets } from './guesses.js';
import passwordRoutes from './passwordRoutes.js';
import { hashPassword, isPasswordOf } from './passwords.js';
import { endSession, renewSession, startSession } from './sessions.js';
import { setupRoutes } from './setup.js';
import signedIn from './signedIn.js';

const tokenFields = { refreshToken: text() };
const loginFields = { ...signInFields, deviceKey: text({ initial: '' }) };

const logIn = async (store, { phone, password, deviceKey }, address) => {
  const user = await store.read().findOne('users', { phone });
  const isOwnPhone = user && digest(deviceKey) === digest(deviceKeyOf(store, user));
  const buckets = isOwnPhone ? ownBuckets(deviceKey) : strangerBuckets(`login/${phone}`, address);
  await requireRoom(store.db, buckets);
  const isRight = await isPasswordOf(user, password);
  return judgeGuess(store, buckets, new Problem('wrong_password'), async (tx) => {
    // The password may have been reset while it was being checked.
    const present = isRight && (await tx.get('users', user.id));
    return present && present.passwordHash === user.passwordHash && startSession(tx, user.id);
  });
};

export default async (app) => {
  const { store } = app;
  const showOwn = (actor) => store.resources.users.show(actor, actor);

  app.get('/auth/factories', publicRoute(undefined, 'List the factories to apply to'), async () => {
    const factories = await store.read().find('factories', {}, (query) => query.orderBy('name'));
    return { items: factories.map(({ id, name, district }) => ({ id, name, district })) };
  });

  app.post(
    '/auth/register',
    publicRoute(registrationFields, 'Create an account'),
    async ({ input }) => {
      const passwordHash = await hashPassword(input.password);
      const session = await store.write(async (tx) => {
        const user = await createAccount(tx, store.secret, { ...input, passwordHash });
        return startSession(tx, user.id);
      });
      return signedIn(app, session);
    },
  );

  app.post(
    '/auth/apply',
    routeFor('account', applicationFields, 'Apply again after being declined'),
    ({ actor, input }) =>
      store.write(async (tx) => {
        const user = await tx.get('users', actor.id);
        // Otherwise an application could change while its approver reads it.
        if (!user.declinedAt) throw new Problem('forbidden');
        await tx.update('users', user.id, await standingOf(tx, store.secret, user, input));
        return showOwn(await loadActor(tx, user.id));
      }),
  );

  app.post('/auth/login', publicRoute(loginFields, 'Sign in'), async ({ input, ip }) =>
    signedIn(app, await logIn(store, input, ip)),
  );

  app.post('/auth/refresh', publicRoute(tokenFields, 'Get a new access token'), async ({ input }) =>
    signedIn(app, await store.write((tx) => renewSession(tx, input.refreshToken))),
  );

  app.post('/auth/logout', publicRoute(tokenFields, 'Sign out'), async ({ input }) => {
    await store.write((tx) => endSession(tx, input.refreshToken));
    return {};
  });

  app.get('/auth/me', routeFor('account', undefined, 'Read your own account'), ({ actor }) =>
    showOwn(actor),
  );

  passwordRoutes(app);
  setupRoutes(app);
};
