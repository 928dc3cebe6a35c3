import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runnerImport } from 'vite';
import LANGUAGES from '../../../domain/languages.js';
import { fromRoot } from '../../../scripts/root.js';
import { matchesIn, sourceOf } from './sources.js';
import translationFaults from './translationFaults.js';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

const strings = {};
for (const language of LANGUAGES) {
  const { module } = await runnerImport(fromRoot(`app/src/i18n/locales/${language}/index.js`));
  for (const [key, text] of flatten(module)) strings[key] = { ...strings[key], [language]: text };
}

const PLURAL_FORM = /\.(zero|one|other)$/;

const keys = Object.keys(strings);
const areas = [...new Set(keys.map((key) => key.split('.')[0]))].join('|');
const source = sourceOf('app/src');
const written = [
  ...matchesIn(source, new RegExp(`'((?:${areas})\\.[\\w.]+)'`, 'g')),
  ...matchesIn(source, /\bt\(\s*'([^']+)'/g),
];
// A key may end in one computed part, as in `common.roles.${role}`.
const families = matchesIn(source, new RegExp(`\`((?:${areas})\\.[\\w.]*)\\$\\{`, 'g'));

test('every string is in all three languages, with the same placeholders', () => {
  const faults = keys.flatMap((key) =>
    translationFaults(key, strings[key], !key.startsWith('calendar.patterns.')),
  );
  assert.deepEqual(faults, []);
});

test('every key in the code has a string', () => {
  const isPlural = (key) => strings[`${key}.one`] && strings[`${key}.other`];
  const missing = [
    ...written.filter((key) => !strings[key] && !isPlural(key)),
    ...families.filter((family) => !keys.some((key) => key.startsWith(family))),
  ];
  assert.deepEqual([...new Set(missing)], []);
});

test('every string is used', () => {
  const isUsed = (key) =>
    written.includes(key) ||
    written.includes(key.replace(PLURAL_FORM, '')) ||
    families.some((family) => key.startsWith(family));
  assert.deepEqual(
    keys.filter((key) => !isUsed(key)),
    [],
  );
});

test('the check of a translation finds each kind of fault', () => {
  const good = { en: 'Saved %{kg}', si: '%{kg} සුරැකුණා', ta: '%{kg} சேமிக்கப்பட்டது' };
  const faultsWith = (changed) => translationFaults('key', { ...good, ...changed });
  assert.deepEqual(faultsWith({}), []);
  assert.deepEqual(faultsWith({ ta: undefined }), ['key is missing in ta']);
  assert.deepEqual(faultsWith({ si: '%{bags} සුරැකුණා' }), ['key has other placeholders in si']);
  assert.deepEqual(faultsWith({ si: '%{kg} සුරැකුණා now' }), ['key has English in it in si']);
  assert.deepEqual(faultsWith({ ta: good.si }), [
    'key is not translated in ta',
    'key has letters of another script in ta',
  ]);
});
