import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../domain/calendar.js';
import { CENTERS, growerId } from './support/fillFactory.js';
import { inPagesOf, losingReplies, working } from './support/links.js';
import startFactory, { syncWell, weigh, weighing } from './support/startFactory.js';

const setStatus = ({ store, sessions }, account, status) =>
  store.write((tx) => tx.update('users', sessions[account].user.id, { status }));

test('after a week offline the token is renewed, though the first renewal’s reply is lost', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  await weigh(phone);
  const { accessToken } = phone.session;
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 7 * DAY_MS });
  phone.link = (request, send) =>
    (request.url === '/auth/refresh' ? losingReplies : working)(request, send);
  assert.equal((await phone.sync()).code, 'no_connection');
  assert.equal(phone.session.accessToken, accessToken);

  phone.link = working;
  await factory.settle(phone);
  assert.notEqual(phone.session.accessToken, accessToken);
  assert.equal((await factory.stored('weighings'))[0].review, null);
});

test('a session that the server has ended signs out, and keeps the queue', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  await weigh(phone);
  await factory.anonymous.post('/auth/logout', { refreshToken: phone.session.refreshToken });
  assert.equal((await phone.sync()).code, 'signed_out');
  assert.deepEqual([phone.session, phone.status().waiting], [null, 1]);
});

test('someone else who signs in neither sees nor sends the changes that wait', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  await weigh(phone);
  const lateSync = phone.openTab().sync;
  phone.session = factory.sessions.dealer;
  assert.equal((await lateSync()).code, 'signed_out');
  await factory.settle(await phone.restart());
  assert.deepEqual((await phone.view('weighings')).listed, []);

  phone.session = factory.sessions.collector;
  await factory.settle(await phone.restart());
  assert.deepEqual(
    (await factory.stored('weighings')).map((one) => one.weigherName),
    ['collector'],
  );
});

test('leaf weighed for a grower who moved meanwhile stays with the centre that took it', async (t) => {
  const factory = await startFactory(t);
  const [phone, relief] = [await factory.phoneOf('collector'), await factory.phoneOf('relief')];
  const { id } = await weigh(phone, { centerId: undefined });
  await factory.rest('office').put(`/growers/${growerId(0)}`, { centerId: CENTERS.other });
  await factory.settle(phone);
  await factory.settle(relief);
  assert.equal((await phone.find('weighings', id)).centerId, CENTERS.home);
  assert.equal(await phone.find('growers', growerId(0)), undefined);
  assert.ok(await relief.find('growers', growerId(0)));
});

test('a collector reassigned while offline delivers their leaf, and forgets the centre', async (t) => {
  const factory = await startFactory(t);
  await factory.rest('dealer').create('/weighings', weighing());
  const phone = await factory.phoneOf('collector');
  await weigh(phone);
  await factory.rest('office').put(`/centers/${CENTERS.home}`, { collectorIds: [] });
  phone.link = inPagesOf(2);
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings')).length, 2);
  assert.deepEqual((await phone.view('growers')).listed, []);
  assert.deepEqual((await phone.view('weighings')).listed, []);
});

test('a suspended account’s weighings go to review, and its other changes stay queued', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  await phone.changes.update('growers', growerId(0), { name: 'Renamed' });
  await weigh(phone);
  await setStatus(factory, 'dealer', 'suspended');
  assert.equal((await phone.sync()).code, 'account_suspended');
  assert.equal((await factory.stored('weighings'))[0]?.review, 'suspended');
  assert.deepEqual([phone.status().waiting, phone.engine.replica.account.status], [1, 'suspended']);

  await setStatus(factory, 'dealer', 'active');
  await factory.settle(phone);
});

test('a pending account learns of its approval by syncing', async (t) => {
  const factory = await startFactory(t);
  await setStatus(factory, 'collector', 'pending');
  const phone = await factory.newPhone('collector');
  assert.equal((await phone.sync()).code, 'account_pending');
  assert.equal(phone.engine.replica.account.status, 'pending');
  await setStatus(factory, 'collector', 'active');
  await factory.settle(phone);
  assert.equal(phone.engine.replica.account.status, 'active');
});

for (const days of [-365, -1, 1, 365]) {
  test(`with a clock ${days} days off, the user is told and the office confirms the date`, async (t) => {
    const factory = await startFactory(t);
    const phone = await factory.phoneOf('collector');
    phone.clockErrorMs = days * DAY_MS;
    const before = new Date().toISOString();
    const { id } = await weigh(phone);
    await factory.settle(phone);
    const { clockWrong, lastSyncAt } = phone.status();
    assert.ok(clockWrong && lastSyncAt >= before && lastSyncAt <= new Date().toISOString());

    const office = await factory.phoneOf('office');
    assert.equal((await office.view('weighings', null)).records[0].review, 'clock');
    await office.changes.act('weighings', id, 'accept', { at: before });
    await factory.settle(office);
    phone.clockErrorMs = 0;
    await factory.settle(phone);
    assert.equal(phone.status().clockWrong, false);
    assert.equal((await phone.find('weighings', id)).at, before);
  });
}

test('a clock put right before the sync still has its weighings confirmed', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  phone.clockErrorMs = -DAY_MS;
  await weigh(phone, { grossKg: 10 });
  phone.clockErrorMs = 0;
  await weigh(phone, { grossKg: 11 });
  await syncWell(phone);
  const reviewOf = async (grossKg) => (await factory.stored('weighings', { grossKg }))[0].review;
  assert.deepEqual([await reviewOf(10), await reviewOf(11)], ['clock', null]);
});

test('news is announced once, and neither the first download nor one’s own saves are news', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.newPhone('collector');
  const news = [];
  phone.engine.on('arrivals', (arrivals) => news.push(...arrivals));
  await syncWell(phone);
  await weigh(phone);
  await factory.rest('office').put(`/growers/${growerId(0)}`, { name: 'Renamed' });
  await syncWell(phone);
  await syncWell(phone);
  assert.deepEqual(
    news.map(({ before, record }) => [before.name, record.name]),
    [['Grower 0', 'Renamed']],
  );
});
