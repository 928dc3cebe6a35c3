import { createIndex, createRecordTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'lands', {
    name: 'text',
    tenure: 'text',
    variety: 'text',
    district: 'text',
    boundary: 'json',
    verification: 'text',
    growerId: '->growers',
    growerName: 'text',
    areaHa: 'units',
    submittedAt: 'text?',
  });
  await createIndex(db, 'lands', ['growerId']);
};
