import { test } from 'node:test';
import { addMonths, thisMonth } from '../domain/calendar.js';
import { totalAmount } from '../domain/money/report.js';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import startWorld from './support/startWorld.js';

test('other income counts in the profit, and money received in the balance', async (t) => {
  const { server, open } = await startWorld(t);
  const { user } = await server.register();
  const grower = await open({ as: { phone: user.phone, password: DEMO_PASSWORD } });
  const { page } = grower;
  await grower.button('money.income').click();
  for (const [type, amount] of [
    ['other', 900.5],
    ['received', 400],
  ]) {
    await page.getByRole('tab', { name: grower.t(`money.incomeTypes.${type}`) }).click();
    await grower.button(`money.addIncome.${type}`).click();
    await grower.field('common.amount').fill(String(amount));
    await grower.button('common.save').click();
    await grower.showing(grower.t.rupees(amount)).waitFor();
  }
  await page.goto('/?screen=Reports');
  await page.getByTestId('profit').getByText(grower.t.rupees(900.5)).nth(1).waitFor();
  await page.getByTestId('balance').getByText(grower.t.rupees(-400)).waitFor();
});

test('a dealer’s budget is compared with the month’s payouts, which the ledger matches', async (t) => {
  const { server, open } = await startWorld(t);
  const month = addMonths(thisMonth(), -1);
  await (await server.as('factory')).post('/payouts', { month });
  const payouts = await (await server.as('dealer')).list('/payouts');
  const paid = totalAmount(payouts.filter((payout) => payout.month === month));

  const dealer = await open({ as: 'dealer' });
  await dealer.button('money.budgets').click();
  await dealer.button('money.setBudget').click();
  await dealer.field('common.month').selectOption(month);
  await dealer.field('common.amount').fill('1,000');
  await dealer.button('common.save').click();
  await dealer.text('money.budgetOver', { amount: dealer.t.rupees(paid - 1000) }).waitFor();

  await dealer.page.goto('/?screen=Ledger');
  await dealer.button('shared.previous.month').click();
  await dealer.page.getByTestId('ledger-total').getByText(dealer.t.rupees(paid)).waitFor();
});
