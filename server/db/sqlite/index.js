import Sqlite from 'better-sqlite3';
import { sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { Lru } from 'toad-cache';
import chunks from '../../domain/chunks.js';

const ROWS_IN_STATEMENT = 20;
const STATEMENTS_KEPT = 200;

const isAmong = (column, values) =>
  sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;

/** A statement as Kysely uses it. Making rows from arrays here is twice as quick as the driver's way. */
const forKysely = (statement) => ({
  reader: statement.reader,
  run: (values) => statement.run(values),
  iterate: (values) => statement.raw(false).iterate(values),
  all: (values) => {
    const rows = statement.raw().all(values);
    if (rows.length === 0) return rows;
    const names = statement.columns().map(({ name }) => name);
    const blank = Object.fromEntries(names.map((name) => [name, null]));
    return rows.map((cells) => {
      const row = { ...blank };
      for (let index = 0; index < names.length; index += 1) row[names[index]] = cells[index];
      return row;
    });
  },
});

export default (file) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Factories lose power: a commit must be on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // About 120 MB. A page that many batches change is then copied back from the log only once.
  database.pragma('wal_autocheckpoint = 30000');

  const statements = new Lru(STATEMENTS_KEPT);
  const prepare = (text) => {
    const statement = statements.get(text) ?? database.prepare(text);
    statements.set(text, statement);
    return statement;
  };

  const dialect = new SqliteDialect({
    database: {
      prepare: (text) => forKysely(prepare(text)),
      close: () => database.close(),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  });
  // SQLite can migrate inside a transaction, though Kysely assumes not: a power cut must not halve one.
  dialect.createAdapter = () =>
    Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });

  // There is one connection, which `trx` holds, so the prepared statement runs inside it.
  const insertRows = async (trx, lots) => {
    for (const { table, rows } of lots) {
      const names = Object.keys(rows[0]);
      const oneRow = `(${names.map(() => '?')})`;
      const start = `insert or fail into "${table}" (${names.map((name) => `"${name}"`)}) values`;
      for (const some of chunks(rows, ROWS_IN_STATEMENT)) {
        const values = [];
        for (const row of some) for (const name of names) values.push(row[name]);
        prepare(`${start} ${some.map(() => oneRow)}`).run(...values);
      }
    }
  };
  return { dialect, insertRows, isAmong };
};
