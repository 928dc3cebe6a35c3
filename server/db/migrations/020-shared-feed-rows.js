import { sql } from 'kysely';

/* Lets a row of the feed hold earlier entries too. The rows stay, each with its one entry. */
export const up = async (db) => {
  const feed = db.schema.alterTable('feed');
  await feed.addColumn('earlier', 'text').execute();
  await feed
    .addColumn('size', 'integer', (column) => column.notNull().defaultTo(sql.lit(1)))
    .execute();
  // An older server that was left running must fail, or it would pass over the earlier entries.
  await feed.renameColumn('recordId', 'lastId').execute();
};
