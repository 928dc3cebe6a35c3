import { createIndex, createTable } from '../tables.js';

export const up = async (db) => {
  await createTable(db, 'photos', {
    id: 'text',
    uploaderId: '->users',
    uploadedAt: 'text',
    type: 'text',
    digest: 'text',
    bytes: 'bytes',
  });
  await createIndex(db, 'photos', ['uploaderId']);
  await createTable(db, 'photoUses', { photoId: '->photos', kind: 'text', recordId: 'text' }, [
    'photoId',
    'kind',
    'recordId',
  ]);
  await createIndex(db, 'photoUses', ['recordId']);
};
