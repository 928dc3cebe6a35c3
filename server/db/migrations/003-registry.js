import { createIndex, createRecordTable, createUniqueIndex } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'centers', {
    name: 'text',
    district: 'text',
    lat: 'real?',
    lng: 'real?',
    dealerId: '->users?',
    collectorIds: 'json',
    factoryId: '->factories',
    factoryName: 'text',
    contacts: 'json',
    departures: 'json',
  });
  await createIndex(db, 'centers', ['factoryId']);
  await createRecordTable(db, 'growers', {
    name: 'text',
    phone: 'text?',
    language: 'text?',
    district: 'text',
    centerId: '->centers?',
    leafBookNo: 'text?',
    nfcTagUid: 'text?',
    userId: '->users?',
    factoryId: '->factories?',
    dealerId: '->users?',
    formerIds: 'json',
    bookKey: 'text?',
    departures: 'json',
    factoryIds: 'json',
    landDistricts: 'json',
    mergedInto: '->growers?',
  });
  await createIndex(db, 'growers', ['centerId']);
  await createIndex(db, 'growers', ['factoryId', 'nfcTagUid']);
  await createUniqueIndex(db, 'growers', ['factoryId', 'bookKey']);
};
