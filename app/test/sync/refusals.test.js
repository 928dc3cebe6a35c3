import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '../../../domain/calendar.js';
import { CENTERS, growerId } from './support/fillFactory.js';
import { answering, losingReplies, textOf, working } from './support/links.js';
import startFactory, { replace, syncWell, weigh, weighMany } from './support/startFactory.js';

const TAKEN = '100';

const register = (phone, leafBookNo) =>
  phone.changes.create('growers', { name: 'Newcomer', centerId: CENTERS.home, leafBookNo });

const stateOf = async (phone, kind, id) => (await phone.find(kind, id)).sync?.state;

test('one refused change in the middle of 300 stays on the phone, out of totals', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const saved = await weighMany(phone, 300, (index) => index === 150 && { stage: 'factory_gate' });
  await syncWell(phone);
  await phone.restart();

  assert.equal((await factory.stored('weighings')).length, 299);
  const { records, listed } = await phone.view('weighings');
  assert.deepEqual([records.length, listed.length], [299, 300]);
  const { sync } = await phone.find('weighings', saved[150].id);
  assert.deepEqual([sync.state, sync.problem.code], ['refused', 'forbidden']);

  await phone.changes.update('weighings', saved[150].id, { stage: 'farm_gate' });
  await factory.settle(phone);
  const [corrected] = await factory.stored('weighings', { id: saved[150].id });
  assert.equal(corrected.at, saved[150].at);
});

test('a change that always fails is set aside with its dependants, and the rest go on', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  factory.faults.beforeCreate = (kind) => assert.notEqual(kind, 'growers');
  await weighMany(phone, 150);
  const grower = await register(phone, '900');
  const dependant = await weigh(phone, { growerId: grower.id });
  await weighMany(phone, 148);
  for (let tries = 0; tries < 3; tries += 1) await syncWell(phone);

  assert.equal((await factory.stored('weighings')).length, 298);
  assert.deepEqual(
    phone.attention().map(({ id }) => id),
    [grower.id],
  );
  assert.equal(await stateOf(phone, 'weighings', dependant.id), 'held');

  factory.faults.beforeCreate = undefined;
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings')).length, 299);
});

test('a change that breaks its whole request is found by halving', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const saved = await weighMany(phone, 300);
  phone.link = (request, send) =>
    textOf(request).includes(saved[150].id) ? answering(413, '')() : send(request);
  for (let tries = 0; tries < 3; tries += 1) await syncWell(phone);
  assert.equal((await factory.stored('weighings')).length, 299);
  assert.deepEqual(
    phone.attention().map(({ id }) => id),
    [saved[150].id],
  );
});

test('a grower whose book number is taken holds their weighings until it is corrected', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const grower = await register(phone, TAKEN);
  const held = await weigh(phone, { growerId: grower.id });
  await weigh(phone);
  await syncWell(phone);

  assert.equal((await factory.stored('weighings')).length, 1);
  assert.equal(await stateOf(phone, 'weighings', held.id), 'held');
  assert.equal((await phone.view('weighings')).records.length, 2);
  const { problem } = (await phone.find('growers', grower.id)).sync;
  assert.deepEqual([problem.code, problem.field], ['book_number_taken', 'leafBookNo']);

  await phone.changes.update('growers', grower.id, { leafBookNo: '900' });
  await factory.settle(phone);
  assert.equal((await phone.find('weighings', held.id)).leafBookNo, '900');
});

test('a correction made before the refusal came needs no attention', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const grower = await register(phone, TAKEN);
  await weigh(phone, { growerId: grower.id });
  await phone.changes.update('growers', grower.id, { leafBookNo: '900' });
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings', { growerId: grower.id })).length, 1);
});

test('discarding a refused grower keeps their weighings, to give to another', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const grower = await register(phone, TAKEN);
  const { id } = await weigh(phone, { growerId: grower.id });
  await syncWell(phone);
  await phone.changes.remove('growers', grower.id);
  await syncWell(phone);
  assert.deepEqual(
    phone.attention().map(({ problem }) => problem.code),
    ['reference_unknown'],
  );

  // It is retried by itself, so for a while the phone cannot know that it is still refused.
  phone.link = losingReplies;
  await phone.sync({ retryAll: true });
  phone.link = working;
  await phone.changes.update('weighings', id, { growerId: growerId(1) });
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings', { growerId: growerId(1) })).length, 1);
});

test('a refused edit is listed but not counted, and holds up no weighing', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const id = growerId(1);
  await phone.changes.update('growers', id, { name: 'Renamed', leafBookNo: TAKEN });
  await weigh(phone, { growerId: id });
  await syncWell(phone);

  assert.equal((await factory.stored('weighings')).length, 1);
  const { records, listed } = await phone.view('growers');
  const nameIn = (growers) => growers.find((grower) => grower.id === id).name;
  assert.deepEqual([nameIn(records), nameIn(listed)], ['Grower 1', 'Renamed']);

  await phone.changes.update('growers', id, { leafBookNo: '900' });
  await factory.settle(phone);
  assert.equal((await phone.find('growers', id)).name, 'Renamed');
});

test('a refused edit can be sent again once its cause is gone', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  await phone.changes.update('growers', growerId(1), { leafBookNo: TAKEN });
  await syncWell(phone);
  await factory.rest('office').put(`/growers/${growerId(0)}`, { leafBookNo: '900' });
  await phone.changes.retry(phone.attention()[0].key);
  await factory.settle(phone);
  assert.equal((await phone.find('growers', growerId(1))).leafBookNo, TAKEN);
});

test('replacements count for nothing when someone else voided the weighing first', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  phone.engine.replica.hold('weighings', [today()]);
  const { id } = await weigh(phone);
  await syncWell(phone);
  const { replacedById } = await replace(phone, { id });
  await replace(phone, { id: replacedById });
  await factory.rest('office').post(`/weighings/${id}/void`, { reason: 'Not delivered' });
  await syncWell(phone);

  const { records } = await phone.view('weighings');
  assert.deepEqual(
    records.map(({ voidReason }) => voidReason),
    ['Not delivered'],
  );
  await phone.changes.discard(phone.attention()[0].key);
  await factory.settle(phone);
});

test('discarding a refused weighing takes its replacements, and nothing else', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const { replacedById } = await replace(phone, await weigh(phone, { stage: 'factory_gate' }));
  await weigh(phone, { grossKg: 31 });
  await replace(phone, { id: replacedById });
  await syncWell(phone);
  const weights = async () => (await phone.view('weighings')).records.map(({ netKg }) => netKg);
  assert.deepEqual(await weights(), [30]);

  await phone.changes.discard(phone.attention()[0].key);
  await factory.settle(phone);
  assert.deepEqual(await weights(), [30]);
});

test('bad input is refused at its field before anything is queued', async (t) => {
  const phone = await (await startFactory(t)).phoneOf('collector');
  await assert.rejects(weigh(phone, { grossKg: 1 }), {
    code: 'net_not_positive',
    field: 'grossKg',
  });
  assert.equal(phone.status().waiting, 0);
});

test('a change waits for its photo, and a weighing never does', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const unsent = new Set(['A photo’s address', growerId(0)]);
  phone.uploads = { pending: async () => unsent };
  await phone.restart();
  await phone.changes.update('growers', growerId(1), { name: 'A photo’s address' });
  await weigh(phone);
  await syncWell(phone);
  assert.equal(phone.status().waiting, 1);
  assert.equal((await factory.stored('weighings')).length, 1);
  unsent.clear();
  await factory.settle(phone);
});
