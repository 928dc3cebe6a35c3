import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../domain/calendar.js';
import { restoreBackup, takeBackup } from './support/backups.js';
import { CENTERS, growerId } from './support/fillFactory.js';
import startFactory, {
  inBooks,
  replace,
  syncWell,
  weigh,
  weighing,
} from './support/startFactory.js';

// Leaf that was really taken reaches the right book, whatever changed while the phone was away.

const suspend = (factory, account) =>
  factory.rest('office').post(`/users/${factory.sessions[account].user.id}/suspend`, {});

test('a new bag that the server refuses does not hold up the leaf in it', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const bag = await phone.changes.create('bags', { label: '7', centerId: CENTERS.home });
  await weigh(phone, { bagIds: [bag.id] });
  await factory.rest('office').put(`/centers/${CENTERS.home}`, { collectorIds: [] });
  await syncWell(phone);
  assert.deepEqual(await inBooks(factory), [[growerId(0), 19, null]]);
});

test('a suspended collector’s leaf reaches the office though its new bag does not', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const bag = await phone.changes.create('bags', { label: '7' });
  await weigh(phone, { bagIds: [bag.id] });
  await suspend(factory, 'collector');
  await phone.sync();
  assert.deepEqual(await inBooks(factory), [[growerId(0), 19, 'suspended']]);
});

test('the office gets a suspended collector’s weighings as they corrected them', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  await replace(phone, await weigh(phone, { grossKg: 250 }));
  const twice = await weigh(phone, { grossKg: 25 });
  await phone.changes.act('weighings', twice.id, 'void', { reason: 'Entered twice' });
  await suspend(factory, 'collector');
  await phone.sync();
  assert.deepEqual(await inBooks(factory), [[growerId(0), 24, 'suspended']]);
  assert.equal(phone.status().waiting, 0);
});

test('a suspended collector cannot void what the office is not about to judge', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const sent = await weigh(phone);
  phone.engine.replica.hold('weighings', ['']);
  await syncWell(phone);
  await replace(phone, sent);
  await suspend(factory, 'collector');
  await phone.sync();
  assert.deepEqual(await inBooks(factory), [[growerId(0), 19, null]]);
  assert.deepEqual([phone.status().waiting, phone.status().attention], [1, 0]);
});

const MOVES = {
  'that grower has moved': (office) =>
    office.put(`/growers/${growerId(1)}`, { centerId: CENTERS.other }),
  'the weigher was reassigned': (office) =>
    office.put(`/centers/${CENTERS.home}`, { collectorIds: [], dealerId: null }),
};

for (const [move, makeMove] of Object.entries(MOVES)) {
  for (const account of ['collector', 'dealer']) {
    test(`a ${account}’s replacement for another grower comes in though ${move}`, async (t) => {
      const factory = await startFactory(t);
      const phone = await factory.phoneOf(account);
      await replace(phone, await weigh(phone), { growerId: growerId(1) });
      await makeMove(factory.rest('office'));
      await factory.settle(phone);
      assert.deepEqual(await inBooks(factory), [[growerId(1), 24, null]]);
    });
  }
}

test('a replacement cannot name a grower whom the weigher never served', async (t) => {
  const factory = await startFactory(t);
  const stranger = await factory
    .rest('office')
    .create('/growers', { name: 'Stranger', centerId: CENTERS.other });
  const collector = factory.rest('collector');
  const { id } = await collector.create('/weighings', weighing());
  const replacement = weighing({ id: 'the-replacement' });
  await assert.rejects(
    collector.post(`/weighings/${id}/void`, { reason: 'Who', replacement, growerId: stranger.id }),
    /grower_not_yours/,
  );
});

test('after a restore, leaf waits for the phone that moved its grower', async (t) => {
  const factory = await startFactory(t);
  const backup = await takeBackup(factory.store);
  const office = await factory.phoneOf('office');
  await office.changes.update('growers', growerId(0), { centerId: CENTERS.other });
  await syncWell(office);
  const relief = await factory.phoneOf('relief');
  await weigh(relief, { centerId: CENTERS.other });
  await syncWell(relief);
  await restoreBackup(factory.store, backup);

  await syncWell(relief);
  await syncWell(office);
  await factory.settle(relief);
  assert.deepEqual(await inBooks(factory), [[growerId(0), 19, null]]);
});

test('after a restore, importing the list again brings back its growers’ leaf', async (t) => {
  const factory = await startFactory(t);
  const backup = await takeBackup(factory.store);
  const office = await factory.phoneOf('office');
  const importList = () => {
    const form = new FormData();
    form.append('file', new Blob(['Name,Book No\nSelvi,500\n']), 'growers.csv');
    return office.api.upload(`/growers/import?centerId=${CENTERS.home}`, form);
  };
  await importList();
  const [{ id }] = await factory.stored('growers', { leafBookNo: '500' });
  const phone = await factory.phoneOf('collector');
  await weigh(phone, { growerId: id });
  await syncWell(phone);
  await restoreBackup(factory.store, backup);

  await syncWell(phone);
  await importList();
  await factory.settle(phone);
  assert.deepEqual(await inBooks(factory), [[id, 19, null]]);
});

test('a grower’s query follows its weighing to the day that the office gives it', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  phone.clockErrorMs = 365 * DAY_MS;
  const { id } = await weigh(phone, { growerId: factory.sessions.grower.user.growerId });
  await syncWell(phone);
  const grower = factory.rest('grower');
  const query = await grower.create('/weighing-queries', { weighingId: id, question: 'When?' });
  const at = new Date().toISOString();
  await factory.rest('office').post(`/weighings/${id}/accept`, { at });
  assert.equal((await grower.get(`/weighing-queries/${query.id}`)).weighedAt, at);
});

test('a weighing, its bag and its replacement follow a grower who claims another book', async (t) => {
  const factory = await startFactory(t);
  const [office, owner] = [factory.rest('office'), factory.rest('grower')];
  const book = await office.create('/growers', { name: 'Same', centerId: CENTERS.other });
  const phone = await factory.phoneOf('collector');
  const bag = await phone.changes.create('bags', { label: '7' });
  const formerId = factory.sessions.grower.user.growerId;
  const kept = await weigh(phone, { growerId: formerId, bagIds: [bag.id] });
  await replace(phone, await weigh(phone), { growerId: formerId });
  const { code } = await office.post(`/growers/${book.id}/claim-code`, {});
  await owner.post('/claims', { code });

  await factory.settle(phone);
  assert.deepEqual((await inBooks(factory)).sort(), [
    [book.id, 19, null],
    [book.id, 24, null],
  ]);
  assert.equal((await phone.find('bags', bag.id)).weighingId, kept.id);
});

test('leaf moved off a refused duplicate grower is counted once when that grower is discarded', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  const duplicate = { name: 'Grower 0', centerId: CENTERS.home, leafBookNo: '100' };
  const { id } = await phone.changes.create('growers', duplicate);
  await phone.changes.act('growers', id, 'issue-tag', { nfcTagUid: '04A23B1C' });
  const first = await weigh(phone, { growerId: id });
  await syncWell(phone);
  await replace(phone, first, { growerId: growerId(0) });
  await phone.changes.remove('growers', id);
  await syncWell(phone);

  await phone.changes.update('weighings', first.id, { growerId: growerId(0) });
  await factory.settle(phone);
  assert.deepEqual(await inBooks(factory), [[growerId(0), 24, null]]);
});
