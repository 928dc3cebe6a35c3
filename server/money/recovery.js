import { totalPayouts } from '../../domain/money/ledger.js';
import Problem from '../../domain/Problem.js';
import { draftRun, recordRun, requirePayable } from './runs.js';

/*
 * A restore loses the runs made after the backup, though their money is gone. While payouts are
 * blocked, an admin puts each such run back as already paid, and then confirms that none is missing.
 */

const requireRestored = async (tx, actor) => {
  const factory = await tx.get('factories', actor.factoryId);
  if (!factory.restoredAt) throw new Problem('not_restored');
  return factory;
};

/** Makes the month's price the one that was paid, which may itself have been set after the backup. */
const restorePrice = async (tx, paid) => {
  const { factoryId, month, pricePerKg } = paid;
  const present = await tx.findOne('prices', { factoryId, month });
  if (present?.locked && present.pricePerKg !== pricePerKg) throw new Problem('run_conflict');
  const stored = present ?? (await tx.getStored('prices', paid.id));
  return stored
    ? tx.update('prices', stored.id, { pricePerKg, deleted: false })
    : tx.insert('prices', paid);
};

/** Puts back a run from its exported file, whichever of its weighings have come back. */
export const recoverFromFile = async (tx, actor, { id, number, at, price, rows }) => {
  const { factoryId, month } = price;
  if (factoryId !== actor.factoryId) throw new Problem('run_file_invalid', { field: 'file' });
  await requireRestored(tx, actor);
  const present = await tx.findOne('payoutRuns', { factoryId, month, number });
  if (present?.id === id) return { run: present, payouts: [] };
  if (present) throw new Problem('run_conflict');

  const growerIds = rows.map(({ growerId }) => growerId);
  await tx.preload('growers', growerIds);
  const current = [];
  for (const row of rows) {
    const grower = await tx.follow('growers', row.growerId);
    current.push({ ...row, growerId: grower?.id ?? row.growerId });
  }
  const draft = { price: await restorePrice(tx, price), number, rows: current };
  return recordRun(tx, actor, draft, { id, at, recoveredAt: tx.now });
};

/** Puts back a run that has no file, only if the server's weighings come to just what was paid. */
export const recoverFromTotal = async (tx, actor, { month, pricePerKg, paidLkr }) => {
  await requireRestored(tx, actor);
  const draft = await draftRun(tx, actor, month);
  requirePayable(month, draft.price, tx.now);
  if (draft.price.pricePerKg !== pricePerKg) {
    throw new Problem('run_price_differs', { field: 'pricePerKg', amount: draft.price.pricePerKg });
  }
  const { payLkr } = totalPayouts(draft.rows);
  if (payLkr !== paidLkr) {
    throw new Problem('run_not_reproduced', { field: 'paidLkr', amount: payLkr });
  }
  return recordRun(tx, actor, draft, { recoveredAt: tx.now });
};

/** Lifts the block. It names the restore, so that a stale screen cannot confirm a later one. */
export const confirmRuns = async (tx, actor, { restoredAt }) => {
  const factory = await requireRestored(tx, actor);
  if (factory.restoredAt !== restoredAt) throw new Problem('not_restored');
  await tx.update('factories', factory.id, { restoredAt: null });
  tx.audit(actor, 'payouts.confirm', factory, { restoredAt });
};
