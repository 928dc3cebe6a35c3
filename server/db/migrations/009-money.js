import { createIndex, createRecordTable, createTable, createUniqueIndex } from '../tables.js';

export const up = async (db) => {
  const entry = { growerId: '->growers', date: 'text', amountLkr: 'units', note: 'text' };
  await createRecordTable(db, 'expenses', { ...entry, category: 'text', landId: 'text?' });
  await createRecordTable(db, 'income', { ...entry, type: 'text', source: 'text' });

  const priced = { factoryId: '->factories', month: 'text', pricePerKg: 'units' };
  await createRecordTable(db, 'prices', { ...priced, locked: 'boolean' });
  await createUniqueIndex(db, 'prices', ['factoryId', 'month']);
  await createRecordTable(db, 'budgets', {
    dealerId: '->users',
    month: 'text',
    amountLkr: 'units',
  });
  await createUniqueIndex(db, 'budgets', ['dealerId', 'month']);

  const paid = { ...priced, kg: 'units', amountLkr: 'units', payLkr: 'units' };
  await createRecordTable(db, 'payoutRuns', {
    ...paid,
    number: 'units',
    at: 'text',
    growerCount: 'units',
    recoveredAt: 'text?',
  });
  await createUniqueIndex(db, 'payoutRuns', ['factoryId', 'month', 'number']);
  await createRecordTable(db, 'payouts', {
    ...paid,
    // No foreign keys: after a restore, a paid run may be put back before its growers and centres.
    growerId: 'text',
    centerId: 'text',
    run: 'units',
    growerName: 'text',
    leafBookNo: 'text?',
    centerName: 'text',
  });
  await createIndex(db, 'payouts', ['factoryId', 'month']);

  await createTable(db, 'emptiedQueues', { userId: '->users', at: 'text' }, ['userId']);
};
