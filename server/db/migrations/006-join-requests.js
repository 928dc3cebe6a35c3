import { createIndex, createRecordTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'joinRequests', {
    centerId: '->centers',
    status: 'text',
    askedAt: 'text',
    growerId: '->growers',
    growerName: 'text',
    phone: 'text',
    factoryId: '->factories',
    centerName: 'text',
    leafBookNo: 'text?',
    reason: 'text',
  });
  await createIndex(db, 'joinRequests', ['growerId']);
};
