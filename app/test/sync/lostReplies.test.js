import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '../../../domain/calendar.js';
import { growerId } from './support/fillFactory.js';
import { losingReplies, working } from './support/links.js';
import startFactory, { syncWell, weigh, weighing } from './support/startFactory.js';

const ENTRY = { date: today(), kg: 12, grade: 'A' };

const syncWithoutReply = async (phone) => {
  Object.assign(phone, { link: losingReplies });
  assert.equal((await phone.sync()).code, 'no_connection');
  Object.assign(phone, { link: working });
};

test('a weighing whose reply is lost is saved once, with one leaf entry', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const { id } = await weigh(phone);
  factory.faults.loseReplies = true;
  await phone.sync();
  await phone.sync();
  assert.equal((await phone.find('weighings', id)).sync.state, 'waiting');

  factory.faults.loseReplies = false;
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings')).length, 1);
  assert.equal((await factory.stored('leafEntries', { weighingId: id })).length, 1);
  assert.equal((await phone.find('weighings', id)).centerName, 'Home');
});

test('a record edited after its reply was lost keeps the edit', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('grower');
  const { id } = await phone.changes.create('leafEntries', ENTRY);
  await syncWithoutReply(phone);
  await phone.changes.update('leafEntries', id, { kg: 15 });
  await syncWithoutReply(phone);
  await factory.settle(phone);
  assert.deepEqual(
    (await factory.stored('leafEntries')).map(({ kg }) => kg),
    [15],
  );
});

test('a record deleted after its reply was lost does not come back', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('grower');
  const { id } = await phone.changes.create('leafEntries', ENTRY);
  await syncWithoutReply(phone);
  await phone.changes.remove('leafEntries', id);
  await syncWithoutReply(phone);
  await factory.settle(phone);
  assert.deepEqual(await factory.stored('leafEntries'), []);
});

test('a retried edit does not undo what someone else changed meanwhile', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  await phone.changes.update('growers', growerId(0), { name: 'First' });
  await syncWithoutReply(phone);
  await factory.rest('office').put(`/growers/${growerId(0)}`, { name: 'Second' });
  await factory.settle(phone);
  assert.equal((await phone.find('growers', growerId(0))).name, 'Second');
});

test('two people who edit different fields offline both win', async (t) => {
  const factory = await startFactory(t);
  const [dealer, office] = [await factory.phoneOf('dealer'), await factory.phoneOf('office')];
  const before = await dealer.find('growers', growerId(0));
  await dealer.changes.update('growers', before.id, { ...before, name: 'Renamed' });
  await office.changes.update('growers', before.id, { ...before, leafBookNo: '77' });
  await syncWell(dealer);
  await factory.settle(office);
  const { name, leafBookNo } = await office.find('growers', before.id);
  assert.deepEqual({ name, leafBookNo }, { name: 'Renamed', leafBookNo: '77' });
});

test('a void and its replacement show at once, and are made once', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const { id } = await weigh(phone);
  await syncWell(phone);
  const release = phone.engine.replica.hold('weighings', [today()]);
  const replacement = weighing({ id: phone.changes.newId(), grossKg: 25 });
  await phone.changes.act('weighings', id, 'void', { reason: 'Misread', replacement });
  release();
  await phone.restart();

  const summary = async (period) =>
    (await phone.view('weighings', period)).records
      .map(({ netKg, voided, sync }) => `${netKg} ${voided} ${sync?.state}`)
      .sort();
  assert.deepEqual(await summary(null), ['19 true waiting', '24 false waiting']);
  assert.deepEqual(await summary(today()), ['19 true waiting', '24 false waiting']);
  await syncWithoutReply(phone);
  await factory.settle(phone);
  assert.deepEqual(await summary(today()), ['19 true undefined', '24 false undefined']);
  assert.deepEqual(await summary(null), []);
});

test('saving one form twice makes one record', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const id = phone.changes.newId();
  await Promise.all([weigh(phone, { id }), weigh(phone, { id })]);
  await assert.rejects(weigh(phone, { id, grossKg: 30 }), { code: 'id_conflict' });
  assert.equal(phone.status().waiting, 1);
});
