import { randomBytes } from 'node:crypto';
import { createIndex, createTable } from '../tables.js';

export const up = async (db) => {
  await createTable(db, 'installation', {
    id: 'integer',
    secret: 'text',
    isDemo: 'boolean',
    seq: 'integer',
    epoch: 'text',
    restoredAt: 'text?',
  });
  const secret = randomBytes(32).toString('base64url');
  await db
    .insertInto('installation')
    .values({ id: 1, secret, isDemo: 0, seq: 0, epoch: '' })
    .execute();

  await createTable(db, 'channelSets', { id: 'text', channels: 'json' });
  await createTable(db, 'endedEpochs', { id: 'text', lastSeq: 'integer' });
  await createTable(
    db,
    'feed',
    { channel: 'text', seq: 'integer', kind: 'text', recordId: 'text' },
    ['channel', 'seq'],
  );
  await createIndex(db, 'feed', ['channel', 'kind', 'seq']);
  await createTable(
    db,
    'outcomes',
    { userId: 'text', key: 'text', fingerprint: 'text', refusal: 'json?' },
    ['userId', 'key'],
  );
  await createTable(db, 'audit', {
    id: 'text',
    at: 'text',
    actorId: 'text?',
    factoryId: 'text?',
    action: 'text',
    recordId: 'text?',
    details: 'json',
  });
  await createIndex(db, 'audit', ['at']);
};
