import { createIndex, createTable } from '../tables.js';

export const up = async (db) => {
  await createTable(db, 'codes', {
    id: 'text',
    purpose: 'text',
    subjectId: 'text',
    issuerId: 'text?',
    expiresAt: 'text',
  });
  await createTable(db, 'wrongGuesses', { id: 'text', bucket: 'text', expiresAt: 'text' });
  await createIndex(db, 'wrongGuesses', ['bucket', 'expiresAt']);
  await createIndex(db, 'wrongGuesses', ['expiresAt']);
};
