import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';

const withBytesAsHex = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? `\\x${value.toString('hex')}` : value,
    ]),
  );

const insertRows = (trx, table, rows) => {
  const json = JSON.stringify(
    Object.values(rows[0]).some(Buffer.isBuffer) ? rows.map(withBytesAsHex) : rows,
  );
  const target = sql.table(table);
  return sql`insert into ${target} select * from json_populate_recordset(null::${target}, ${json})`.execute(
    trx,
  );
};

export default (connectionString) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A broken connection fails its own query and is dropped. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return { dialect: new PostgresDialect({ pool, cursor: Cursor }), insertRows };
};
