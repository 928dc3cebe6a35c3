import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packRows, unpackRows } from '../wire.js';

const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
const nearInstant = fc.constantFrom('2027-02-30T00:00:00.000Z', '2027-01-06T00:00:00Z', 'Z', null);

test('rows come back from packing and JSON as they went in', () => {
  const row = fc.record(
    {
      at: instant,
      voidedAt: fc.oneof(instant, nearInstant),
      kg: fc.nat(2),
      ids: fc.array(fc.string(), { maxLength: 1 }),
    },
    { requiredKeys: ['at', 'voidedAt', 'kg'], noNullPrototype: true },
  );
  const property = fc.property(fc.array(row), (rows) =>
    assert.deepEqual(unpackRows(JSON.parse(JSON.stringify(packRows(rows)))), rows),
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
