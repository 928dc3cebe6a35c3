import connect from '../db/connect.js';
import migrate from '../db/migrate.js';
import { beginEpoch } from './history.js';
import Reader from './Reader.js';
import Transaction from './Transaction.js';

/** Opens the database (see db/connect.js for `location` and `options`), and brings its tables up to date. */
export default async (location, resources, options) => {
  const db = connect(location, options);

  /**
   * Runs `work(tx)` in one transaction, and answers only after the commit. Writers take turns on
   * the installation's row, so each sees all earlier work, and `seq` follows commit order on both
   * databases and across processes. Inside, read through `tx` alone, and do nothing slow.
   */
  const write = (work) =>
    db.transaction().execute(async (trx) => {
      const head = await trx
        .updateTable('installation')
        .set({ id: 1 })
        .returning(['seq', 'epoch'])
        .executeTakeFirstOrThrow();
      const tx = new Transaction({ db, resources }, trx, head);
      try {
        const result = await work(tx);
        await tx.flush();
        if (tx.seq !== head.seq)
          await trx.updateTable('installation').set({ seq: tx.seq }).execute();
        return result;
      } finally {
        // Rows that are still being written must not come after the rollback.
        await Promise.allSettled([tx.sending]);
      }
    });

  try {
    await migrate(db);
    await write(beginEpoch);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const { secret } = await db.selectFrom('installation').select('secret').executeTakeFirstOrThrow();

  return {
    db,
    resources,
    secret,
    write,
    /** Given a committed transaction, it starts from the records as that left them. */
    read: (tx) => new Reader({ db, resources }, tx?.known),
    close: () => db.destroy(),
  };
};
