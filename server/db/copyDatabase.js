import { sql } from 'kysely';

const ROWS_AT_ONCE = 500;
const BYTES_AT_ONCE = 8 * 1024 * 1024;

// Few enough that a fetch of photos fits in memory.
const ROWS_FETCHED = 50;

const bytesIn = (row) =>
  Object.values(row).reduce(
    (total, value) => total + (Buffer.isBuffer(value) ? value.length : 0),
    0,
  );

const copyTable = async (from, table, insertRows) => {
  let rows = [];
  let bytes = 0;
  const flush = async () => {
    if (rows.length > 0) await insertRows(rows);
    rows = [];
    bytes = 0;
  };
  for await (const row of from.selectFrom(table).selectAll().stream(ROWS_FETCHED)) {
    rows.push(row);
    bytes += bytesIn(row);
    if (rows.length >= ROWS_AT_ONCE || bytes >= BYTES_AT_ONCE) await flush();
  }
  await flush();
};

const tablesOf = async (sqlite) => (await sqlite.introspection.getTables()).map(({ name }) => name);

/** Replaces all that PostgreSQL holds with a SQLite database of the same version, all or nothing. */
export const copyToPostgres = async (sqlite, postgres) => {
  const tables = await tablesOf(sqlite);
  await postgres.transaction().execute(async (to) => {
    await sql`truncate ${sql.join(tables.map((table) => sql.table(table)))}`.execute(to);
    for (const table of tables)
      await copyTable(sqlite, table, (rows) => postgres.insertRows(to, [{ table, rows }]));
  });
};

/** Fills a newly migrated SQLite database with one moment's contents of PostgreSQL. */
export const copyFromPostgres = async (postgres, sqlite) => {
  const tables = await tablesOf(sqlite);
  // The rows have passed these checks, which would scan whole tables while parents are missing.
  await sql`pragma foreign_keys = off`.execute(sqlite);
  const snapshot = postgres.transaction().setIsolationLevel('repeatable read');
  await snapshot.execute((from) =>
    sqlite.transaction().execute(async (to) => {
      await to.deleteFrom('installation').execute();
      for (const table of tables)
        await copyTable(from, table, (rows) => sqlite.insertRows(to, [{ table, rows }]));
    }),
  );
};
