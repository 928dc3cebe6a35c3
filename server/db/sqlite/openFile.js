import Sqlite from 'better-sqlite3';
import { Lru } from 'toad-cache';

const STATEMENTS_KEPT = 200;

/** One connection, on this thread. All that it takes and gives, but `iterate`, can pass between threads. */
export default (file, { cacheKb }) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Factories lose power: a commit must be on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // About 120 MB. A page that many batches change is then copied back from the log only once.
  database.pragma('wal_autocheckpoint = 30000');
  database.pragma(`cache_size = -${cacheKb}`);

  const statements = new Lru(STATEMENTS_KEPT);
  let isBegun = false;
  const prepare = (text) => {
    // SQLite rolls back by itself on a full disk. What follows must not then be saved on its own.
    if (isBegun && !database.inTransaction) throw new Error('The transaction was rolled back');
    const statement = statements.get(text) ?? database.prepare(text);
    statements.set(text, statement);
    return statement;
  };

  return {
    /** Gives `rows` as arrays, with their columns' `names`, or else the number of `changes`. */
    query: (text, values) => {
      const statement = prepare(text);
      if (!statement.reader) return { rows: [], changes: statement.run(values).changes };
      const rows = statement.raw().all(values);
      return { rows, names: rows.length > 0 ? statement.columns().map(({ name }) => name) : [] };
    },
    iterate: (text, values) => prepare(text).raw(false).iterate(values),
    runEach: (writes) => {
      for (const { text, values } of writes) prepare(text).run(...values);
    },
    begin: () => {
      prepare('begin').run();
      isBegun = true;
    },
    commit: () => {
      prepare('commit').run();
      isBegun = false;
    },
    rollback: () => {
      isBegun = false;
      if (database.inTransaction) prepare('rollback').run();
    },
    close: () => {
      database.close();
    },
  };
};
