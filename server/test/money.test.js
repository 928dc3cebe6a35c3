import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, thisMonth, today } from '../../domain/calendar.js';
import { packChanges } from '../../domain/wire.js';
import payday, { emptyMonth } from './support/payday.js';

const month = emptyMonth();

test('expenses and income are kept to the cent, for their grower alone', async (t) => {
  const { server, grower, factory, dealer } = await payday(t);
  const stranger = await server.as('growerB');
  for (const [path, fields] of [
    ['/expenses', { category: 'fertilizer' }],
    ['/income', { type: 'received', source: 'Factory' }],
  ]) {
    const entry = { date: today(), amountLkr: 2500.1, ...fields };
    const { id, growerId } = await grower.create(path, { ...entry, growerId: 'another' });
    assert.equal(growerId, grower.user.growerId);
    assert.equal((await grower.put(`${path}/${id}`, { amountLkr: 1e7 })).amountLkr, 1e7);

    for (const [bad, code] of [
      [{ amountLkr: 0 }, 'not_above_zero'],
      [{ amountLkr: 10_000_000.01 }, 'too_large'],
      [{ amountLkr: 1.005 }, 'too_many_decimals'],
      [{ date: addDays(today(), 2) }, 'date_in_future'],
    ]) {
      assert.equal(await grower.refusal('POST', path, { ...entry, ...bad }), code);
    }
    for (const other of [stranger, factory, dealer]) assert.deepEqual(await other.list(path), []);
    assert.equal(await stranger.refusal('DELETE', `${path}/${id}`), 'not_found');
    await grower.delete(`${path}/${id}`);
    assert.equal(await grower.refusal('GET', `${path}/${id}`), 'not_found');
  }
});

test('an expense may name only the grower’s own land', async (t) => {
  const { server, grower } = await payday(t);
  const [own] = await grower.list('/lands');
  const [foreign] = await (await server.as('growerB')).list('/lands');
  const expense = { date: today(), category: 'weed', amountLkr: 5 };
  assert.equal((await grower.create('/expenses', { ...expense, landId: own.id })).landId, own.id);
  assert.equal(
    await grower.refusal('POST', '/expenses', { ...expense, landId: foreign.id }),
    'reference_unknown',
  );
});

test('a month has one price, seen by the factory’s people and by nobody else', async (t) => {
  const { server, grower, collector, dealer, factory, price } = await payday(t);
  const { id, locked } = await factory.create('/prices', { month, pricePerKg: 120, locked: true });
  assert.equal(locked, false);
  for (const reader of [grower, collector, dealer]) {
    assert.equal((await reader.get(`/prices/${id}`)).pricePerKg, 120);
    assert.equal(await reader.refusal('PUT', `/prices/${id}`, { pricePerKg: 1 }), 'forbidden');
  }
  const rival = await server.as('factoryB');
  assert.equal(await rival.refusal('PUT', `/prices/${id}`, { pricePerKg: 1 }), 'not_found');

  const second = await factory.call('POST', '/prices', { month, pricePerKg: 125 });
  assert.deepEqual([second.status, second.body.code], [409, 'price_exists']);
  assert.match(second.body.message, /Rs 120/);
  await factory.delete(`/prices/${id}`);
  assert.equal((await price(month, 125)).pricePerKg, 125);
});

test('prices and payouts need the right to pay', async (t) => {
  const { server, factory, dealer, price } = await payday(t);
  const { id } = await price(month, 120);
  assert.equal(await dealer.refusal('POST', '/payouts', { month }), 'forbidden');
  await server.store.write((tx) => tx.update('users', factory.user.id, { canPay: false }));
  for (const call of [
    ['POST', '/prices', { month: thisMonth(), pricePerKg: 1 }],
    ['PUT', `/prices/${id}`, { pricePerKg: 1 }],
    ['DELETE', `/prices/${id}`],
    ['POST', '/payouts', { month }],
  ]) {
    assert.equal(await factory.refusal(...call), 'forbidden');
  }
});

test('payouts lock the price, even against an edit queued before them', async (t) => {
  const { server, factory, weigh, price, pay } = await payday(t);
  const { id } = await price(month, 120);
  const madeAt = new Date().toISOString();
  await weigh(month, 10);
  await pay(month);

  assert.equal(await factory.refusal('PUT', `/prices/${id}`, { pricePerKg: 1 }), 'price_locked');
  assert.equal(await factory.refusal('PUT', `/prices/${id}`, { locked: false }), 'field_fixed');
  assert.equal(await factory.refusal('DELETE', `/prices/${id}`), 'price_locked');
  const edit = { kind: 'prices', op: 'update', id, key: randomUUID(), madeAt };
  const { unsaved } = await factory.post('/sync', {
    clock: Date.now(),
    changes: packChanges([
      { ...edit, fields: { pricePerKg: 1 } },
      { kind: 'payouts', op: 'create', id: randomUUID(), fields: { month } },
    ]),
  });
  assert.deepEqual(
    unsaved.map(({ code }) => code),
    ['price_locked', 'forbidden'],
  );

  const audit = await server.store.db.selectFrom('audit').selectAll().execute();
  assert.deepEqual(
    audit
      .filter(({ details }) => JSON.parse(details).month === month)
      .map(({ action, actorId }) => [action, actorId])
      .sort(),
    ['payouts.generate', 'prices.create'].map((action) => [action, factory.user.id]),
  );
});

test('a dealer has one budget a month, which the factory cannot see', async (t) => {
  const { dealer, factory } = await payday(t);
  const budget = { month, amountLkr: 90_000 };
  assert.equal((await dealer.create('/budgets', budget)).dealerId, dealer.user.id);
  assert.equal(await dealer.refusal('POST', '/budgets', budget), 'budget_exists');
  assert.equal(await factory.refusal('POST', '/budgets', budget), 'forbidden');
  assert.deepEqual(await factory.list('/budgets'), []);
});
