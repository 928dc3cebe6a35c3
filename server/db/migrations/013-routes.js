import { createRecordTable } from '../tables.js';

export const up = (db) =>
  createRecordTable(db, 'routes', {
    date: 'text',
    centerId: '->centers',
    collectorId: '->users?',
    stopIds: 'json',
    status: 'text',
    factoryId: '->factories',
  });
