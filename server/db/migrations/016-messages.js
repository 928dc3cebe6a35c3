import { createIndex, createRecordTable, createTable } from '../tables.js';

export const up = async (db) => {
  await createRecordTable(db, 'messages', {
    threadId: 'text',
    text: 'text',
    at: 'text',
    senderId: '->users',
    growerId: '->growers',
    otherId: '->users',
    readAt: 'text?',
    growerName: 'text',
    otherName: 'text',
    otherRole: 'text',
  });
  const device = { token: 'text', platform: 'text', sessionId: 'text', userId: '->users' };
  await createTable(db, 'devices', device, ['token']);
  await createIndex(db, 'devices', ['userId']);
};
