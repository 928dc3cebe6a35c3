import { sql } from 'kysely';

/* Leaves weighings and growers' own channels out of the feed's index by kind. The rows stay. */
export const up = async (db) => {
  await db.schema.dropIndex('feed_channel_kind_seq').execute();
  await db.schema
    .createIndex('feed_channel_kind_seq')
    .on('feed')
    .columns(['channel', 'kind', 'seq'])
    .where(sql`kind <> 'weighings' and substr(channel, 1, 7) <> 'grower:'`)
    .execute();
};
