import { Kysely } from 'kysely';
import openPostgres from './postgres.js';
import openSqlite from './sqlite.js';

/**
 * Connects to PostgreSQL at `url` if there is one, or else to the SQLite `file`. Beside Kysely's own
 * methods there are each database's quickest ways to work in bulk: `insertRows(trx, lots)` adds lots of
 * like rows, each { table, rows }, and `isAmong(column, values)` is an `in` for any number of values.
 */
export default ({ url, file }) => {
  const { dialect, ...bulk } = url ? openPostgres(url) : openSqlite(file);
  return Object.assign(new Kysely({ dialect }), bulk);
};
