import { CompiledQuery, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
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

/**
 * Several COPY statements in one round trip. Their data follows at once, without waiting to be asked
 * for, so the database works while this process does. After an error, the protocol drops the rest.
 */
const copyQuery = (text, blocks, callback) => {
  const query = new pg.Query(text, callback);
  return Object.assign(query, {
    submit: (connection) => {
      connection.stream.cork();
      connection.query(text);
      for (const block of blocks) {
        connection.sendCopyFromChunk(block);
        connection.endCopyFrom();
      }
      connection.stream.uncork();
    },
    handleCopyInResponse: () => {},
  });
};

/** Kysely knows nothing of COPY, so the data travels as the statements' parameters. */
class CopyingClient extends pg.Client {
  query(statement, parameters, ...rest) {
    if (typeof statement !== 'string' || !statement.endsWith(' from stdin'))
      return super.query(statement, parameters, ...rest);
    return new Promise((resolve, reject) => {
      super.query(
        copyQuery(statement, parameters, (error) => (error ? reject(error) : resolve({}))),
      );
    });
  }
}

const copyOf = ({ table, rows }) => {
  const names = Object.keys(rows[0]);
  const lines = rows.map((row) => names.map((name) => cellOf(row[name])).join('\t'));
  const columns = names.map((name) => `"${name}"`);
  return {
    text: `copy "${table}" (${columns}) from stdin`,
    data: Buffer.from(`${lines.join('\n')}\n`),
  };
};

const insertRows = (trx, lots) => {
  const copies = lots.map(copyOf);
  return trx.executeQuery(
    CompiledQuery.raw(
      copies.map(({ text }) => text).join(';'),
      copies.map(({ data }) => data),
    ),
  );
};

const isAmong = (column, values) => sql`${sql.ref(column)} = any(${values})`;

export default (connectionString) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    Client: CopyingClient,
  });
  // A broken connection fails its own query and is dropped. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return { dialect: new PostgresDialect({ pool, cursor: Cursor }), insertRows, isAmong };
};
