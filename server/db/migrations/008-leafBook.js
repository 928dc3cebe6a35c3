import { createRecordTable } from '../tables.js';

export const up = (db) =>
  createRecordTable(db, 'weighingQueries', {
    weighingId: '->weighings',
    question: 'text',
    createdAt: 'text',
    growerId: '->growers',
    growerName: 'text',
    centerId: '->centers',
    factoryId: '->factories',
    weighedAt: 'text',
    netKg: 'units',
    answer: 'text?',
    answeredAt: 'text?',
    answeredByName: 'text?',
  });
