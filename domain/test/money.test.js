import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { valueOfLeaf } from '../money/earnings.js';
import { reportFor } from '../money/report.js';

const leaf = (date, kg, fields) => ({
  source: 'weighing',
  growerId: 'g',
  factoryId: 'a',
  date,
  kg,
  ...fields,
});

const books = {
  leafEntries: [
    leaf('2026-03-01', 47.5),
    leaf('2026-03-02', 10, { factoryId: 'b' }),
    leaf('2026-03-03', 99, { voided: true }),
    leaf('2026-03-04', 99, { source: 'self', factoryId: null }),
    leaf('2026-03-05', 8, { review: 'clock' }),
    leaf('2026-04-01', 20),
  ],
  prices: [
    { factoryId: 'a', month: '2026-03', pricePerKg: 120 },
    { factoryId: 'b', month: '2026-03', pricePerKg: 130 },
  ],
  expenses: [0.1, 0.2, 2500].map((amountLkr) => ({
    date: '2026-03-09',
    category: 'fertilizer',
    amountLkr,
  })),
  income: [
    { date: '2026-03-10', type: 'other', amountLkr: 400 },
    { date: '2026-03-11', type: 'received', amountLkr: 5000 },
  ],
};

test('leaf is valued to the cent, also where a plain product would pass 2^53', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 50_000_000n), fc.bigInt(1n, 1_000_000_000n), (kg, cents) => {
      const exact = Number((kg * cents + 50n) / 100n) / 100;
      assert.equal(valueOfLeaf(Number(kg) / 100, Number(cents) / 100), exact);
    }),
    { seed: 6, numRuns: 2000 },
  );
});

test('a month counts accepted, weighed leaf at its own factory’s price', () => {
  const report = reportFor('2026-03', books);
  assert.deepEqual([report.leaf.kg, report.leaf.waitingKg, report.leaf.amountLkr], [57.5, 8, 7000]);
  assert.deepEqual(report.byCategory, [{ category: 'fertilizer', amountLkr: 2500.3 }]);
  assert.deepEqual([report.profitLkr, report.balanceDueLkr], [4899.7, 2000]);
});

test('a pending price is never zero, and a year names the months that wait', () => {
  const { leaf: earned, profitLkr, balanceDueLkr, soFar } = reportFor('2026', books);
  assert.deepEqual([earned.amountLkr, profitLkr, balanceDueLkr], [null, null, null]);
  assert.deepEqual(earned.pendingMonths, ['2026-04']);
  assert.equal(soFar.profitLkr, 4899.7);
  assert.equal(reportFor('2026-05', books).profitLkr, 0);
});
