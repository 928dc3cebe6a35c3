import { sql } from 'kysely';
import { isSqlite } from '../tables.js';

// The keys of the indexes that each weighing is added to or checked against.
const COLUMNS = {
  growers: ['id'],
  weighings: ['id', 'factoryId', 'at'],
  leafEntries: ['id'],
  feed: ['channel', 'kind'],
};

/* Makes PostgreSQL compare these byte by byte, as SQLite does, and not by a language's slower rules. */
export const up = async (db) => {
  if (isSqlite(db)) return;
  for (const [table, names] of Object.entries(COLUMNS)) {
    const changes = names.map((name) => sql`alter ${sql.ref(name)} type text collate "C"`);
    await sql`alter table ${sql.table(table)} ${sql.join(changes)}`.execute(db);
    // The change drops the planner's statistics of these columns.
    await sql`analyze ${sql.table(table)}`.execute(db);
  }
};
