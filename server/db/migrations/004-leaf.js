import { createIndex, createRecordTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'weighings', {
    growerId: '->growers?',
    centerId: '->centers?',
    collectorId: '->users',
    at: 'text',
    stage: 'text',
    check: 'boolean',
    grossKg: 'units',
    readingsKg: 'json',
    bagCount: 'units',
    tarePerBagKg: 'units',
    deductionPct: 'units',
    grade: 'text',
    bagIds: 'json',
    lat: 'real?',
    lng: 'real?',
    netKg: 'units',
    factoryId: '->factories',
    weigherId: '->users',
    weigherName: 'text',
    growerName: 'text?',
    leafBookNo: 'text?',
    centerName: 'text?',
    factoryName: 'text',
    review: 'text?',
    voided: 'boolean',
    voidReason: 'text?',
    voidedAt: 'text?',
    replacesId: 'text?',
    replacedById: 'text?',
  });
  await createIndex(db, 'weighings', ['factoryId', 'at']);
  await createRecordTable(db, 'leafEntries', {
    date: 'text',
    kg: 'units',
    grade: 'text',
    note: 'text',
    growerId: '->growers',
    source: 'text',
    weighingId: '->weighings?',
    factoryId: '->factories?',
    review: 'text?',
    voided: 'boolean',
    voidReason: 'text?',
  });
};
