import assert from 'node:assert/strict';
import { test } from 'node:test';
import { threadIdOf } from '../../domain/records/messages.js';
import { loadActor } from '../accounts/actor.js';
import mergeGrowers from '../registry/mergeGrowers.js';
import startServer from './support/startServer.js';

const start = async (t) => {
  const server = await startServer();
  t.after(() => server.close());
  const names = ['grower', 'growerB', 'inspector', 'provider', 'dealer'];
  const clients = await Promise.all(names.map(async (name) => [name, await server.as(name)]));
  return { server, ...Object.fromEntries(clients) };
};

const between = (grower, other) => ({
  threadId: threadIdOf({ growerId: grower.user.growerId, otherId: other.user.id }),
  text: 'වෙලාව කීයද?',
});

test('a thread is for its two sides alone, and only the recipient marks a message read', async (t) => {
  const { grower, growerB, inspector, provider, dealer } = await start(t);
  for (const [sender, recipient, other] of [
    [grower, inspector, inspector],
    [inspector, grower, inspector],
    [provider, grower, provider],
  ]) {
    const forged = { senderId: dealer.user.id, at: '2999-01-01T00:00:00Z' };
    const sent = await sender.create('/messages', { ...between(grower, other), ...forged });
    const path = `/messages/${sent.id}`;
    assert.equal(sent.senderId, sender.user.id);
    assert.ok(sent.at <= new Date().toISOString());
    assert.deepEqual(await recipient.get(path), sent);
    for (const outsider of [growerB, dealer]) {
      assert.equal(await outsider.refusal('GET', path), 'not_found');
    }
    assert.equal(await sender.refusal('PUT', path, { text: 'Changed' }), 'forbidden');
    assert.equal(await sender.refusal('POST', `${path}/read`, {}), 'forbidden');
    assert.ok((await recipient.post(`${path}/read`, {})).readAt);
  }
});

test('nobody writes outside their district, or into another’s thread', async (t) => {
  const { grower, growerB, inspector, provider, dealer } = await start(t);
  for (const [sender, message] of [
    [growerB, between(growerB, inspector)],
    [inspector, between(growerB, inspector)],
    [provider, between(growerB, provider)],
    [growerB, between(grower, inspector)],
    [provider, between(grower, inspector)],
    [grower, between(grower, dealer)],
    [grower, { threadId: 'no:body', text: 'Hello' }],
  ]) {
    assert.equal(await sender.refusal('POST', '/messages', message), 'thread_closed');
  }
});

test('a request keeps a thread open after the provider stops serving the district', async (t) => {
  const { server, provider } = await start(t);
  const [client, passerBy] = [await server.register(), await server.register()];
  const services = await provider.list('/services');
  const payload = { serviceId: services[0].id, date: '2099-01-01' };
  await client.create('/requests', { kind: 'service', payload });
  for (const { id } of services) await provider.put(`/services/${id}`, { areas: ['Kandy'] });
  assert.equal(
    (await provider.create('/messages', between(client, provider))).otherRole,
    'provider',
  );
  const refusal = await passerBy.refusal('POST', '/messages', between(passerBy, provider));
  assert.equal(refusal, 'thread_closed');
});

test('a thread stays whole when its grower’s record is merged', async (t) => {
  const { server, grower, inspector, dealer } = await start(t);
  const [center] = await dealer.list('/centers');
  const twin = await dealer.create('/growers', { name: 'S. Perera', centerId: center.id });
  await server.store.write(async (tx) =>
    mergeGrowers(tx, await loadActor(tx, grower.user.id), await tx.get('growers', twin.id)),
  );
  await inspector.create('/messages', between(grower, inspector));
  assert.deepEqual(
    new Set((await inspector.list('/messages')).map(({ threadId }) => threadId)),
    new Set([threadIdOf({ growerId: twin.id, otherId: inspector.user.id })]),
  );
});

test('a sign-in has one push token, and a token one owner', async (t) => {
  const { server, grower, dealer } = await start(t);
  await grower.post('/devices', { token: 'old' });
  await grower.post('/devices', { token: 'shared phone' });
  await dealer.post('/devices', { token: 'shared phone', platform: 'ios' });
  assert.deepEqual(
    await server.store.db.selectFrom('devices').select(['token', 'userId', 'platform']).execute(),
    [{ token: 'shared phone', userId: dealer.user.id, platform: 'ios' }],
  );
  assert.equal(await grower.refusal('POST', '/devices', {}), 'required');
});
