import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';

export default (file) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Factories lose power: a commit must be on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // About 40 MB. At the default, nearly every full batch would stop to copy the log back.
  database.pragma('wal_autocheckpoint = 10000');

  const dialect = new SqliteDialect({ database });
  // SQLite can migrate inside a transaction, though Kysely assumes not: a power cut must not halve one.
  dialect.createAdapter = () =>
    Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });

  // There is one connection, which `trx` holds, so the prepared statement runs inside it.
  const insertRows = async (trx, table, rows) => {
    const names = Object.keys(rows[0]);
    const statement = database.prepare(trx.insertInto(table).values(rows[0]).compile().sql);
    for (const row of rows) statement.run(names.map((name) => row[name]));
  };
  return { dialect, insertRows };
};
