import { runnerImport } from 'vite';
import { fromRoot } from '../../scripts/root.js';

// The app's imports have no extensions, so Node cannot load them without Vite.
const { module } = await runnerImport(fromRoot('app/src/i18n/index.js'), { logLevel: 'error' });

export const { LANGUAGE_NAMES, translatorFor } = module;
