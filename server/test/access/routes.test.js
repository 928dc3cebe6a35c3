import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import examples, { routeOf, send, sendQueued } from '../support/examples.js';
import startWorld from '../support/startWorld.js';
import { LISTS, WHO_MAY, WHO_MAY_QUEUE } from './whoMay.js';

const world = await startWorld();
after(world.close);
const { callers, store } = world;

// What an active account is told when something is not theirs, rather than badly written.
const NOT_YOURS = [
  'forbidden',
  'not_found',
  'reference_unknown',
  'grower_not_yours',
  'thread_closed',
  'request_move_refused',
  'run_file_invalid',
  'not_restored',
];

const refusalsFor = (name, route) => {
  if (['anonymous', 'signedOut'].includes(name)) return ['signed_out'];
  const { status } = callers[name].user;
  if (status === 'active' || route === 'POST /auth/apply') return NOT_YOURS;
  // A suspended weigher's queued void is looked at, and stays queued unless it is of their own leaf.
  return [`account_${status}`, ...(route === 'POST /weighings/:id/void' ? ['held'] : [])];
};

// These remember that a call was made, and hold nothing of what it asked for.
const BOOKKEEPING = ['outcomes', 'channelSets', 'emptiedQueues'];
const otherTables = (await store.db.introspection.getTables()).filter(
  ({ name }) => !store.resources[name] && name !== 'feed' && !BOOKKEEPING.includes(name),
);

/** Every write to a record moves `installation.seq`, so this covers the whole database. */
const snapshot = () =>
  Promise.all(
    otherTables.map(({ name, columns }) =>
      store.db
        .selectFrom(name)
        .select(columns.map((column) => column.name).filter((column) => column !== 'bytes'))
        .execute(),
    ),
  );

const tryEveryone = async (route, allowed, example, deliver) => {
  const call = await example.make(world, callers[example.by]);
  const before = await snapshot();
  const refused = Object.keys(callers).filter((name) => !allowed.includes(name));
  await Promise.all(
    refused.map(async (name) => {
      const code = await deliver(callers[name], call);
      assert.ok(refusalsFor(name, route).includes(code), `${name} got ${code ?? 'through'}`);
    }),
  );
  assert.deepEqual(await snapshot(), before, 'A refused call changed something');

  for (const name of allowed) {
    const code = await deliver(callers[name], await example.make(world, callers[name]));
    assert.equal(code, undefined, `${name} got ${code}`);
  }
};

const operations = new Map(
  Object.values(store.resources).flatMap(({ name: kind, path, actions = {} }) =>
    ['create', 'update', 'delete', ...Object.keys(actions)].map((op) => [
      routeOf(path, op),
      { kind, op },
    ]),
  ),
);

/** For a list, and for what is open to nobody. A write aims at a real record. */
const plainCall = (route) => ({
  make: async () => {
    const { kind, op } = operations.get(route) ?? {};
    const isAimed = kind && op !== 'create';
    const id = isAimed ? (await store.read().findOne(kind, {})).id : randomUUID();
    return { id, body: kind && { id } };
  },
});

test('every route and every kind of record has a stated rule', () => {
  assert.deepEqual(world.routes.toSorted(), Object.keys(WHO_MAY).sort());
  assert.deepEqual(
    Object.values(store.resources)
      .map(({ path }) => path)
      .sort(),
    Object.keys(LISTS).sort(),
  );
});

for (const [route, allowed] of Object.entries(WHO_MAY)) {
  const example = examples[route] ?? plainCall(route);

  test(route, () =>
    tryEveryone(route, allowed, example, async (caller, call) => {
      const { status, body } = await send(caller, route, call);
      return status < 300 ? undefined : (body.code ?? status);
    }),
  );

  if (operations.has(route)) {
    test(`${route}, from a queue`, () => {
      const mayQueue = WHO_MAY_QUEUE[route] ?? allowed;
      const queueable = mayQueue.length > 0 ? example : plainCall(route);
      return tryEveryone(
        route,
        mayQueue,
        queueable,
        async (caller, call) => (await sendQueued(caller, operations.get(route), call)).code,
      );
    });
  }
}
