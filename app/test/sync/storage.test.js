import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, startOfDay, today } from '../../../domain/calendar.js';
import Folder from '../../src/sync/storage/Folder.js';
import { shapeOf } from '../../src/sync/storage/layout.js';
import watchRecords from '../../src/sync/watchRecords.js';
import startFactory, { syncWell, weigh, weighing, weighMany } from './support/startFactory.js';

/** Copies one real weighing onto each of `days`, straight into the server's store. */
const addHistory = async (factory, days) => {
  const model = await factory.rest('collector').create('/weighings', weighing());
  await factory.store.write((tx) =>
    days.forEach((day, index) =>
      tx.insert('weighings', { ...model, id: `history-${index}`, at: startOfDay(day) }),
    ),
  );
};

const costOf = async (disk, counter, work) => {
  const before = disk[counter];
  await work();
  return disk[counter] - before;
};

test('a folder reads back what was put in it, in values of bounded size', () => {
  const edit = fc.tuple(fc.nat(40), fc.option(fc.constantFrom(1, 10, 60_000)));
  const property = fc.property(fc.array(fc.array(edit, { maxLength: 30 })), (commits) => {
    const folder = new Folder('queue', shapeOf('queue'), []);
    const [expected, stored] = [new Map(), new Map()];
    for (const commit of commits) {
      const rowOf = (key, length) => length && { key, text: `${key}`.padEnd(length, 'ත') };
      const edits = new Map(commit.map(([key, length]) => [key, rowOf(key, length)]));
      const { values, apply } = folder.stage(edits);
      apply();
      edits.forEach((row, key) => (row ? expected.set(key, row) : expected.delete(key)));
      Object.entries(values).forEach(([key, text]) => stored.set(Number(key.split('#')[1]), text));
    }
    assert.ok([...stored.values()].every((text) => Buffer.byteLength(text) < 700_000));
    assert.deepEqual(folder.rows, expected);
    assert.deepEqual(new Folder('queue', shapeOf('queue'), [...stored]).rows, expected);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a day of 3,500 weighings and three years of days fit the store, and are not read at start-up', async (t) => {
  const factory = await startFactory(t);
  const phone = await factory.phoneOf('collector');
  const emptyStart = await costOf(phone.disk, 'bytesRead', phone.restart);
  const years = Array.from({ length: 1100 }, (_, index) => addDays(today(), -index - 2));
  const busyDay = addDays(today(), -1);
  await addHistory(factory, [...years, ...Array(3500).fill(busyDay)]);
  await factory.settle(phone);

  assert.ok((await costOf(phone.disk, 'bytesRead', phone.restart)) < emptyStart * 1.1);
  assert.equal((await phone.view('weighings', busyDay)).records.length, 3500);
  await syncWell(phone);
  assert.ok(![...phone.engine.replica.disk.loaded.keys()].some((name) => name.endsWith(busyDay)));
});

test('a save writes no more behind a long queue than behind a short one', async (t) => {
  const phone = await (await startFactory(t)).phoneOf('collector');
  const costOf40 = () => costOf(phone.disk, 'bytesWritten', () => weighMany(phone, 40));
  const early = await costOf40();
  await weighMany(phone, 1000);
  assert.ok((await costOf40()) < early * 1.1);
});

test('a store written by a newer app is left untouched', async (t) => {
  const phone = await (await startFactory(t)).phoneOf('collector');
  const [values] = phone.disk.stores.values();
  values.set('meta', JSON.stringify({ ...JSON.parse(values.get('meta')), layout: 2 }));
  const before = new Map(values);
  await assert.rejects(weigh(phone), { code: 'app_outdated' });
  assert.equal((await phone.sync()).code, 'app_outdated');
  assert.deepEqual(values, before);
});

/** Starts the app on a screen that holds a day, and gives each state that the screen is shown. */
const statesAtStart = async (phone, day) => {
  const { replica } = phone.openTab().engine;
  const [growers, history] = [
    ['growers', []],
    ['weighings', [day]],
  ].map((watched) => watchRecords(replica, ...watched));
  const states = new Set();
  replica.subscribe(() => {
    const { isReading, loading, records } = history();
    states.add(
      `growers ${growers().records.length > 0}, reading ${isReading}, loading ${loading}, ${records.length}`,
    );
  });
  replica.hold('weighings', [day]);
  await replica.transact();
  return [...states];
};

test('the growers show before the history is read, and history that cannot be read is not waited for', async (t) => {
  const factory = await startFactory(t);
  const day = addDays(today(), -400);
  await addHistory(factory, [day, day]);
  const phone = await factory.phoneOf('collector');
  await syncWell(phone);
  assert.deepEqual(await statesAtStart(phone, day), [
    'growers true, reading true, loading true, 0',
    'growers true, reading false, loading false, 2',
  ]);

  phone.disk.stores.get(phone.session.user.id).set(`records/weighings/${day}#0`, '[{');
  assert.deepEqual(await statesAtStart(phone, day), [
    'growers true, reading true, loading true, 0',
    'growers true, reading false, loading true, 0',
  ]);
  assert.ok(await weigh(phone));
});
