import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';

const sqliteDialect = (file) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Factories lose power: a commit must be on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  const dialect = new SqliteDialect({ database });
  // SQLite can migrate inside a transaction, though Kysely assumes not: a power cut must not halve one.
  dialect.createAdapter = () =>
    Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true });
  return dialect;
};

const postgresDialect = (connectionString) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // The pool drops an idle connection that breaks; unheard, the event would end the process.
  pool.on('error', () => {});
  return new PostgresDialect({ pool, cursor: Cursor });
};

/** Connects to PostgreSQL at `url` if there is one, or else to the SQLite `file`. */
export default ({ url, file }) =>
  new Kysely({ dialect: url ? postgresDialect(url) : sqliteDialect(file) });
