import { randomToken } from '../ids.js';

/*
 * Every write has a number, `seq`. A restored backup hands out the same numbers again, so the
 * history is also cut into epochs, each with a random name. One begins whenever the database is
 * opened, so a restore is noticed however it was done.
 */

export const readHead = (db) =>
  db.selectFrom('installation').select(['seq', 'epoch']).executeTakeFirstOrThrow();

export const beginEpoch = async (tx) => {
  const db = await tx.query();
  const { epoch } = await readHead(db);
  tx.append('endedEpochs', { id: epoch, lastSeq: tx.seq });
  const next = `${Date.now().toString(36)}.${randomToken(6)}`;
  await db.updateTable('installation').set({ epoch: next }).execute();
};

const startOfEpoch = (epoch) => new Date(parseInt(epoch, 36)).toISOString();

/** Whether this database still holds everything up to a head that it once gave out. */
export const remembers = async (db, { epoch, seq }) => {
  const head = await readHead(db);
  if (epoch === head.epoch) return seq <= head.seq;
  const ended = await db
    .selectFrom('endedEpochs')
    .select('lastSeq')
    .where('id', '=', epoch)
    .executeTakeFirst();
  return ended !== undefined && seq <= ended.lastSeq;
};

/** Marks every factory as restored, which holds its payouts until an admin confirms what was paid. */
export const recordRestore = async (tx) => {
  for (const { id } of await tx.find('factories', {})) {
    await tx.update('factories', id, { restoredAt: tx.now });
  }
  tx.audit(null, 'server.restore');
  await tx.db.updateTable('installation').set({ restoredAt: tx.now }).execute();
  await beginEpoch(tx);
};

/** Records the restore that lost an epoch, unless an earlier phone or the operator already has. */
export const noticeLostEpoch = async (tx, epoch) => {
  const { restoredAt } = await tx.db
    .selectFrom('installation')
    .select('restoredAt')
    .executeTakeFirstOrThrow();
  if (!restoredAt || restoredAt <= startOfEpoch(epoch)) await recordRestore(tx);
};
