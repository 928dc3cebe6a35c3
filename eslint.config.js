import { FlatCompat } from '@eslint/eslintrc';
import prettier from 'eslint-config-prettier';
import jsdoc from 'eslint-plugin-jsdoc';
import globals from 'globals';
import hermes from './scripts/lint/hermes.js';
import layers from './scripts/lint/layers.js';
import noLiteralText from './scripts/lint/noLiteralText.js';
import { fromRoot } from './scripts/root.js';

const root = fromRoot();
const compat = new FlatCompat({ baseDirectory: root });

const REFUSED_SYNTAX = ['ForInStatement', 'LabeledStatement', 'WithStatement'];

const APP = ['app/{App,index}.js', 'app/src/**', 'app/web/*.js'];
const APP_IN_NODE = ['app/src/{api,sync}/**', 'app/__tests__/support/serverProcess.js'];
const JEST = ['app/__tests__/**'];
const TOOLS_AND_TESTS = [
  '**/{test,__tests__}/**',
  '{bench,e2e,fixtures,scripts}/**',
  '**/*.config.{js,cjs}',
  'app/web/plugins/**',
];

export default [
  { ignores: ['app/{android,ios,dist,vendor}/', '{data,demo-data,screenshots}/'] },
  ...compat.extends('airbnb', 'airbnb/hooks'),
  jsdoc.configs['flat/recommended-error'],
  prettier,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: { ecmaVersion: 'latest' },
      globals: globals.nodeBuiltin,
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'], react: { version: '19.2' } },
    rules: {
      'no-await-in-loop': 'off',
      'no-restricted-syntax': ['error', ...REFUSED_SYNTAX],
      // Styles stand at the foot of a file, below the component that reads them.
      'no-use-before-define': ['error', { variables: false }],
      // Redux Toolkit hands reducers a draft, and Fastify's hooks decorate the request.
      'no-param-reassign': [
        'error',
        { props: true, ignorePropertyModificationsFor: ['state', 'request'] },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],

      'import/extensions': ['error', 'ignorePackages', { js: 'always' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      // The server is installed without the workspaces, so it reaches domain/ by path.
      'import/no-relative-packages': 'off',
      // The resolver cannot read a package's "exports".
      'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@tea-grower/)'] }],
      'import/prefer-default-export': 'off',

      'jsdoc/no-types': 'error',
      'jsdoc/require-jsdoc': 'off',
      'jsdoc/require-param': 'off',
      'jsdoc/require-param-type': 'off',
      'jsdoc/require-returns': 'off',
      'jsdoc/require-returns-type': 'off',
      'jsdoc/require-yields': 'off',

      'react/function-component-definition': [
        'error',
        { namedComponents: 'arrow-function', unnamedComponents: 'arrow-function' },
      ],
      'react/jsx-filename-extension': 'off',
      'react/jsx-props-no-spreading': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react/prop-types': 'off',
      'react/react-in-jsx-scope': 'off',
      'react/require-default-props': 'off',
    },
  },
  {
    files: [...APP, ...JEST],
    ignores: APP_IN_NODE,
    languageOptions: {
      globals: { __DEV__: 'readonly', FileReader: 'readonly', requestAnimationFrame: 'readonly' },
    },
    // Without an extension, the bundler can choose a file's .web.js twin.
    rules: { 'import/extensions': ['error', 'ignorePackages', { js: 'never' }] },
  },
  {
    files: APP,
    plugins: { local: { rules: { 'no-literal-text': noLiteralText } } },
    rules: { 'local/no-literal-text': 'error' },
  },
  {
    files: ['**/*.web.js', 'app/web/*.js', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: JEST, languageOptions: { globals: globals.jest }, rules: { 'global-require': 'off' } },
  {
    files: TOOLS_AND_TESTS,
    rules: {
      'import/no-extraneous-dependencies': ['error', { packageDir: [root, `${root}app`] }],
    },
  },
  {
    files: ['bench/**'],
    rules: {
      'import/no-extraneous-dependencies': ['error', { packageDir: [root, `${root}bench`] }],
    },
  },
  { files: ['{bench,scripts}/**', 'server/{cli.js,commands/**}'], rules: { 'no-console': 'off' } },
  hermes(REFUSED_SYNTAX),
  ...layers(root),
];
