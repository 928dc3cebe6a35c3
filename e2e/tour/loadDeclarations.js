import { basename } from 'node:path';
import { runnerImport } from 'vite';
import { fromRoot } from '../../scripts/root.js';

const STAND_IN = '\0stand-in';

const isComponentOrHook = (id) => /^([A-Z]|use[A-Z])/.test(basename(id));

// Declarations are plain data and domain rules. What they import of React cannot load in Node.
const withoutComponents = {
  name: 'without-components',
  enforce: 'pre',
  resolveId: (id, importer) => {
    if (!importer?.includes('/app/src/screens/') || id.startsWith('@tea-grower/')) return null;
    return id.startsWith('./') && !isComponentOrHook(id) ? null : STAND_IN;
  },
  load: (id) => (id === STAND_IN ? 'export default () => null;' : null),
};

const load = async (path) => {
  const config = { plugins: [withoutComponents], logLevel: 'error' };
  return (await runnerImport(fromRoot(`app/src/${path}`), config)).module;
};

/** The app's own screen registry: every screen's name, and `declarationsFor(account)`. */
export default async () => {
  const areas = Object.values(await load('screens/index.js'));
  return {
    names: areas.flatMap((area) => Object.keys(area.screens ?? {})),
    declarationsFor: (await load('navigation/declarationsFor.js')).default,
  };
};
