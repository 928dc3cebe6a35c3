import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { linkBags, relinkBags } from '../bags/steps.js';
import startServer from './support/startServer.js';

let server;
let collector;
let factory;
let grower;

before(async () => {
  server = await startServer();
  [collector, factory, grower] = await Promise.all(
    ['collector', 'factory', 'grower'].map(server.as),
  );
});
after(() => server.close());

const at = (hour) => `2025-03-10T${String(hour).padStart(2, '0')}:00:00+05:30`;
const MEASURE = { grossKg: 21, bagCount: 1, tarePerBagKg: 1 };

const weigh = (fields, by = collector) =>
  by.create('/weighings', { ...MEASURE, growerId: grower.user.growerId, ...fields });

const check = (fields) =>
  factory.create('/weighings', {
    ...MEASURE,
    stage: 'factory_gate',
    check: true,
    collectorId: collector.user.id,
    ...fields,
  });

const voidIt = (id, fields) => factory.post(`/weighings/${id}/void`, { reason: 'Slip', ...fields });

const stateOf = async (bagId, reader = factory) => {
  const { status, weighingId } = await reader.get(`/bags/${bagId}`);
  return [status, weighingId];
};

test('a bag is filled, received, emptied and filled again, and its leaf is counted once', async () => {
  const { id } = await collector.create('/bags', { nfcUid: '04A1B2C3' });
  const bagIds = [id];
  const entriesBefore = (await grower.list('/leaf-entries')).length;
  assert.deepEqual(await stateOf(id), ['empty', null]);

  const first = await weigh({ bagIds, at: at(9) });
  assert.deepEqual(await stateOf(id), ['filled', first.id]);
  await check({ bagIds, at: at(12) });
  assert.deepEqual(await stateOf(id, collector), ['received', first.id]);
  await factory.create('/bag-emptyings', { bagIds, at: at(13) });
  assert.deepEqual(await stateOf(id), ['empty', null]);
  const second = await weigh({ bagIds, at: at(15) });
  assert.deepEqual(await stateOf(id), ['filled', second.id]);

  assert.equal((await grower.list('/leaf-entries')).length, entriesBefore + 2);
});

test('a direct delivery receives its bags at once', async () => {
  const { id } = await collector.create('/bags', {});
  const delivery = await weigh({ bagIds: [id] }, factory);
  assert.deepEqual(await stateOf(id), ['received', delivery.id]);
});

test('a replacement takes over the bags that it names, and frees the others', async () => {
  const wrong = await collector.create('/bags', {});
  const right = await collector.create('/bags', {});
  const { id } = await weigh({ bagIds: [wrong.id] });
  const replacement = { ...MEASURE, id: randomUUID(), bagIds: [right.id] };
  await voidIt(id, { replacement });
  assert.deepEqual(await stateOf(wrong.id), ['empty', null]);
  assert.deepEqual(await stateOf(right.id), ['filled', replacement.id]);
});

test('a weighing is never refused for its bags, and moves only its own factory’s', async () => {
  const stranger = await server.as('collectorB');
  const theirs = await stranger.create('/bags', {});
  const full = await collector.create('/bags', {});
  const gone = await collector.create('/bags', {});
  await collector.delete(`/bags/${gone.id}`);
  await weigh({ bagIds: [full.id], at: at(8) });

  const bagIds = [theirs.id, full.id, full.id, gone.id, 'never-heard-of'];
  const weighing = await weigh({ bagIds, at: at(9) });

  assert.deepEqual(await stateOf(full.id), ['filled', weighing.id]);
  assert.deepEqual(await stateOf(theirs.id, stranger), ['empty', null]);
  assert.equal(await collector.refusal('GET', `/bags/${theirs.id}`), 'not_found');
});

test('growers have no bags, and nobody sets a bag’s state by hand', async () => {
  const { id } = await collector.create('/bags', {});
  assert.deepEqual(await grower.list('/bags'), []);
  assert.equal(await grower.refusal('POST', '/bags', { id: randomUUID() }), 'forbidden');
  assert.equal(await collector.refusal('PUT', `/bags/${id}`, { status: 'filled' }), 'field_fixed');
});

test('an emptying dated in the future does not outrank later weighings', async () => {
  const { id } = await collector.create('/bags', {});
  const emptying = await factory.create('/bag-emptyings', {
    bagIds: [id],
    at: '2098-01-01T00:00:00Z',
  });
  assert.ok(emptying.at <= new Date().toISOString());
});

test('a weighing with no bags costs no query', async () => {
  const weighing = await weigh({});
  await server.store.write(async (tx) => {
    const { db } = tx;
    let uses = 0;
    Object.defineProperty(tx, 'db', {
      get: () => {
        uses += 1;
        return db;
      },
    });
    await linkBags(tx, weighing);
    await relinkBags(tx, weighing);
    assert.deepEqual([uses, tx.writeCount], [0, 0]);
  });
});

// Two trips of one bag, an hour between steps.
const TRIPS = ['fill', 'check', 'empty', 'fill', 'check', 'check', 'empty'];

const expectedOf = (standing) => {
  const last = standing.at(-1);
  if (!last || last.type === 'empty') return ['empty', null];
  if (last.type === 'fill') return ['filled', last.id];
  const start = standing.findLast(({ type }) => type !== 'check');
  return ['received', start?.type === 'fill' ? start.id : null];
};

test('a bag ends the same in whatever order its records and their voids arrive', async () => {
  const fates = fc.tuple(...TRIPS.map(() => fc.constantFrom('stands', 'voided', 'never')));
  // Each step is drawn twice: its first turn sends it, and its second sends its void.
  const turns = ['bag', ...TRIPS.keys(), ...TRIPS.keys()];
  const orders = fc.shuffledSubarray(turns, { minLength: turns.length });

  const property = fc.asyncProperty(fates, orders, async (fate, order) => {
    const bagId = randomUUID();
    const steps = TRIPS.map((type, index) => ({
      type,
      id: randomUUID(),
      at: at(8 + index),
      fate: type === 'empty' && fate[index] === 'voided' ? 'never' : fate[index],
    }));
    const send = {
      fill: weigh,
      check,
      empty: (fields) => factory.create('/bag-emptyings', fields),
    };
    for (const [position, turn] of order.entries()) {
      const step = steps[turn];
      if (turn === 'bag') await collector.create('/bags', { id: bagId });
      else if (order.indexOf(turn) < position) {
        if (step.fate === 'voided') await voidIt(step.id);
      } else if (step.fate !== 'never') {
        await send[step.type]({ id: step.id, at: step.at, bagIds: [bagId] });
      }
    }
    const standing = steps.filter((step) => step.fate === 'stands');
    assert.deepEqual(await stateOf(bagId), expectedOf(standing));
  });
  await fc.assert(property, { seed: 4, numRuns: 80 });
});
