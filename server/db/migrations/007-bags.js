import { createIndex, createRecordTable, createTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'bags', {
    label: 'text?',
    nfcUid: 'text?',
    centerId: '->centers?',
    factoryId: '->factories',
    status: 'text',
    weighingId: '->weighings?',
    statusAt: 'text?',
    lastStepId: 'text?',
  });
  await createRecordTable(db, 'bagEmptyings', {
    bagIds: 'json',
    at: 'text',
    factoryId: '->factories',
    centerIds: 'json',
    authorId: '->users',
    authorName: 'text',
  });
  // bagId is no foreign key: a weighing may arrive before its bag does.
  await createTable(
    db,
    'bagSteps',
    { recordId: 'text', type: 'text', bagId: 'text', factoryId: '->factories', at: 'text' },
    ['recordId', 'type', 'bagId'],
  );
  await createIndex(db, 'bagSteps', ['bagId', 'factoryId', 'at']);
};
