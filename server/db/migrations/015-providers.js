import { createIndex, createRecordTable, createUniqueIndex } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'businesses', {
    name: 'text',
    phone: 'text',
    about: 'text',
    providerId: '->users',
  });
  await createUniqueIndex(db, 'businesses', ['providerId']);
  await createRecordTable(db, 'services', {
    name: 'text',
    priceLkr: 'units',
    unit: 'text',
    days: 'json',
    areas: 'json',
    providerId: '->users',
    providerName: 'text',
    providerPhone: 'text',
    providerAbout: 'text',
    ratingAverage: 'units?',
    ratingCount: 'units',
  });
  await createIndex(db, 'services', ['providerId']);
  await createRecordTable(db, 'ratings', {
    requestId: '->requests',
    stars: 'units',
    comment: 'text',
    at: 'text',
    growerId: '->growers',
    growerName: 'text',
    providerId: '->users',
    serviceName: 'text',
  });
  await createUniqueIndex(db, 'ratings', ['requestId']);
  await createIndex(db, 'ratings', ['providerId']);
};
