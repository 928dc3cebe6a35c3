import { Kysely } from 'kysely';
import openPostgres from './postgres/index.js';
import openSqlite from './sqlite/index.js';

/** Runs `start(connection)` in a transaction's turn, but lets the next query follow before it ends. */
const sendAhead = async (trx, start) => {
  const [sent] = await trx
    .getExecutor()
    .provideConnection(async (connection) => [start(connection)]);
  await sent;
};

/**
 * Connects to PostgreSQL at `url` if there is one, or else to the SQLite `file`. Beside Kysely's own
 * methods there are each database's quickest ways to work in bulk: `insertRows(trx, lots)` adds lots of
 * like rows, each { table, rows }, and `isAmong(column, values)` is an `in` for any number of texts.
 *
 * A connection that `overlaps` takes more writes while it works through the earlier ones, and SQLite
 * does so on a thread of its own. It cannot stream rows.
 */
export default ({ url, file }, { overlaps = false } = {}) => {
  const open = url ? openPostgres : openSqlite;
  const { dialect, insertionOf, isAmong } = open(url || file, { overlaps });
  const insertRows = (trx, lots, options = {}) => sendAhead(trx, insertionOf(lots, options));
  return Object.assign(new Kysely({ dialect }), { insertRows, isAmong });
};
