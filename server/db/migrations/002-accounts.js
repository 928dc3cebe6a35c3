import { createIndex, createRecordTable, createTable, createUniqueIndex } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'factories', { name: 'text', district: 'text', restoredAt: 'text?' });
  await createRecordTable(db, 'users', {
    name: 'text',
    language: 'text',
    phone: 'text',
    role: 'text',
    district: 'text',
    authId: 'text',
    status: 'text',
    createdAt: 'text',
    growerId: 'text?',
    factoryId: '->factories?',
    centerIds: 'json',
    districts: 'json',
    isAdmin: 'boolean',
    canPay: 'boolean',
    declinedAt: 'text?',
    passwordResetAt: 'text?',
    passwordHash: 'text',
  });
  await createUniqueIndex(db, 'users', ['phone']);
  await createTable(db, 'sessions', {
    id: 'text',
    userId: '->users',
    secretHash: 'text',
    usedAt: 'text',
  });
  await createIndex(db, 'sessions', ['userId']);
};
