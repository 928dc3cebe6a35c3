import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bagCode, growerCode, growerTagCode, normaliseUid, readCode } from '../codes.js';
import { ANY_ID } from '../fields.js';
import indexGrowers from '../growerIndex.js';
import identifyScan from '../identifyScan.js';

const NTAG213_BYTES = 137;
const TEXT_RECORD_HEADER = 7;

const withCapsLock = (text) =>
  [...text]
    .map((key) => (key === key.toLowerCase() ? key.toUpperCase() : key.toLowerCase()))
    .join('');

test('every id survives each kind of code, Caps Lock and a line end, and fits an NTAG213', () => {
  const makers = { grower: growerCode, growerTag: growerTagCode, bag: bagCode };
  fc.assert(
    fc.property(fc.stringMatching(ANY_ID, { size: 'max' }), (id) => {
      for (const [type, make] of Object.entries(makers)) {
        assert.deepEqual(readCode(make(id)), { type, id });
        assert.deepEqual(readCode(`${withCapsLock(make(id))}\r\n`), { type, id });
        assert.ok(Buffer.byteLength(make(id)) + TEXT_RECORD_HEADER <= NTAG213_BYTES);
      }
    }),
    { seed: 1, examples: [['x'.repeat(100)]] },
  );
});

test('other text is foreign, and a later version is told from it', () => {
  for (const text of [
    '',
    'https://example.com',
    '4791234567890',
    'TG1-X-a',
    'TG1-G-',
    'TG1-G-a b',
  ]) {
    assert.deepEqual(readCode(text), { type: 'foreign' }, text);
  }
  assert.deepEqual(readCode('TG2-anything'), { type: 'newer' });
});

test('a UID has one spelling', () => {
  for (const spelling of ['04:a2:3b:1c:5d:80:00', '04A23B1C5D8000', ' 04-a2-3b-1c-5d-80-00 ']) {
    assert.equal(normaliseUid(spelling), '04A23B1C5D8000');
  }
  for (const other of ['', '04A', 'Nimal Perera']) assert.equal(normaliseUid(other), null);
});

const grower = (id, name, rest) => ({ id, name, formerIds: [], ...rest });
const nimal = grower('nimal-id', 'Nimal Perera', {
  leafBookNo: '007',
  phone: '0771234567',
  nfcTagUid: '04:a2:3b:1c',
  formerIds: ['old-id'],
});
const priyantha = grower('priyantha-id', 'ප්\u200Dරියන්ත බණ්ඩාර', { leafBookNo: '70' });
const selvi = grower('selvi-id', 'செல்வி முருகன்', { leafBookNo: 'K/017' });
const index = indexGrowers([priyantha, selvi, nimal]);

test('search finds a grower by book, name, phone, id or UID, best match first', () => {
  const found = {
    7: [nimal, priyantha, selvi],
    'k/17': [selvi],
    'perera NIM': [nimal],
    ප්රියන්ත: [priyantha],
    முருகன்: [selvi],
    '+94 77 123 4567': [nimal],
    4567: [nimal],
    'old-id': [nimal],
    '04A23B1C': [nimal],
    nobody: [],
  };
  for (const [typed, growers] of Object.entries(found)) {
    assert.deepEqual(index.search(typed), growers, typed);
  }
  assert.equal(index.byBook('7'), nimal);
  assert.equal(index.byBook(' '), undefined);
});

test('a name typed in one script finds the same name kept in another', () => {
  assert.deepEqual(index.search('Bandara'), [priyantha]);
  assert.deepEqual(index.search('selvi murugan'), [selvi]);
  assert.deepEqual(index.search('නිමල්'), [nimal]);
  assert.deepEqual(index.search('நிமல்'), [nimal]);
});

test('a scan is a grower, a bag, or a problem that says what was scanned', () => {
  const identify = (scan) => identifyScan(scan, index);
  const uid = '0411223344';
  assert.deepEqual(identify({ text: growerCode('old-id') }), { grower: nimal });
  assert.deepEqual(identify({ uid: '04A23B1C', text: null, unread: true }), { grower: nimal });
  assert.deepEqual(identify({ uid: '04A23B1C', text: growerTagCode(selvi.id) }), {
    grower: selvi,
    staleTag: true,
  });
  assert.deepEqual(identify({ uid: '04A23B1C', text: growerTagCode('old-id') }), { grower: nimal });
  assert.deepEqual(identify({ uid, text: growerTagCode(nimal.id) }), {
    grower: nimal,
    staleTag: true,
  });
  assert.deepEqual(identify({ uid, text: bagCode('bag-1') }), { bagId: 'bag-1' });
  const refused = {
    code_foreign: { text: 'https://example.com' },
    code_newer: { text: 'TG2-G-a' },
    grower_unknown: { text: growerCode('stranger') },
    tag_blank: { uid, text: null },
    tag_foreign: { uid, text: '' },
    tag_not_read: { uid, text: null, unread: true },
  };
  for (const [code, scan] of Object.entries(refused))
    assert.equal(identify(scan).problem.code, code);
});
