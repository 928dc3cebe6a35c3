import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { runnerImport } from 'vite';
import { dayOf } from '../../../domain/calendar.js';
import { parseTypedNumber } from '../../../domain/decimal.js';
import DISTRICTS from '../../../domain/districts.js';
import LANGUAGES from '../../../domain/languages.js';
import { translatorFor } from '../../../e2e/support/translations.js';
import { fromRoot } from '../../../scripts/root.js';

process.env.TZ = 'America/Los_Angeles';

const { searchOver, sortByName } = (await runnerImport(fromRoot('app/src/i18n/names.js'))).module;

const [en, si, ta] = LANGUAGES.map(translatorFor);

const plain = (text) => text.replaceAll('\u00A0', ' ');

test("an instant is shown in Colombo's day and time, with Gregorian months and Latin digits", () => {
  const justAfterMidnight = '2026-12-31T18:35:00.000Z';
  assert.deepEqual(
    [en, si, ta].map((t) => plain(t.dateTime(justAfterMidnight))),
    ['1 Jan 2027, 12:05 am', '2027 ජනවාරි 1, පෙ.ව. 12:05', '1 ஜனவரி 2027, மு.ப. 12:05'],
  );
  assert.equal(en.weekday(justAfterMidnight), 'Friday');
  assert.equal(ta.month('2027-02'), 'பெப்ரவரி 2027');
});

test('an instant and its day are shown as the same day', () => {
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) });
  fc.assert(
    fc.property(instants, fc.constantFrom(en, si, ta), (ms, t) => {
      const instant = new Date(ms).toISOString();
      assert.ok(t.dateTime(instant).startsWith(`${t.day(dayOf(ms))},`));
      assert.equal(t.day(instant), t.day(dayOf(ms)));
    }),
    { seed: 1 },
  );
});

test('weights and money keep their units, sign and cents', () => {
  assert.deepEqual(
    [47.5, 52, 1250.25, -0].map((kg) => plain(en.kg(kg))),
    ['47.5 kg', '52.0 kg', '1,250.25 kg', '0.0 kg'],
  );
  assert.deepEqual(
    [5700, 5700.5, -120].map((lkr) => plain(en.rupees(lkr))),
    ['Rs 5,700', 'Rs 5,700.50', '−Rs 120'],
  );
  assert.equal(plain(si.kg(47.5)), 'කි.ග්‍රෑ. 47.5');
  assert.equal(plain(ta.rupees(2500)), 'ரூ. 2,500');
});

test('a number as shown can be typed back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000_000 }), (cents) => {
      assert.equal(parseTypedNumber(ta.number(cents / 100)), cents / 100);
    }),
    { seed: 1 },
  );
});

test('every district has a name', () => {
  assert.deepEqual(DISTRICTS.map(en.district), DISTRICTS);
});

test('names sort within each script, and are found however they were typed', () => {
  const names = ['සුනිල්', 'ravi', 'கொடி', 'ප්‍රසාද්', 'Anura', 'அமுதா', 'අමර'];
  const people = names.map((name) => ({ name }));
  assert.deepEqual(
    sortByName(people).map(({ name }) => name),
    ['Anura', 'ravi', 'அமுதா', 'கொடி', 'අමර', 'ප්‍රසාද්', 'සුනිල්'],
  );
  const find = searchOver(names, (name) => name);
  assert.deepEqual(find('ප්‍රසා'.replace('\u200D', '')), ['ප්‍රසාද්']);
  assert.deepEqual(find('கொ'.normalize('NFD')), ['கொடி']);
  assert.deepEqual(find(' RAVI '), ['ravi']);
});
