import { sql, SqliteAdapter } from 'kysely';

/*
 * Column types for migrations, the same on both databases. A type ending in `?` may be null.
 * `units` is a decimal as a whole number of its smallest unit, and `->name` is a foreign key.
 */
const SQL_TYPES = {
  text: 'text',
  json: 'text',
  boolean: 'integer',
  integer: 'bigint',
  units: 'bigint',
  real: 'double precision',
  bytes: 'bytea',
};

const addColumn = (table, [name, definition]) => {
  const [, arrow, type, nullable] = definition.match(/^(->)?(\w+)(\?)?$/);
  return table.addColumn(name, arrow ? 'text' : SQL_TYPES[type], (column) => {
    const constrained = nullable ? column : column.notNull();
    // Deferred, as a transaction writes its records kind by kind.
    return arrow
      ? constrained.references(`${type}.id`).modifyEnd(sql`deferrable initially deferred`)
      : constrained;
  });
};

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** A table keyed by several columns has small rows, which SQLite then keeps in the key's own tree. */
export const createTable = (db, name, columns, key = ['id']) =>
  Object.entries(columns)
    .reduce(addColumn, db.schema.createTable(name))
    .addPrimaryKeyConstraint(`${name}_key`, key)
    .$call((table) =>
      key.length > 1 && isSqlite(db) ? table.modifyEnd(sql`without rowid`) : table,
    )
    .execute();

/** A table for a kind of record: its own columns, and those that sync keeps for every record. */
export const createRecordTable = (db, name, columns) =>
  createTable(db, name, {
    id: 'text',
    ...columns,
    seq: 'integer',
    createdSeq: 'integer',
    createdBy: 'text?',
    fingerprint: 'text?',
    deleted: 'boolean',
  });

const indexOn = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);

export const createIndex = (db, table, columns) => indexOn(db, table, columns).execute();

/** Unique among a kind's records that are not deleted. */
export const createUniqueIndex = (db, table, columns) =>
  indexOn(db, table, columns).unique().where(sql.ref('deleted'), '=', sql.lit(0)).execute();
