import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, addDays, dayOf, today } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import { receiptNumber } from '../../domain/receipt.js';
import { translatorFor } from '../support/translations.js';
import gateWorld from './gateWorld.js';

const weigh = async (gate, grower, keys) => {
  await gate.scan(grower.code);
  await gate.keys(keys);
  await gate.save();
};

test('a receipt is shared and printed in the grower’s language', async (t) => {
  const { bala, atGate, arrived } = await gateWorld(t);
  const gate = await atGate('collector', { permissions: ['clipboard-read'] });
  const tamil = translatorFor('ta');
  await weigh(gate, bala, '24');
  await gate.sent();
  const [{ id }] = await arrived();
  const expected = [bala.name, receiptNumber(id), tamil('weighing.receipt.net'), '20.9', '1.1'];

  await gate.button('common.share').click();
  await gate.text('weighing.receipt.copied').waitFor();
  const message = await gate.page.evaluate(() => navigator.clipboard.readText());
  for (const words of expected) assert.ok(message.includes(words), words);
  assert.ok(message.split('\n').length > expected.length);

  await gate.button('common.print').click();
  const paper = gate.page.frameLocator('iframe');
  await paper.getByText(bala.name).waitFor({ state: 'attached' });
  const printed = await paper.locator('html').textContent();
  for (const words of [...expected, 'size: 58mm']) assert.ok(printed.includes(words), words);
});

test('a weighing is voided and entered again offline, and the day sheet counts only what stands', async (t) => {
  const { anoma, bala, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  const reason = (key) =>
    gate.page.getByRole('radio', { name: gate.t(`weighing.void.reasons.${key}`) });
  await gate.goOffline();
  await weigh(gate, anoma, '12');
  await gate.button('weighing.void.open').click();
  await gate.button('weighing.void.only').click();
  await gate.showing(gate.t.problem({ code: 'required' })).waitFor();
  await reason('twice').click();
  await gate.button('weighing.void.only').click();
  await gate.page.getByTestId('screen-VoidWeighing').waitFor({ state: 'detached' });
  await gate.text('weighing.receipt.voided').waitFor();

  await weigh(gate, anoma, '32');
  await gate.button('weighing.void.open').click();
  await reason('grower').click();
  await gate.button('weighing.void.again').click();
  await gate.page.getByRole('dialog').getByTestId('scan-panel').waitFor();
  await gate.scan(bala.code);
  await gate.named(bala.name);
  await gate.fill({ grossKg: 23 });
  await gate.save();
  await gate.receipt.getByText(bala.name).waitFor();

  await gate.button('common.back').click();
  await gate.tab('DaySheet').click();
  assert.match(await gate.page.getByTestId('day-totals').textContent(), /Weighings: 1 .*20\.9/);
  await gate.goOnline();
  await gate.text('shared.sync.waiting').waitFor({ state: 'detached' });

  const [first, original, replacement] = (await arrived()).sort((a, b) => a.id.localeCompare(b.id));
  assert.deepEqual([first.voidReason, first.replacedById], ['Entered twice', null]);
  assert.deepEqual([original.voidReason, original.replacedById], ['Wrong grower', replacement.id]);
  assert.deepEqual(
    [replacement.growerId, replacement.netKg, replacement.at],
    [bala.id, 20.9, original.at],
  );
});

test('a refused weighing is corrected and sent again', async (t) => {
  const { server, anoma, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  server.faults.beforeCreate = () => {
    throw new Problem('grower_not_yours');
  };
  await weigh(gate, anoma, '21');
  await gate.button('weighing.correct.open').waitFor();
  server.faults.beforeCreate = null;
  await gate.button('weighing.correct.open').click();
  await gate.button('sync.attention.correct').click();
  await gate.fill({ grossKg: 22 });
  await gate.saveButton.click();
  await gate.sent();
  assert.deepEqual(
    (await arrived()).map(({ grossKg }) => grossKg),
    [22],
  );
});

test('discarding a refused weighing first names the replacement that goes with it', async (t) => {
  const { server, anoma, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  await gate.goOffline();
  await weigh(gate, anoma, '21');
  await gate.button('weighing.void.open').click();
  await gate.field('weighing.void.reason').last().fill('Misread');
  await gate.button('weighing.void.again').click();
  await gate.fill({ grossKg: 23 });
  await gate.save();
  server.faults.beforeCreate = () => {
    throw new Problem('grower_not_yours');
  };
  await gate.goOnline();
  await gate.button('common.back').click();
  await gate.button('sync.review').click();
  await gate.button('sync.attention.discard').click();

  const question = gate.page.getByRole('dialog');
  await question
    .getByText(/discarded too: receipt \w{4}-\w{4}, 20\.9\skg.*choose Correct/s)
    .waitFor();
  await gate.screenshot('sync-discard');
  await question.getByRole('button', { name: gate.t('sync.attention.discard') }).click();
  await gate.text('sync.attention.empty').waitFor();
  await gate.allSent();
  assert.deepEqual(await arrived(), []);
});

test('the office gives a weighing from a wrong clock its true day', async (t) => {
  const { anoma, open, atGate, arrived } = await gateWorld(t);
  const gate = await atGate();
  await gate.page.clock.setSystemTime(Date.now() + 40 * DAY_MS);
  await weigh(gate, anoma, '21');
  await gate.text('weighing.review.pending').waitFor();

  const office = await open({ as: 'factory' });
  await office.button('weighing.review.title').click();
  await office.page.getByRole('button', { name: anoma.name }).click();
  await office.button('weighing.review.accept').click();
  const sheet = office.page.getByRole('dialog');
  await sheet.getByRole('button', { name: office.t('weighing.review.trueDate') }).click();
  const tomorrow = office.page.getByTestId(`day-${addDays(today(), 1)}`);
  const day = office.page.getByTestId(`day-${today()}`);
  await day.waitFor();
  assert.ok((await tomorrow.count()) === 0 || (await tomorrow.isDisabled()));
  await day.click();
  const pushed = office.page.waitForResponse('**/sync');
  await sheet.getByRole('button', { name: office.t('weighing.review.accept') }).click();
  await office.text('weighing.review.empty').waitFor();
  await pushed;
  assert.deepEqual(
    (await arrived()).map(({ review, at }) => [review, dayOf(at)]),
    [[null, today()]],
  );
});
