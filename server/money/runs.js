import { monthOf } from '../../domain/calendar.js';
import { fromUnits } from '../../domain/decimal.js';
import { nextPayouts, totalPayouts } from '../../domain/money/ledger.js';
import Problem from '../../domain/Problem.js';
import { serverId } from '../ids.js';
import readLedger from './readLedger.js';

/** What each grower has been handed beyond what they earned, over all months. */
const readOverpaid = async (reader, factoryId) => {
  const db = await reader.query();
  const rows = await db
    .selectFrom('payouts')
    .select((eb) => ['growerId', eb.fn.sum(eb('payLkr', '-', eb.ref('amountLkr'))).as('cents')])
    .where('factoryId', '=', factoryId)
    .whereRef('payLkr', '!=', 'amountLkr')
    .groupBy('growerId')
    .execute();
  return new Map(rows.map(({ growerId, cents }) => [growerId, fromUnits(cents, 2)]));
};

/** The month's next run as things stand: { price, ledger, number, rows }. No price, no rows. */
export const draftRun = async (reader, actor, month) => {
  const { factoryId } = actor;
  const { price, ledger } = await readLedger(reader, actor, month);
  const earlier = await reader.find('payoutRuns', { factoryId, month });
  return {
    price,
    ledger,
    number: Math.max(0, ...earlier.map(({ number }) => number)) + 1,
    rows: price ? nextPayouts(ledger, await readOverpaid(reader, factoryId)) : [],
  };
};

export const requirePayable = (month, price, now) => {
  if (month >= monthOf(now)) throw new Problem('month_not_ended', { field: 'month' });
  if (!price) throw new Problem('price_missing', { field: 'month' });
};

/** Writes a run and its payouts, and locks the price. `marks` are further fields of the run. */
export const recordRun = async (tx, actor, { price, number, rows }, marks) => {
  const { factoryId, month, pricePerKg } = price;
  const shared = { factoryId, month, pricePerKg, createdBy: actor.id };
  const totals = totalPayouts(rows);
  await tx.update('prices', price.id, { locked: true });
  const run = tx.insert('payoutRuns', {
    id: serverId('run'),
    at: tx.now,
    number,
    ...shared,
    ...totals,
    ...marks,
  });
  const payouts = rows.map((row, index) =>
    tx.insert('payouts', { ...row, ...shared, id: `${run.id}.${index + 1}`, run: number }),
  );
  const action = run.recoveredAt ? 'payouts.recover' : 'payouts.generate';
  tx.audit(actor, action, run, { month, number, pricePerKg, ...totals });
  return { run, payouts };
};

/**
 * Pays what a month has earned beyond its earlier runs, which is nothing when asked twice.
 * `expectedLkr` is the amount that the preview showed.
 */
export const generatePayouts = async (tx, actor, { month, expectedLkr = null }) => {
  if ((await tx.get('factories', actor.factoryId)).restoredAt) throw new Problem('payouts_blocked');
  const draft = await draftRun(tx, actor, month);
  const { price, rows } = draft;
  requirePayable(month, price, tx.now);
  if (expectedLkr !== null && expectedLkr !== totalPayouts(rows).amountLkr) {
    throw new Problem('payouts_changed');
  }
  if (rows.length > 0) return recordRun(tx, actor, draft);
  if (!price.locked) {
    tx.audit(actor, 'prices.lock', await tx.update('prices', price.id, { locked: true }));
  }
  return { run: null, payouts: [] };
};
