import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { addMonths, spanOfMonth, thisMonth } from '../../domain/calendar.js';
import { totalEarnings } from '../../domain/money/earnings.js';
import { ledgerOf } from '../../domain/money/ledger.js';
import { reportFor, totalAmount } from '../../domain/money/report.js';
import { loadActor } from '../accounts/actor.js';
import mergeGrowers from '../registry/mergeGrowers.js';
import { readHead } from '../store/history.js';
import payday, { emptyMonth } from './support/payday.js';

const month = emptyMonth();

const voidIt = (factory, { id }) => factory.post(`/weighings/${id}/void`, { reason: 'Mistake' });

test('only an ended, priced month can be paid, and only at the totals shown', async (t) => {
  const { factory, weigh, price } = await payday(t);
  const refusal = (body) => factory.refusal('POST', '/payouts', body);
  await weigh(month, 10);
  assert.equal(await refusal({ month }), 'price_missing');
  assert.equal((await factory.get(`/payouts/preview?month=${month}`)).amountLkr, null);
  const unended = addMonths(thisMonth(), 1);
  await price(unended, 100);
  assert.equal(await refusal({ month: unended }), 'month_not_ended');
  assert.equal(await refusal({ month: '2026-13' }), 'date_invalid');

  await price(month, 100);
  const { amountLkr } = await factory.get(`/payouts/preview?month=${month}`);
  await weigh(month, 5);
  assert.equal(await refusal({ month, expectedLkr: amountLkr }), 'payouts_changed');
});

test('generating twice, or from many desks at once, pays nobody twice', async (t) => {
  const { weigh, price, pay } = await payday(t);
  await weigh(month, 47.5);
  await price(month, 120);
  const runs = await Promise.all(Array.from({ length: 6 }, () => pay(month)));
  assert.deepEqual(runs.flat(), [[47.5, 5700, 5700]]);
  assert.deepEqual(await pay(month), []);
});

test('later runs hold differences, and a negative one is set against the next payments', async (t) => {
  const { factory, weigh, price, pay } = await payday(t);
  const [earlier, later] = [emptyMonth(1), month];
  await Promise.all([price(earlier, 100), price(later, 200)]);
  const mistake = await weigh(earlier, 30);
  await pay(earlier);
  await weigh(earlier, 2);
  assert.deepEqual(await pay(earlier), [[2, 200, 200]]);
  await voidIt(factory, mistake);
  assert.deepEqual(await pay(earlier), [[-30, -3000, 0]]);

  await weigh(later, 10);
  assert.deepEqual(await pay(later), [[10, 2000, 0]]);
  await weigh(later, 10);
  assert.deepEqual(await pay(later), [[10, 2000, 1000]]);
  await weigh(later, 10);
  assert.deepEqual(await pay(later), [[10, 2000, 2000]]);
  const runs = (await factory.list('/payout-runs')).filter((run) => run.month === earlier);
  assert.deepEqual(runs.map(({ number }) => number).sort(), [1, 2, 3]);
});

test('checks never count, and leaf under review waits until it is accepted', async (t) => {
  const { server, factory, collector, weigh, price, pay } = await payday(t);
  await price(month, 100);
  await weigh(month, 10);
  await factory.create('/weighings', {
    check: true,
    collectorId: collector.user.id,
    at: `${month}-15T18:00:00+05:30`,
    grossKg: 500,
    bagCount: 0,
    tarePerBagKg: 0,
  });
  const { id } = await weigh(month, 7);
  await server.store.write((tx) => tx.update('weighings', id, { review: 'clock' }));
  assert.equal((await factory.get(`/payouts/preview?month=${month}`)).waitingKg, 7);
  assert.deepEqual(await pay(month), [[10, 1000, 1000]]);
  await factory.post(`/weighings/${id}/accept`, {});
  assert.deepEqual(await pay(month), [[7, 700, 700]]);
});

test('a grower who moves centre gets one payout, seen by the last centre’s dealer', async (t) => {
  const { server, grower, collector, dealer, factory, weigh, price, pay } = await payday(t);
  const { growerId } = grower.user;
  await weigh(month, 10);
  const other = (await factory.list('/centers')).find(({ dealerId }) => !dealerId);
  await factory.put(`/growers/${growerId}`, { centerId: other.id });
  const direct = { growerId, grossKg: 5, bagCount: 0, tarePerBagKg: 0 };
  await factory.create('/weighings', { ...direct, at: `${month}-20T10:00:00+05:30` });
  await price(month, 100);
  assert.deepEqual(await pay(month), [[15, 1500, 1500]]);

  const seenBy = async (reader) =>
    (await reader.list('/payouts')).filter((one) => one.month === month);
  const [{ centerName, growerName, leafBookNo }] = await seenBy(grower);
  assert.deepEqual([centerName, growerName, leafBookNo], [other.name, 'Sunil Perera', '0101']);
  for (const reader of [dealer, collector, await server.as('factoryB')]) {
    assert.deepEqual(await seenBy(reader), []);
  }
  assert.ok((await dealer.list('/payouts')).length > 0);
});

test('two records that were each paid are not paid again once merged', async (t) => {
  const { server, grower, dealer, weigh, price, pay } = await payday(t);
  const [center] = await dealer.list('/centers');
  const twin = await dealer.create('/growers', { name: 'S. Perera', centerId: center.id });
  await Promise.all([weigh(month, 10), weigh(month, 20, { growerId: twin.id }), price(month, 100)]);
  assert.equal((await pay(month)).length, 2);
  await server.store.write(async (tx) =>
    mergeGrowers(tx, await loadActor(tx, grower.user.id), await tx.get('growers', twin.id)),
  );
  assert.deepEqual(await pay(month), []);
  await weigh(month, 1);
  assert.deepEqual(await pay(month), [[1, 100, 100]]);
});

test('the preview names those whose phones have not finished sending', async (t) => {
  const { server, collector, dealer, factory } = await payday(t);
  const unsynced = async () =>
    (await factory.get(`/payouts/preview?month=${month}`)).unsynced.map(({ id }) => id);
  const sync = (client, more) => client.post('/sync', { clock: Date.now(), ...more });
  await sync(collector, { unsent: true });
  assert.deepEqual(await unsynced(), [collector.user.id, dealer.user.id]);

  const head = await readHead(server.store.db);
  await sync(collector);
  assert.deepEqual(await unsynced(), [dealer.user.id]);
  assert.deepEqual(await readHead(server.store.db), head);

  await server.store.db
    .updateTable('emptiedQueues')
    .set({ at: `${month}-20` })
    .execute();
  assert.deepEqual(await unsynced(), [collector.user.id, dealer.user.id]);
});

test('exports keep names and book numbers as text, in any script', async (t) => {
  const { dealer, factory, weigh, price, pay } = await payday(t);
  const [center] = await dealer.list('/centers');
  const names = ['ශ්‍රියානි ප්‍රනාන්දු', 'முத்துலட்சுமி', '=SUM(A1) <b> & "c"'];
  for (const [index, name] of names.entries()) {
    const book = { name, centerId: center.id, leafBookNo: `000${index + 1}` };
    await weigh(month, 10.5, { growerId: (await dealer.create('/growers', book)).id });
  }
  const rowsOf = async (client, path) => (await readSheet(await client.get(path))).slice(1);
  const expected = (...figures) =>
    names.map((name, index) => [`000${index + 1}`, name, center.name, month, ...figures]);

  const ledger = `/ledger/export?month=${month}`;
  const pending = 'Price pending';
  assert.deepEqual(await rowsOf(dealer, ledger), expected(10.5, pending, pending, 0, 0));
  await price(month, 100.05);
  await pay(month);
  assert.deepEqual(await rowsOf(factory, ledger), expected(10.5, 100.05, 1050.53, 1050.53, 0));
  assert.deepEqual(
    await rowsOf(factory, `/payouts/export?month=${month}&run=1`),
    expected(1, 10.5, 100.05, 1050.53, 1050.53),
  );
  assert.equal(await factory.refusal('GET', `/payouts/export?month=${month}&run=2`), 'not_found');
});

test('the report, the ledger and the payouts agree for any month', async (t) => {
  const { grower, factory, weigh, price, pay } = await payday(t);
  const step = fc.record({
    tenths: fc.integer({ min: 1, max: 999 }),
    edge: fc.constantFrom('from', 'until'),
    offsetMs: fc.constantFrom(-1, 0, 1, -3_600_000, 3_600_000),
    then: fc.constantFrom('nothing', 'void', 'pay', 'pay and void'),
  });
  let monthsUsed = 0;

  const agree = async (cents, steps) => {
    // Months are two apart, so that leaf on the far side of a midnight is in no other case.
    monthsUsed += 2;
    const period = emptyMonth(monthsUsed);
    const span = spanOfMonth(period);
    await price(period, cents / 100);
    let tenthsInside = 0n;
    for (const { tenths, edge, offsetMs, then } of steps) {
      const at = new Date(Date.parse(span[edge]) + offsetMs).toISOString();
      const weighing = await weigh(period, tenths / 10, { at });
      if (then.includes('pay')) await pay(period);
      if (then.includes('void')) await voidIt(factory, weighing);
      else if (offsetMs >= 0 === (edge === 'from')) tenthsInside += BigInt(tenths);
    }
    await pay(period);

    const prices = await grower.list('/prices');
    const leafEntries = await grower.list('/leaf-entries');
    const payouts = (await grower.list('/payouts')).filter((one) => one.month === period);
    const weighings = (await factory.list('/weighings')).filter(
      ({ at }) => at >= span.from && at < span.until,
    );
    const expected = Number((tenthsInside * BigInt(cents) + 5n) / 10n) / 100;
    assert.deepEqual(
      [
        reportFor(period, { leafEntries, prices, expenses: [], income: [] }).leaf.amountLkr,
        totalEarnings(ledgerOf({ weighings, prices, payouts, growerOf: () => null })).amountLkr,
        totalAmount(payouts),
      ],
      [expected, expected, expected],
    );
  };
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 30_000 }), fc.array(step, { maxLength: 8 }), agree),
    { seed: 6, numRuns: 25 },
  );
});
