import { sql, SqliteAdapter, SqliteDialect } from 'kysely';
import chunks from '../../../domain/chunks.js';
import createDriver from './createDriver.js';
import openFile from './openFile.js';
import openOnThread from './openOnThread.js';

const ROWS_IN_STATEMENT = 20;

// The writer's holds the pages that a group of batches changes. The reader's is emptied by each commit.
const WRITER_CACHE = { cacheKb: 6000 };
const READER_CACHE = { cacheKb: 4000 };

const isAmong = (column, values) =>
  sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;

const writesOf = ({ table, rows }) => {
  const names = Object.keys(rows[0]);
  const oneRow = `(${names.map(() => '?')})`;
  const start = `insert or fail into "${table}" (${names.map((name) => `"${name}"`)}) values`;
  return chunks(rows, ROWS_IN_STATEMENT).map((some) => {
    const values = [];
    for (const row of some) for (const name of names) values.push(row[name]);
    return { text: `${start} ${some.map(() => oneRow)}`, values };
  });
};

const insertionOf = (lots) => {
  const writes = lots.flatMap(writesOf);
  return (connection) => connection.runEach(writes);
};

const isOnDisk = (file) => typeof file === 'string' && file !== ':memory:';

/** A database in memory cannot be shared, so it has one connection whatever is asked. */
const openSides = (file, overlaps) =>
  overlaps && isOnDisk(file)
    ? { reader: openFile(file, READER_CACHE), writer: openOnThread(file, WRITER_CACHE) }
    : { writer: openFile(file, WRITER_CACHE) };

export default (file, { overlaps }) => {
  const driver = createDriver(openSides(file, overlaps));
  const dialect = Object.assign(new SqliteDialect({}), {
    createDriver: () => driver,
    // SQLite can migrate inside a transaction, though Kysely assumes not: a power cut must not halve one.
    createAdapter: () =>
      Object.defineProperty(new SqliteAdapter(), 'supportsTransactionalDdl', { value: true }),
  });
  return { dialect, insertionOf, isAmong };
};
