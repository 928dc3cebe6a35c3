import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../domain/calendar.js';
import Edits from '../../src/sync/storage/Edits.js';
import { growerId } from './support/fillFactory.js';
import startFactory, {
  inBooks,
  replace,
  syncWell,
  weigh,
  weighing,
} from './support/startFactory.js';

// Collectors void their own weighings on the day, and only the phone's clock says when that was.

const voidAlone = (phone, { id }) => phone.changes.act('weighings', id, 'void', { reason: 'No' });

/** A weighing of three days ago, and its collector's phone with the clock turned back to that day. */
const turnedBack = async (factory, { lastSyncedThen } = {}) => {
  const at = new Date(Date.now() - 3 * DAY_MS).toISOString();
  const old = await factory.rest('collector').create('/weighings', weighing({ at }));
  const phone = await factory.phoneOf('collector');
  const { replica } = phone.engine;
  replica.hold('weighings', ['']);
  if (lastSyncedThen) await replica.transact(() => replica.commit(new Edits(), { lastSyncAt: at }));
  phone.clockErrorMs = -3 * DAY_MS;
  return { old, phone };
};

const refusalsOn = (phone) => phone.attention().map(({ problem }) => problem.code);

for (const [when, clockErrorMs] of [
  ['is still wrong', -3 * DAY_MS],
  ['is put right before syncing', 0],
]) {
  test(`a clock turned back voids no old weighing, if it ${when}`, async (t) => {
    const factory = await startFactory(t);
    const { old, phone } = await turnedBack(factory);
    await voidAlone(phone, old);
    phone.clockErrorMs = clockErrorMs;
    await syncWell(phone);
    await phone.changes.retry(phone.attention()[0]?.key);
    await syncWell(phone);
    assert.deepEqual(await inBooks(factory), [[growerId(0), 19, null]]);
    assert.deepEqual(refusalsOn(phone), ['void_clock_wrong']);
  });
}

test('nor does it on a phone that has weighed since, with no signal', async (t) => {
  const factory = await startFactory(t);
  const { old, phone } = await turnedBack(factory, { lastSyncedThen: true });
  phone.clockErrorMs = 0;
  await weigh(phone, { growerId: growerId(1) });
  phone.clockErrorMs = -3 * DAY_MS;
  await voidAlone(phone, old);
  phone.clockErrorMs = 0;
  await syncWell(phone);
  assert.deepEqual(refusalsOn(phone), ['void_clock_wrong']);
});

test('nor by replacing the weighing, and then voiding the replacement', async (t) => {
  const factory = await startFactory(t);
  const { old, phone } = await turnedBack(factory);
  const { replacedById } = await replace(phone, old);
  await voidAlone(phone, { id: replacedById });
  await syncWell(phone);
  assert.deepEqual(await inBooks(factory), [[growerId(0), 24, 'clock']]);
});

test('a void made on the day stands, however late it arrives', async (t) => {
  const factory = await startFactory(t);
  const { old, phone } = await turnedBack(factory, { lastSyncedThen: true });
  await voidAlone(phone, old);
  phone.clockErrorMs = 0;
  await factory.settle(phone);
  assert.deepEqual(await inBooks(factory), []);
});

test('a wrong clock stops neither a void of what it dated, nor the office’s void', async (t) => {
  const factory = await startFactory(t);
  const { old, phone } = await turnedBack(factory);
  await voidAlone(phone, await weigh(phone));
  await factory.settle(phone);
  const dealer = await factory.phoneOf('dealer');
  dealer.engine.replica.hold('weighings', ['']);
  dealer.clockErrorMs = -3 * DAY_MS;
  await voidAlone(dealer, old);
  await factory.settle(dealer);
  assert.deepEqual(await inBooks(factory), []);
});

test('a replacement made in time only by a wrong clock waits for the office', async (t) => {
  const factory = await startFactory(t);
  const { old, phone } = await turnedBack(factory);
  await replace(phone, old);
  await factory.settle(phone);
  assert.deepEqual(await inBooks(factory), [[growerId(0), 24, 'clock']]);
});
