import assert from 'node:assert/strict';
import { test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { readSheet } from 'read-excel-file/node';
import { SEAL_SHEET } from '../money/runSeal.js';
import { recordRestore } from '../store/history.js';
import payday, { backUp, emptyMonth, ON_SQLITE } from './support/payday.js';

const month = emptyMonth();

const asUpload = (bytes) => {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'payouts.xlsx');
  return form;
};

/** A server restored from a backup with 10 kg. After it came 20 kg more, a price and a paid run. */
const afterRestore = async (t) => {
  const lost = await payday(t, ON_SQLITE);
  await lost.weigh(month, 10);
  const backup = await backUp(t, lost.server);

  await lost.weigh(month, 20);
  const priceSent = { id: 'price-of-the-month', month, pricePerKg: 100 };
  await lost.factory.post('/prices', priceSent);
  assert.deepEqual(await lost.pay(month), [[30, 3000, 3000]]);
  const file = await lost.factory.get(`/payouts/export?month=${month}&run=1`);

  const restored = await payday(t, backup);
  await restored.server.store.write(recordRestore);
  const { factory } = restored;
  const confirm = async () => {
    const { restoredAt } = await factory.get(`/factories/${factory.user.factoryId}`);
    await factory.post('/payouts/confirm', { restoredAt });
  };
  const putBack = () => factory.post('/payouts/recover-file', asUpload(file));
  return { ...restored, file, priceSent, confirm, putBack };
};

test('payouts are blocked after a restore until an admin confirms that very restore', async (t) => {
  const { server, factory, confirm } = await afterRestore(t);
  assert.equal(await factory.refusal('POST', '/payouts', { month }), 'payouts_blocked');
  const stale = { restoredAt: '2020-01-01T00:00:00Z' };
  assert.equal(await factory.refusal('POST', '/payouts/confirm', stale), 'not_restored');

  const setAdmin = (isAdmin) =>
    server.store.write((tx) => tx.update('users', factory.user.id, { isAdmin }));
  await setAdmin(false);
  assert.equal(await factory.refusal('POST', '/payouts/confirm', stale), 'forbidden');
  await setAdmin(true);
  await confirm();
  assert.equal(await factory.refusal('POST', '/payouts', { month }), 'price_missing');
  const other = await server.as('factoryB');
  assert.equal(await other.refusal('POST', '/payouts', { month }), 'payouts_blocked');
});

test('a run put back from its file leaves only the leaf that it did not cover', async (t) => {
  const { factory, weigh, pay, priceSent, confirm, putBack } = await afterRestore(t);
  await weigh(month, 4);
  assert.equal((await putBack()).run.payLkr, 3000);
  assert.deepEqual((await putBack()).items, []);
  assert.equal((await factory.post('/prices', priceSent)).locked, true);
  await weigh(month, 20);
  await confirm();
  assert.deepEqual(await pay(month), [[4, 400, 400]]);
});

test('nobody is paid twice even if a run is generated before the lost leaf is back', async (t) => {
  const { weigh, pay, confirm, putBack } = await afterRestore(t);
  await putBack();
  await confirm();
  assert.deepEqual(await pay(month), [[-20, -2000, 0]]);
  await weigh(month, 20);
  assert.deepEqual(await pay(month), [[20, 2000, 0]]);
});

test('a file that is cut short, another factory’s or no spreadsheet is refused', async (t) => {
  const { server, factory, file } = await afterRestore(t);
  const data = (await readSheet(file, SEAL_SHEET)).slice(0, -1);
  const shortened = await writeExcelFile([{ sheet: SEAL_SHEET, data }]).toBuffer();
  for (const [client, bytes] of [
    [factory, shortened],
    [factory, 'Name,Amount'],
    [await server.as('factoryB'), file],
  ]) {
    const code = await client.refusal('POST', '/payouts/recover-file', asUpload(bytes));
    assert.equal(code, 'run_file_invalid');
  }
  assert.equal(await factory.refusal('POST', '/payouts/recover-file', {}), 'file_missing');
});

test('a run with no file is put back only when its total can be reproduced', async (t) => {
  const { factory, weigh, price, pay, confirm } = await afterRestore(t);
  const paid = { month, pricePerKg: 100, paidLkr: 3000 };
  const refusal = (fields) => factory.refusal('POST', '/payouts/recover', { ...paid, ...fields });
  await price(month, 100);
  assert.equal(await refusal(), 'run_not_reproduced');
  await weigh(month, 20);
  assert.equal(await refusal({ pricePerKg: 99 }), 'run_price_differs');
  assert.ok((await factory.post('/payouts/recover', paid)).run.recoveredAt);
  assert.equal(await refusal(), 'run_not_reproduced');
  await confirm();
  assert.deepEqual(await pay(month), []);
  assert.equal(await refusal(), 'not_restored');
});
