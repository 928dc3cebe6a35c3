import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { addDays, today } from '../../domain/calendar.js';
import startServer from './support/startServer.js';

let server;
let grower;
let collector;
let provider;

before(async () => {
  server = await startServer();
  [grower, collector, provider] = await Promise.all(
    ['grower', 'collector', 'provider'].map(server.as),
  );
});
after(() => server.close());

const collection = (payload, fields) => ({
  id: randomUUID(),
  kind: 'collection',
  payload: { date: today(), estimatedKg: 20, ...payload },
  ...fields,
});
const ask = async (...given) =>
  `/requests/${(await grower.post('/requests', collection(...given))).id}`;
const SERVICE = {
  name: 'Weeding',
  priceLkr: 3000,
  unit: 'day',
  days: ['mon'],
  areas: ['Ratnapura'],
};

test('a request starts as sent, and only its target moves it forward', async () => {
  const path = await ask({}, { status: 'done' });
  assert.equal(await grower.refusal('PUT', path, { status: 'accepted' }), 'request_move_refused');
  assert.equal(await provider.refusal('PUT', path, { status: 'accepted' }), 'not_found');
  assert.equal(
    await collector.refusal('PUT', path, { status: 'cancelled' }),
    'request_move_refused',
  );
  assert.equal(
    await collector.refusal('PUT', path, { payload: { date: today(), estimatedKg: 1 } }),
    'field_fixed',
  );

  for (const status of ['accepted', 'accepted', 'in_progress', 'done'])
    await collector.put(path, { status });
  const { timeline } = await grower.get(path);
  assert.deepEqual(
    timeline.map(({ status }) => status),
    ['sent', 'accepted', 'in_progress', 'done'],
  );
  assert.equal(await collector.refusal('PUT', path, { status: 'sent' }), 'request_move_refused');
});

test('a cancel and an acceptance cannot both win, and the loser is told why', async () => {
  const [accepted, cancelled] = [await ask(), await ask()];
  await collector.put(accepted, { status: 'accepted' });
  assert.equal(await grower.refusal('PUT', accepted, { status: 'cancelled' }), 'request_answered');
  await grower.put(cancelled, { status: 'cancelled' });
  assert.equal(
    await collector.refusal('PUT', cancelled, { status: 'accepted' }),
    'request_cancelled',
  );
});

test('a collection request shares its land’s position, or else the phone’s', async () => {
  const boundary = [
    { lat: 6.7, lng: 80.4 },
    { lat: 6.7, lng: 80.401 },
    { lat: 6.701, lng: 80.401 },
    { lat: 6.701, lng: 80.4 },
  ];
  const land = await grower.create('/lands', {
    name: 'Top',
    tenure: 'owned',
    variety: 'TRI 2025',
    district: 'Ratnapura',
    boundary,
  });
  const phone = { lat: 7, lng: 81 };
  const withLand = await collector.get(await ask({ landId: land.id }, phone));
  assert.deepEqual([withLand.lat.toFixed(4), withLand.lng.toFixed(4)], ['6.7005', '80.4005']);
  const { lat, lng } = await collector.get(await ask({}, phone));
  assert.deepEqual({ lat, lng }, phone);

  const stranger = await server.as('growerB');
  assert.equal(
    await stranger.refusal('POST', '/requests', collection({ landId: land.id })),
    'reference_unknown',
  );
  assert.equal(
    await (await server.register()).refusal('POST', '/requests', collection()),
    'no_center',
  );
});

test('a weighing completes that day’s collection request, and no other', async () => {
  const [todays, later] = [await ask(), await ask({ date: addDays(today(), 2) })];
  await collector.create('/weighings', {
    growerId: grower.user.growerId,
    grossKg: 20,
    bagCount: 1,
    tarePerBagKg: 1,
  });
  assert.deepEqual(
    [(await grower.get(todays)).status, (await grower.get(later)).status],
    ['done', 'sent'],
  );
});

test('the collector acknowledges availability, until the grower changes the weight', async () => {
  const date = addDays(today(), 5);
  const { id, acknowledgedBy } = await grower.create('/availability', {
    date,
    kg: 30,
    acknowledgedBy: collector.user.id,
  });
  const path = `/availability/${id}`;
  assert.equal(acknowledgedBy, null);
  assert.equal(
    await grower.refusal('POST', '/availability', { date, kg: 5 }),
    'availability_exists',
  );
  assert.equal(await collector.refusal('PUT', path, { kg: 1 }), 'field_fixed');
  assert.equal(
    (await collector.put(path, { acknowledgedBy: 'anyone' })).acknowledgedBy,
    collector.user.id,
  );
  assert.equal((await grower.put(path, { kg: 40 })).acknowledgedBy, null);
});

test('a service is offered only in its districts', async () => {
  const { id } = await provider.create('/services', { ...SERVICE, areas: ['Galle'] });
  const request = { kind: 'service', payload: { serviceId: id, date: today() } };
  assert.equal(await grower.refusal('POST', '/requests', request), 'reference_unknown');
  assert.equal(
    (await (await server.as('growerB')).create('/requests', request)).targetId,
    provider.user.id,
  );
});

test('a provider with no business details is listed under their present name', async () => {
  const { user } = await server.register({ role: 'provider', name: 'Old Name' });
  await (await server.as('inspector')).post(`/users/${user.id}/approve`, {});
  const newcomer = await server.signIn(user.phone);
  const { id } = await newcomer.create('/services', SERVICE);
  await newcomer.put(`/users/${user.id}`, { name: 'New Name' });
  assert.equal((await grower.get(`/services/${id}`)).providerName, 'New Name');
});

test('a finished service is rated once, and the ratings are averaged', async () => {
  const service = await provider.create('/services', SERVICE);
  for (const stars of [4, 5, 5]) {
    const { id: requestId } = await grower.create('/requests', {
      kind: 'service',
      payload: { serviceId: service.id, date: today() },
    });
    await provider.put(`/requests/${requestId}`, { status: 'accepted' });
    assert.equal(
      await grower.refusal('POST', '/ratings', { requestId, stars }),
      'rating_too_early',
    );
    await provider.put(`/requests/${requestId}`, { status: 'done' });
    await grower.create('/ratings', { requestId, stars });
    assert.equal(
      await grower.refusal('POST', '/ratings', { requestId, stars: 1 }),
      'already_rated',
    );
  }
  const { ratingAverage, ratingCount } = await grower.get(`/services/${service.id}`);
  assert.deepEqual([ratingAverage, ratingCount], [4.7, 3]);
});

test('a route holds only its centre’s growers and collectors', async () => {
  const [factory, stranger] = await Promise.all(['factory', 'growerB'].map(server.as));
  const route = {
    date: addDays(today(), 3),
    centerId: collector.user.centerIds[0],
    stopIds: [grower.user.growerId],
  };
  assert.equal(
    await factory.refusal('POST', '/routes', { ...route, stopIds: [stranger.user.growerId] }),
    'grower_not_yours',
  );
  assert.equal(
    await factory.refusal('POST', '/routes', { ...route, collectorId: factory.user.id }),
    'not_center_staff',
  );
  const { id } = await factory.create('/routes', { ...route, collectorId: collector.user.id });
  assert.equal((await collector.put(`/routes/${id}`, { status: 'running' })).status, 'running');
});
