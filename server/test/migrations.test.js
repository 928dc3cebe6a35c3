import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { withDatabase } from '../db/backups.js';
import { copyToPostgres } from '../db/copyDatabase.js';
import migrate from '../db/migrate.js';
import { sampleInstallation } from './support/installation.js';
import { POSTGRES, scratchData } from './support/scratchData.js';

const contentsOf = async (db) => {
  const rowsOf = async (query) => new Set((await query.execute(db)).rows);
  return Promise.all(
    [
      ...['growers', 'weighings', 'leafEntries', 'feed'].map(
        (table) => sql`select * from ${sql.table(table)}`,
      ),
      sql`select conname, pg_get_constraintdef(oid), convalidated from pg_constraint`,
      sql`select indexdef from pg_indexes where schemaname = 'public'`,
    ].map(rowsOf),
  );
};

test(
  'PostgreSQL’s keys become bytewise, and keep every row, index and constraint',
  { skip: !POSTGRES },
  async (t) => {
    const sample = await sampleInstallation(t, false);
    await withDatabase((await scratchData(t)).location, async (db) => {
      await migrate(db, '018-lighter-feed');
      await withDatabase(sample.location, (sqlite) => copyToPostgres(sqlite, db));
      const collationOfIds = async () =>
        (await sql`select collation for (id) as name from weighings limit 1`.execute(db)).rows[0]
          .name;
      const before = await contentsOf(db);
      assert.equal(await collationOfIds(), '"default"');

      await migrate(db);
      assert.equal(await collationOfIds(), '"C"');
      assert.deepEqual(await contentsOf(db), before);
    });
  },
);
