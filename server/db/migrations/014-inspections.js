import { createIndex, createRecordTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'inspections', {
    taskType: 'text',
    refId: 'text',
    findings: 'text',
    photoUrls: 'json',
    inspectorSig: 'text',
    growerSig: 'text',
    decision: 'text',
    at: 'text',
    boundary: 'json',
    inspectorId: '->users',
    inspectorName: 'text',
    growerId: '->growers',
    growerName: 'text',
    landName: 'text',
    district: 'text',
    outdated: 'boolean',
  });
  await createIndex(db, 'inspections', ['growerId']);
};
