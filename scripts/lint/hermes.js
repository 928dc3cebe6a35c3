import globals from 'globals';

/*
 * Tests run in Node and Chromium, which have more than Hermes, the phones' engine. These lists follow
 * the source of the Hermes in React Native 0.86 (250829098), and React Native's own polyfills.
 */

// React Native's URL and URLSearchParams are left out: they are partial, and accept any text.
const HOST_GLOBALS = [
  ...['AbortController', 'Blob', 'FormData', 'TextEncoder', 'atob', 'btoa', 'console', 'fetch'],
  ...['clearInterval', 'clearTimeout', 'queueMicrotask', 'setInterval', 'setTimeout'],
  ...['global', 'Intl', 'performance'],
];

const MISSING_GLOBALS = [
  ...Object.keys(globals.nodeBuiltin).filter(
    (name) => !HOST_GLOBALS.includes(name) && !(name in globals.builtin),
  ),
  ...['Atomics', 'FinalizationRegistry', 'Float16Array', 'Iterator', 'SharedArrayBuffer'],
];

const lacking = (selector) => ({ selector, message: 'Hermes, which runs on phones, lacks this.' });

const member = (object, names) =>
  `MemberExpression${object ? `[object.name='${object}']` : ''}[property.name=/^(${names})$/]`;

const REFUSED_SYNTAX = [
  lacking(member('', 'toSorted|groupBy|fromAsync|toBase64|fromBase64|toHex|sumPrecise|subtle')),
  lacking(member('Promise', 'try')),
  lacking(member('RegExp', 'escape')),
  lacking(member('Intl', '(?!Collator$|NumberFormat$).*')),
  lacking(member('', 'formatToParts|throwIfAborted')),
  lacking('Literal[regex.flags=/v/]'),
  // An iterator's own map, filter and the like.
  lacking(
    `${member('', 'map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray')}` +
      '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
      ":not([object.callee.object.name='Object'])",
  ),
  {
    selector: member('', 'localeCompare'),
    message: 'Android builds a collator for each call: use compareText or compareNames.',
  },
];

/** The ESLint settings for the code that phones run. `refused` is the syntax refused everywhere. */
const hermes = (refused) => ({
  files: ['app/{App,index}.js', 'app/src/**', 'domain/**'],
  ignores: ['**/*.web.js', 'domain/test/**'],
  languageOptions: { globals: Object.fromEntries(MISSING_GLOBALS.map((name) => [name, 'off'])) },
  rules: { 'no-restricted-syntax': ['error', ...refused, ...REFUSED_SYNTAX] },
});

export default hermes;
