import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { today } from '../../../domain/calendar.js';
import { restoreBackup, takeBackup } from './support/backups.js';
import { growerId } from './support/fillFactory.js';
import { down, inPagesOf, working } from './support/links.js';
import startFactory, { syncWell, weigh, weighing, weighMany } from './support/startFactory.js';

/** Runs `attempt(arm)` with the app killed before and after each write in turn, until it outlives them. */
const atEveryWrite = async (attempt) => {
  let kills = 0;
  for (let count = 1; kills === 2 * (count - 1); count += 1) {
    for (const isWritten of [false, true]) {
      if (await attempt(({ disk }) => disk.killAtWrite(count, { isWritten }))) kills += 1;
    }
  }
  return kills;
};

const restartAfter = async (phone, work) => {
  await work.catch((error) => assert.ok(phone.isDead(), error));
  const wasKilled = phone.isDead();
  await phone.restart();
  return wasKilled;
};

test('killed during a save, the phone has either the weighing or its draft', async (t) => {
  const factory = await startFactory(t);
  const kills = await atEveryWrite(async (arm) => {
    const phone = await factory.phoneOf('collector');
    await phone.engine.keepDraft('gate', { grossKg: '20' });
    arm(phone);
    const saving = phone.changes.create('weighings', weighing(), { draft: 'gate' });
    const wasKilled = await restartAfter(phone, saving);
    assert.equal(phone.status().waiting, phone.engine.readDraft('gate') ? 0 : 1);
    return wasKilled;
  });
  assert.ok(kills >= 2);
});

test('killed at any write of a send and a download, nothing is lost or doubled', async (t) => {
  const factory = await startFactory(t);
  let expected = 0;
  const kills = await atEveryWrite(async (arm) => {
    const phone = await factory.phoneOf('dealer');
    await weighMany(phone, 25);
    await phone.changes.update('growers', growerId(0), { name: `Name ${expected}` });
    for (const grossKg of [5, 6, 7])
      await factory.rest('collector').create('/weighings', weighing({ grossKg }));
    expected += 28;
    phone.link = inPagesOf(2);
    arm(phone);
    const wasKilled = await restartAfter(phone, phone.sync());
    await factory.settle(phone);
    assert.equal((await factory.stored('weighings')).length, expected);
    return wasKilled;
  });
  assert.ok(kills >= 6);
});

test('killed at any write of its recovery from a restore, the phone still resends it all', async (t) => {
  const factory = await startFactory(t);
  const backup = await takeBackup(factory.store);
  const kills = await atEveryWrite(async (arm) => {
    const phone = await factory.phoneOf('collector');
    await weighMany(phone, 3);
    await factory.rest('office').create('/weighings', weighing());
    await syncWell(phone);
    await restoreBackup(factory.store, backup);
    arm(phone);
    const wasKilled = await restartAfter(phone, phone.sync());
    await factory.settle(phone);
    assert.equal((await factory.stored('weighings')).length, 3);
    await restoreBackup(factory.store, backup);
    return wasKilled;
  });
  assert.ok(kills >= 12);
});

test('a first download that is cut short is not shown as final, and resumes', async (t) => {
  const factory = await startFactory(t, { growerCount: 50 });
  const phone = await factory.newPhone('collector');
  const progress = [];
  let pages = 0;
  phone.link = (request, send) => {
    pages += 1;
    progress.push(phone.status().progress);
    return pages === 4 ? down() : inPagesOf(10)(request, send);
  };
  await phone.sync();
  await phone.restart();
  const partial = await phone.view('growers');
  assert.ok(partial.loading && partial.records.length > 0 && partial.records.length < 51);
  assert.equal(phone.status().lastSyncAt, null);
  assert.ok(progress[3].done === 30 && progress[3].total > 50);

  await factory.settle(phone);
  assert.equal((await phone.view('growers')).loading, false);
  assert.equal(pages, 7);
});

test('a full phone refuses a save, and loses nothing that it had', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  await weigh(phone);
  phone.disk.isFull = true;
  await assert.rejects(weigh(phone, { grossKg: 30 }), { code: 'storage_full' });
  assert.equal((await phone.sync()).code, 'storage_full');
  assert.equal((await phone.view('weighings', today())).listed.length, 1);
  phone.disk.isFull = false;
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings')).length, 1);
});

test('two tabs that save and sync at once lose and double nothing', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const tabs = [phone, phone.openTab()];
  await Promise.all(tabs.flatMap((tab) => [weighMany(tab, 30), tab.sync(), tab.sync()]));
  for (const tab of tabs) await factory.settle(tab);
  assert.equal((await factory.stored('weighings')).length, 60);
});

test('a server killed in the middle of a batch keeps none of it, and then takes all of it', async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'tea-kill-'));
  const location = { file: join(folder, 'server.sqlite') };
  const factory = await startFactory(t, { location });
  t.after(() => rm(folder, { recursive: true }));
  const phone = await factory.phoneOf('collector');
  const saved = await weighMany(phone, 300);

  const script = fileURLToPath(new URL('./support/dyingServer.js', import.meta.url));
  const child = spawn(process.execPath, [script, location.file, saved[150].id]);
  t.after(() => child.kill());
  const baseURL = String((await once(child.stdout, 'data'))[0]).trim();
  const exit = once(child, 'exit');
  phone.link = (request, send) => send({ ...request, baseURL });
  assert.equal((await phone.sync()).code, 'no_connection');
  assert.equal((await exit)[1], 'SIGKILL');
  assert.deepEqual([phone.status().waiting, await factory.stored('weighings')], [300, []]);

  phone.link = working;
  await factory.settle(phone);
  assert.equal((await factory.stored('weighings')).length, 300);
  assert.equal((await factory.stored('leafEntries')).length, 300);
});
