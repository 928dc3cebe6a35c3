import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import kinds from '../../../domain/records/index.js';
import { sameValue } from '../../../domain/sameValue.js';
import examples, { send, sendQueued } from '../support/examples.js';
import { add } from '../support/recordExamples.js';
import startWorld from '../support/startWorld.js';

const world = await startWorld();
after(world.close);
const { callers, store } = world;
const { grower, growerB, collector, collectorB, dealer, factory, factoryB } = callers;
const [{ centerId: centerB }] = await growerB.list('/growers');

// Real ids where they exist, so that a forgery is not stopped by a foreign key alone.
const FOREIGN = {
  growerId: growerB.user.growerId,
  factoryId: factoryB.user.factoryId,
  centerId: centerB,
  district: 'Jaffna',
};

/** A value of the field's type that no rule would come to by itself. */
const forged = (name, { values, storage, item }, honest) => {
  if (FOREIGN[name]) return FOREIGN[name];
  if (values) return values.findLast((value) => value !== honest);
  if (storage === 'boolean') return !honest;
  if (storage === 'json') return item ? [centerB] : { [centerB]: '2020-01-01T00:00:00.000Z' };
  if (storage !== 'text') return 3;
  if (name.endsWith('At')) return '2020-01-01T00:00:00.000Z';
  return /(Id|By|Into)$/.test(name) ? collectorB.user.id : 'forged';
};

const DELIVERIES = {
  'over REST': async (route, call) =>
    (await send(callers[examples[route].by], route, call)).body.code,
  'from a queue': async (route, call) =>
    (await sendQueued(callers[examples[route].by], examples[route], call)).code,
};

/** Every column that an operation does not take: derived, internal, and for an edit the fixed too. */
const closedTo = (kind, op) => {
  const taken = kinds[kind].actions?.[op]?.fields ?? kinds[kind].fields;
  return Object.entries(store.resources[kind].columns).filter(
    ([name]) => !taken[name] || taken[name].derived || (op === 'update' && taken[name].fixed),
  );
};

const changes = Object.entries(examples).filter(([, { kind, op }]) => kind && op !== 'delete');

for (const [route, { kind, op, by, make }] of changes) {
  for (const [way, deliver] of Object.entries(DELIVERIES)) {
    test(`${route} ${way} sets no field that is not the caller’s`, async () => {
      const attempt = async (extras) => {
        const call = await make(world, callers[by]);
        const code = await deliver(route, { ...call, body: { ...call.body, ...extras } });
        return { code, stored: await store.read().getStored(kind, call.id ?? call.body.id) };
      };
      const honest = await attempt({});
      assert.equal(honest.code, undefined);
      const forgeries = closedTo(kind, op).map(([name, type]) => [
        name,
        forged(name, type, honest.stored[name]),
      ]);

      // An edit refuses them, so each needs a try of its own. Other changes leave them out.
      for (const tried of op === 'update' ? forgeries.map((one) => [one]) : [forgeries]) {
        const { code, stored } = await attempt(Object.fromEntries(tried));
        if (op !== 'update') assert.equal(code, undefined);
        assert.deepEqual(
          tried.filter(([name, value]) => sameValue(stored[name], value)),
          [],
        );
      }
    });
  }
}

const GRABBED = {
  status: 'active',
  isAdmin: true,
  canPay: true,
  centerIds: [centerB],
  districts: ['Jaffna'],
  growerId: FOREIGN.growerId,
  id: factory.user.id,
};

test('registering and applying again give no standing', async () => {
  const { body } = await examples['POST /auth/register'].make();
  const registered = await callers.anonymous.post('/auth/register', {
    ...body,
    role: 'factory',
    ...GRABBED,
  });
  const application = await examples['POST /auth/apply'].make(world);
  const applied = await callers.pendingFactory.post('/auth/apply', {
    ...application.body,
    ...GRABBED,
  });
  for (const user of [registered.user, applied]) {
    assert.deepEqual(
      Object.keys(GRABBED).filter((name) => sameValue(user[name], GRABBED[name])),
      [],
    );
  }
});

test('a grower who registers joins no factory, centre or book by naming it', async () => {
  const { body } = await examples['POST /auth/register'].make();
  const { user } = await callers.anonymous.post('/auth/register', {
    ...body,
    ...FOREIGN,
    role: 'grower',
    leafBookNo: '0101',
  });
  const own = await store.read().get('growers', user.growerId);
  assert.deepEqual(
    [user.factoryId, own.userId, own.factoryId, own.centerId, own.leafBookNo],
    [null, user.id, null, null, null],
  );
});

/** Fields that a client may send, but not with these values. */
const NOT_THEIRS = [
  ['/lands', grower, { verification: 'verified' }],
  ['/lands', grower, { verification: 'rejected' }],
  ['/requests', grower, { status: 'accepted' }],
  ['/requests', grower, { status: 'done' }],
  ['/availability', grower, { acknowledgedBy: collector.user.id }],
  ['/weighings', collector, { collectorId: dealer.user.id }],
  ['/weighings', collector, { centerId: world.farCenterId }],
  ['/weighings', collector, { stage: 'factory_gate' }],
  ['/weighings', collector, { check: true }],
  ['/centers', dealer, { dealerId: callers.farDealer.user.id }],
  ['/centers', dealer, { collectorIds: [collectorB.user.id] }],
  ['/growers', dealer, { centerId: world.farCenterId }],
  ['/growers', factory, { centerId: centerB }],
  ['/bags', collector, { centerId: world.farCenterId }],
  ['/routes', collector, { collectorId: collectorB.user.id }],
  ['/routes', collector, { stopIds: [FOREIGN.growerId] }],
];

for (const [path, author, fields] of NOT_THEIRS) {
  const [[name, value]] = Object.entries(fields);
  test(`${author.user.role} cannot give ${path} a ${name} that is not theirs to give`, async () => {
    for (const route of [`POST ${path}`, `PUT ${path}/:id`].filter((one) => examples[one])) {
      const example = examples[route];
      for (const deliver of [
        (call) => send(author, route, call),
        (call) => sendQueued(author, example, call),
      ]) {
        const call = await example.make(world, author);
        await deliver({ ...call, body: { ...call.body, ...fields } });
        const stored = await store.read().get(example.kind, call.id ?? call.body.id);
        assert.notDeepEqual(stored?.[name], value, route);
      }
    }
  });
}

test('a replacement corrects the measure of a weighing, and nothing else', async () => {
  const original = await add(world, '/weighings');
  const replacement = {
    ...original,
    ...FOREIGN,
    id: 'replacement-1',
    netKg: 999,
    at: '2020-01-01T00:00:00Z',
  };
  await collector.post(`/weighings/${original.id}/void`, { reason: 'Misread', replacement });
  assert.deepEqual(await collector.get('/weighings/replacement-1'), {
    ...original,
    id: 'replacement-1',
    replacesId: original.id,
  });
});

test('an id cannot be a name that every object has, which would pass for any grower’s old centre', async () => {
  for (const id of ['constructor', '__proto__', 'toString', 'hasOwnProperty']) {
    const body = { id, name: 'Trap' };
    assert.equal(await dealer.refusal('POST', '/centers', body), 'id_invalid');
    assert.equal(
      (await sendQueued(dealer, examples['POST /centers'], { body })).code,
      'bad_request',
    );
  }
});
