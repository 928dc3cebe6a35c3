import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkBookNo, inBookOrder, suggestBookNo } from '../bookNumbers.js';
import likelyDuplicates from '../likelyDuplicates.js';

const withBooks = (books, centerId = 'here') =>
  books.map((leafBookNo, index) => ({ id: `${centerId}${index}`, leafBookNo, centerId }));

test('the suggested book number continues the centre’s own series', () => {
  const next = (own, others = []) =>
    suggestBookNo([...withBooks(own), ...withBooks(others, 'there')], 'here');
  assert.equal(next([]), '0001');
  assert.equal(next(['0099', '0007', null]), '0100');
  assert.equal(next(['KW/9', 'KW/10', '7777']), 'KW/11');
  assert.equal(next(['0101'], ['102', '0103', '0900']), '0104');
  assert.equal(next([], ['0900']), '0901');
});

test('a suggested book number is never taken', () => {
  const books = fc.array(fc.stringMatching(/^[Aa]? ?0{0,2}\d{0,2}[/B]?$/), { maxLength: 60 });
  fc.assert(
    fc.property(books, books, (own, others) => {
      const growers = [...withBooks(own), ...withBooks(others, 'there')];
      assert.doesNotThrow(() =>
        checkBookNo({ leafBookNo: suggestBookNo(growers, 'here') }, growers),
      );
    }),
    { seed: 1 },
  );
});

test('a grower may keep their own book number, and nobody else may take it', () => {
  const growers = withBooks(['007', '008']);
  checkBookNo({ id: 'here0', leafBookNo: '7' }, growers);
  assert.throws(() => checkBookNo({ leafBookNo: '7' }, growers), {
    params: { number: '7', free: '9' },
  });
});

test('books sort as they count', () => {
  const sorted = inBookOrder(withBooks([null, 'A10', '10', 'A9', '009']));
  assert.deepEqual(
    sorted.map(({ leafBookNo }) => leafBookNo),
    ['009', '10', 'A9', 'A10', null],
  );
});

test('likely duplicates are found by phone, and by name in any order or script', () => {
  const growers = [
    { id: 'a', name: 'K. Sunil Perera', phone: null },
    { id: 'b', name: 'Kamala Herath', phone: '0771234567' },
    { id: 'c', name: 'නිමල් බණ්ඩාර', phone: null },
  ];
  const found = (name, phone) => likelyDuplicates({ name, phone }, growers).map(({ id }) => id);
  assert.deepEqual(found('perera  sunil'), ['a']);
  assert.deepEqual(found('W.A.Sunil Pereira'), ['a']);
  assert.deepEqual(found('Nimal Bandara'), ['c']);
  assert.deepEqual(found('Her Son', '+94 77 123 4567'), ['b']);
  assert.deepEqual(found('Sunil Silva', '077'), []);
  assert.deepEqual(found(''), []);
});
