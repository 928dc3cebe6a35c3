import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { TIMEOUT_MS } from '../../src/api/createClient.js';
import parseAddress from '../../src/api/parseAddress.js';
import createScheduler from '../../src/sync/createScheduler.js';
import { answering, down, portal, silent, textOf, working } from './support/links.js';
import startFactory, { syncWell, weigh, weighMany } from './support/startFactory.js';

const BAD_LINKS = {
  'no signal': down,
  'a portal’s page': portal,
  'a portal’s JSON': answering(200, '{"status":"login"}'),
  'a portal’s 401': answering(401, '<html>Log in</html>'),
  408: answering(408, ''),
  429: answering(429, '{"code":"too_often"}'),
  500: answering(500, '{"code":"server_failed"}'),
  502: answering(502, '<html>Bad gateway</html>'),
};

for (const [name, link] of Object.entries(BAD_LINKS)) {
  test(`${name} leaves changes queued, and the time of the last sync as it was`, async (t) => {
    const factory = await startFactory(t);
    const phone = await factory.phoneOf('collector');
    const { lastSyncAt } = phone.status();
    await weighMany(phone, 3);
    phone.link = link;
    for (let tries = 0; tries < 4; tries += 1) assert.ok(await phone.sync());
    const status = phone.status();
    assert.deepEqual([status.waiting, status.attention, status.lastSyncAt], [3, 0, lastSyncAt]);
    phone.link = working;
    await factory.settle(phone);
  });
}

test('a SIM with no credit is given up on after 15 s, and shows as offline', async (t) => {
  const phone = await (await startFactory(t)).phoneOf('collector');
  await weigh(phone);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  phone.link = (request) => {
    const answer = silent(request);
    t.mock.timers.tick(14_999);
    assert.equal(request.signal.aborted, false);
    t.mock.timers.tick(1);
    Object.assign(phone, { gaveUp: request.signal.aborted });
    return answer;
  };
  assert.equal((await phone.sync()).code, 'no_connection');
  t.mock.timers.reset();
  assert.deepEqual([phone.gaveUp, phone.status().online, phone.status().waiting], [true, false, 1]);
});

test('with no network event, a timer that backs off finds the signal again', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  await weigh(phone);
  phone.link = down;
  const scheduler = createScheduler(phone.engine);
  const timers = new EventEmitter();
  const { syncIn } = scheduler;
  scheduler.syncIn = (delayMs) => timers.emit('set', delayMs);
  t.after(scheduler.start());

  const delays = [];
  while (delays.length < 7) {
    delays.push((await once(timers, 'set'))[0]);
    if (delays.length === 6) phone.link = working;
    if (delays.length < 7) syncIn(0);
  }
  assert.ok(delays.slice(1, 6).every((delay, index) => delay > delays[index] && delay <= 60_000));
  assert.deepEqual([phone.status().online, phone.status().waiting], [true, 0]);

  await weigh(phone);
  await once(timers, 'set');
  assert.equal((await factory.stored('weighings')).length, 2);
});

test('batches and pages shrink until they fit a slow link', async (t) => {
  const factory = await startFactory(t, { growerCount: 400 });
  const phone = await factory.newPhone('collector');
  await weighMany(phone, 300);
  const BYTES_PER_MS = 0.5;
  phone.link = async (request, send) => {
    const response = await send(request);
    const elapsedMs = (textOf(request).length + response.data.length) / BYTES_PER_MS;
    phone.clockErrorMs += Math.min(elapsedMs, TIMEOUT_MS);
    return elapsedMs > TIMEOUT_MS ? down() : response;
  };
  let failures = 0;
  while (failures < 10 && (await phone.sync())) failures += 1;
  assert.ok(failures > 0 && failures < 10, `${failures} syncs failed`);
  await factory.settle(phone);
});

test('a sync with nothing to do is one request, and leaves every view as it was', async (t) => {
  const phone = await (await startFactory(t)).phoneOf('office');
  const { records } = await phone.view('growers');
  const bodies = [];
  phone.link = async (request, send) => {
    const response = await send(request);
    bodies.push(textOf(request) + response.data);
    return response;
  };
  await syncWell(phone);
  assert.equal(bodies.length, 1);
  assert.ok(bodies[0].length < 450, bodies[0]);
  assert.ok(
    (await phone.view('growers')).records.every((record, index) => record === records[index]),
  );
});

test('every spelling of a server’s address is the same address', () => {
  for (const typed of ['leaf.example.lk', ' HTTPS://Leaf.Example.lk:443/ ']) {
    assert.equal(parseAddress(typed), 'https://leaf.example.lk');
  }
  assert.equal(parseAddress('http://192.168.1.5:3000/tea/'), 'http://192.168.1.5:3000/tea');
  for (const typed of ['', 'ftp://leaf.example.lk', 'leaf example', 'https://me@leaf.example.lk']) {
    assert.throws(() => parseAddress(typed), { code: 'address_invalid', field: 'server' });
  }
});

test('a poll is no longer for a dealer with fifty centres', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const cursorLength = () => phone.engine.replica.disk.meta.cursor.length;
  const before = cursorLength();
  for (let index = 0; index < 50; index += 1) {
    await phone.changes.create('centers', { name: `Centre ${index}` });
  }
  await factory.settle(phone);
  assert.ok(cursorLength() <= before + 1);
});
