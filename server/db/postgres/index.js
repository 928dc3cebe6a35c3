import { CompiledQuery, PostgresDialect, sql } from 'kysely';
import Cursor from 'pg-cursor';

const ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };
const SPECIAL = /[\\\t\n\r]/;
const EVERY_SPECIAL = new RegExp(SPECIAL, 'g');

/** A value in COPY's text format. */
const cellOf = (value) => {
  if (value === null || value === undefined) return '\\N';
  if (typeof value === 'string')
    return SPECIAL.test(value) ? value.replace(EVERY_SPECIAL, (found) => ESCAPES[found]) : value;
  return Buffer.isBuffer(value) ? `\\\\x${value.toString('hex')}` : value;
};

const copyOf = ({ table, rows }) => {
  const names = Object.keys(rows[0]);
  let lines = '';
  for (const row of rows) {
    lines += cellOf(row[names[0]]);
    for (let index = 1; index < names.length; index += 1) lines += `\t${cellOf(row[names[index]])}`;
    lines += '\n';
  }
  const columns = names.map((name) => `"${name}"`);
  return { text: `copy "${table}" (${columns}) from stdin`, data: Buffer.from(lines) };
};

// Left to the commit, foreign keys would all be checked while this process has nothing to do.
const CHECK_KEYS = ['set constraints all immediate', 'set constraints all deferred'];

const insertionOf = (lots, { checkKeys }) => {
  const copies = lots.map(copyOf);
  const query = CompiledQuery.raw(
    [...copies.map(({ text }) => text), ...(checkKeys ? CHECK_KEYS : [])].join(';'),
    copies.map(({ data }) => data),
  );
  return (connection) => connection.executeQuery(query);
};

// The subquery hides how many there are. Given a few hundred, PostgreSQL would read the whole table.
const isAmong = (column, values) =>
  sql`${sql.ref(column)} = any((select ${values}::text[])::text[])`;

export default (connectionString, options) => {
  // Loaded on first use, which spares a server on SQLite its memory.
  const pool = async () => (await import('./openPool.js')).default(connectionString, options);
  return { dialect: new PostgresDialect({ pool, cursor: Cursor }), insertionOf, isAmong };
};
