import { Kysely } from 'kysely';
import openPostgres from './postgres.js';
import openSqlite from './sqlite.js';

/**
 * Connects to PostgreSQL at `url` if there is one, or else to the SQLite `file`. Beside Kysely's own
 * methods there is `insertRows(trx, table, rows)`, each database's quickest way to add many like rows.
 */
export default ({ url, file }) => {
  const { dialect, insertRows } = url ? openPostgres(url) : openSqlite(file);
  return Object.assign(new Kysely({ dialect }), { insertRows });
};
