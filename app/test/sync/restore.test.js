import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, today } from '../../../domain/calendar.js';
import { JOURNAL_DAYS } from '../../src/sync/journal.js';
import { restoreBackup, takeBackup } from './support/backups.js';
import { CENTERS, growerId } from './support/fillFactory.js';
import { inPagesOf } from './support/links.js';
import startFactory, { syncWell, weigh, weighing, weighMany } from './support/startFactory.js';

test('after a restore a phone resends what was lost, and drops what nobody can resend', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('dealer');
  phone.engine.replica.hold('weighings', [today()]);
  const kept = await weigh(phone);
  await syncWell(phone);
  const backup = await takeBackup(factory.store);

  await weighMany(phone, 5);
  await phone.changes.act('weighings', kept.id, 'void', { reason: 'Misread' });
  await phone.changes.update('growers', growerId(0), { name: 'Renamed' });
  await factory.rest('office').create('/weighings', weighing({ grossKg: 99 }));
  await syncWell(phone);
  await phone.changes.update('growers', growerId(0), { name: 'Renamed again' });
  await restoreBackup(factory.store, backup);

  const shownMeanwhile = [];
  phone.link = async (request, send) => {
    const { records, loading } = await phone.view('weighings');
    shownMeanwhile.push(!loading && records.length);
    return inPagesOf(3)(request, send);
  };
  await factory.settle(phone);
  assert.deepEqual([...new Set(shownMeanwhile)], [7]);
  assert.equal((await factory.stored('weighings')).length, 6);
  assert.equal((await phone.find('weighings', kept.id)).voided, true);
  assert.equal((await phone.find('growers', growerId(0))).name, 'Renamed again');
  assert.ok((await factory.stored('factories'))[0].restoredAt);
});

test('a resent weighing waits, without alarm, for the phone that registered its grower', async (t) => {
  const factory = await startFactory(t);
  const backup = await takeBackup(factory.store);
  const dealer = await factory.phoneOf('dealer');
  const grower = await dealer.changes.create('growers', { name: 'New', centerId: CENTERS.home });
  await syncWell(dealer);
  const collector = await factory.phoneOf('collector');
  const { id } = await weigh(collector, { growerId: grower.id });
  await syncWell(collector);
  await restoreBackup(factory.store, backup);

  await syncWell(collector);
  assert.equal(collector.status().attention, 0);
  assert.deepEqual(
    (await collector.view('weighings')).records.map(({ netKg }) => netKg),
    [19],
  );
  await syncWell(dealer);
  await factory.settle(collector);
  assert.equal((await factory.stored('weighings', { id })).length, 1);
});

test('a weighing made under a wrong clock is still doubted when it is resent', async (t) => {
  const factory = await startFactory(t);
  const backup = await takeBackup(factory.store);
  const phone = await factory.phoneOf('collector');
  phone.clockErrorMs = -DAY_MS;
  await weigh(phone);
  await syncWell(phone);
  phone.clockErrorMs = 0;
  await restoreBackup(factory.store, backup);
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings'))[0].review, 'clock');
});

test('the journal outlasts clocks that leap, and ends after its days of use', async (t) => {
  const factory = await startFactory(t);
  const backup = await takeBackup(factory.store);
  const phone = await factory.phoneOf('collector');
  let serverDaysAhead = 0;
  phone.link = async (request, send) => {
    const response = await send(request);
    const reply = JSON.parse(response.data);
    return { ...response, data: { ...reply, now: reply.now + serverDaysAhead * DAY_MS } };
  };
  const survivorsAfter = async (leaps) => {
    for (const days of leaps) {
      serverDaysAhead += days;
      phone.clockErrorMs += days * DAY_MS;
      await syncWell(phone);
    }
    await restoreBackup(factory.store, backup);
    await factory.settle(phone);
    return (await factory.stored('weighings')).length;
  };
  await weigh(phone);
  assert.equal(await survivorsAfter([0, 365, -730, 365]), 1);
  assert.equal(await survivorsAfter(Array(JOURNAL_DAYS + 1).fill(1)), 0);
});
