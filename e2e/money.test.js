import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSheet } from 'read-excel-file/node';
import { addMonths, thisMonth } from '../domain/calendar.js';
import { growerCode } from '../domain/codes.js';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import { XLSX_TYPE } from '../domain/spreadsheetLimits.js';
import { recordRestore } from '../server/store/history.js';
import payday, { backUp, ON_SQLITE } from '../server/test/support/payday.js';
import atScale from './support/atScale.js';
import startWorld from './support/startWorld.js';

const lastMonth = addMonths(thisMonth(), -1);

const rowFor = (phone, words) => phone.page.getByRole('button', { name: words });

const enterPrice = async (phone, amount) => {
  await phone.button('money.prices').click();
  await phone.button('money.setPrice').click();
  await phone.field('common.month').selectOption(thisMonth());
  await phone.field('money.pricePerKg').fill(amount);
};

test('acceptance check 2: a first expense appears in the list and in Reports', async (t) => {
  const { server, open } = await startWorld(t);
  const { user } = await server.register();
  const phone = await open({ as: { phone: user.phone, password: DEMO_PASSWORD } });
  await phone.button('money.expenses').click();
  await phone.text('money.noExpenses').waitFor();
  await phone.button('money.addExpense').click();
  await phone.field('money.category').selectOption('fertilizer');
  await phone.field('common.amount').fill('10,000,001');
  await phone.button('common.save').click();
  await phone.showing('This cannot be more than 10,000,000.').waitFor();
  assert.equal(await phone.field('common.amount').inputValue(), '10,000,001');
  await phone.field('common.amount').fill('2,500');
  await phone.button('common.save').click();
  await rowFor(phone, /Fertilizer.*2,500/).waitFor();

  await phone.goOffline();
  await phone.page.goto('/?screen=Reports');
  await phone.showing('Fertilizer').locator('..').getByText('Rs 2,500').waitFor();
  await phone.page.getByTestId('profit').getByText('−Rs 2,500').waitFor();
});

test('acceptance check 3: 52 kg gross at Rs 120 is 47.5 kg and Rs 5,700', async (t) => {
  const { server, open } = await startWorld(t);
  const growerApi = await server.as('grower');
  const collector = await open({ as: 'collector' });
  const scale = atScale(collector);
  await scale.open();
  await scale.scan(growerCode(growerApi.user.growerId));
  await scale.fill({ grossKg: 52, bagCount: 2, tarePerBagKg: 1, deductionPct: 5 });
  await scale.saveAnyway();
  await scale.receipt.getByText('47.5 kg').first().waitFor();

  const grower = await open({ as: 'grower' });
  await grower.button('money.income').click();
  await grower.text('money.pending').waitFor();

  const factory = await open({ as: 'factory' });
  await enterPrice(factory, '120');
  await factory.button('common.save').click();
  await rowFor(factory, /Rs.120/).waitFor();
  await factory.text('shared.sync.waiting').waitFor({ state: 'detached' });

  await grower.page.reload();
  await grower.showing('47.5 kg × Rs 120').waitFor();
  await grower.showing('Rs 5,700').waitFor();
});

test('acceptance check 11: once payouts are generated, the price is read-only', async (t) => {
  const { server, open } = await startWorld(t);
  const phone = await open({ as: 'factory' });
  await phone.button('money.payouts').click();
  await phone.showing(/Nimal Bandara .* has not synced/).waitFor();
  await phone.button('money.generate').click();
  await phone.button('money.generateNow').click();

  const downloading = phone.page.waitForEvent('download');
  await phone.button('money.export').click();
  const [, ...rows] = await readSheet(await (await downloading).path());
  const payouts = await (await server.as('factory')).list('/payouts');
  const paid = payouts.filter(({ month }) => month === lastMonth);
  assert.deepEqual(
    rows.map((row) => [row[0], row[1], row.at(-1)]),
    paid.map((one) => [one.leafBookNo, one.growerName, one.payLkr]).sort(),
  );

  await phone.page.goto('/?screen=Prices');
  await rowFor(phone, phone.t.month(lastMonth)).click();
  await phone.showing('its price cannot change').waitFor();
  assert.equal(await phone.field('money.pricePerKg').isEditable(), false);
  assert.equal(await phone.button('common.save').count(), 0);
});

test('the desk that loses a race for a month’s price is told, and can overrule it', async (t) => {
  const { server, open } = await startWorld(t);
  const phone = await open({ as: 'factory' });
  await enterPrice(phone, '201');
  await phone.goOffline();
  await phone.button('common.save').click();
  const otherDesk = await server.as('factory');
  const { id } = await otherDesk.create('/prices', { month: thisMonth(), pricePerKg: 199 });
  await phone.goOnline();

  await rowFor(phone, 'already has a price of Rs 199').click();
  await phone.button('money.replaceWith', { amount: 'Rs 201' }).click();
  await phone.page.getByTestId('screen-Price').waitFor({ state: 'detached' });
  await rowFor(phone, /Rs.201/).waitFor();
  await phone.text('shared.sync.waiting').waitFor({ state: 'detached' });
  assert.equal((await otherDesk.get(`/prices/${id}`)).pricePerKg, 201);
  assert.equal(await rowFor(phone, phone.t.month(thisMonth())).count(), 1);
});

test('after a restore, an admin puts back the paid run from its file', async (t) => {
  const lost = await payday(t, ON_SQLITE);
  const backup = await backUp(t, lost.server);
  await lost.pay(lastMonth);
  const buffer = await lost.factory.get(`/payouts/export?month=${lastMonth}&run=1`);
  const { server, open } = await startWorld(t, backup);
  await server.store.write(recordRestore);

  const phone = await open({ as: 'factory' });
  await phone.button('money.restore.title').click();
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.button('money.restore.fromFile').click();
  await (await choosing).setFiles({ name: 'paid.xlsx', mimeType: XLSX_TYPE, buffer });
  await phone.text('money.restore.putBack').waitFor();
  await phone.screenshot('restore');
  await phone.button('money.restore.confirm').click();
  await phone.button('money.restore.allow').click();

  await phone.button('money.payouts').click();
  await phone.text('money.nothingNew').waitFor();
  assert.equal(await phone.button('money.generate').count(), 0);
});
