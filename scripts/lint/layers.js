/** Each folder of app/src may import those after it, and the leaves. */
const LAYERS = ['navigation', 'screens', 'components', 'redux', 'sync', 'api'];
const LEAVES = ['services', 'i18n', 'themes'];

const inApp = (folder) => `app/src/${folder}`;

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inApp(layer),
    from: LAYERS.slice(0, index + 1).map(inApp),
  })),
  { target: LEAVES.map(inApp), from: LAYERS.map(inApp) },
  { target: ['api', 'sync'].map(inApp), from: LEAVES.map(inApp) },
  { target: 'domain', from: ['app', 'server'] },
  { target: 'server', from: 'app' },
  { target: 'app/src', from: 'server' },
].map((zone) => ({ ...zone, message: 'Imports run one way: see docs/architecture.md.' }));

const forbid = (regex, message) => ['error', { patterns: [{ regex, message }] }];

/** The ESLint settings that keep imports running one way, and the lower layers portable. */
const layers = (basePath) => [
  {
    ignores: ['**/test/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath, zones }] },
  },
  {
    files: ['app/src/{api,sync}/**'],
    rules: {
      'no-restricted-imports': forbid(
        '^@?react|^node:',
        'This layer runs both on phones and in Node: pass device things in.',
      ),
    },
  },
  {
    files: ['domain/**'],
    ignores: ['domain/test/**'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', 'fetch', 'process', 'localStorage', 'setTimeout'],
      'no-restricted-imports': forbid('^@?react|^axios', 'The rules have no I/O and no React.'),
    },
  },
];

export default layers;
