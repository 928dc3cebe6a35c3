import { createIndex, createRecordTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'requests', {
    kind: 'text',
    payload: 'json',
    status: 'text',
    createdAt: 'text',
    lat: 'real?',
    lng: 'real?',
    growerId: '->growers',
    targetId: 'text?',
    factoryId: '->factories?',
    district: 'text?',
    timeline: 'json',
    growerName: 'text',
    growerPhone: 'text',
    targetName: 'text?',
    landName: 'text?',
    serviceName: 'text?',
  });
  await createIndex(db, 'requests', ['targetId', 'status']);
  await createRecordTable(db, 'availability', {
    date: 'text',
    kg: 'units',
    landId: 'text?',
    acknowledgedBy: '->users?',
    growerId: '->growers',
    growerName: 'text',
    centerId: '->centers',
    factoryId: '->factories',
    lat: 'real?',
    lng: 'real?',
  });
  await createIndex(db, 'availability', ['growerId', 'date']);
};
