import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../domain/calendar.js';
import LANGUAGES from '../domain/languages.js';
import Problem from '../domain/Problem.js';
import atScale from './support/atScale.js';
import gateWorld from './weighing/gateWorld.js';

// A name that Chromium sends to the test's own server, and treats as an insecure origin.
const PLAIN_HOST = 'factory.test';
const PLAIN_HTTP = ['--no-proxy-server', `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`];

const startGate = async (t, options) => {
  const { anoma, bala, arrived, ...world } = await gateWorld(t, options);
  const newWeights = async () => (await arrived()).map(({ grossKg }) => grossKg).sort();
  return { ...world, growers: [anoma, bala], newWeights };
};

/** Types a weighing in each tab. They go step by step, since a tab shows any draft that is begun. */
const typeWeighings = async (...weighings) => {
  const scales = weighings.map(([tab]) => atScale(tab));
  for (const scale of scales) await scale.open();
  for (const [index, [, grower]] of weighings.entries()) {
    await scales[index].scan(grower.code);
    await scales[index].named(grower.name);
  }
  for (const [index, [, , grossKg]] of weighings.entries()) await scales[index].keys(`${grossKg}`);
  return scales;
};

/** Runs in the page, and writes until Chromium refuses even a few bytes. */
const useUpStorage = async () => {
  const opening = indexedDB.open('ballast');
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore('ballast', { autoIncrement: true });
  await new Promise((resolve) => {
    opening.onsuccess = resolve;
  });
  const fits = (length) =>
    new Promise((resolve) => {
      const transaction = opening.result.transaction('ballast', 'readwrite');
      transaction.objectStore('ballast').add(crypto.getRandomValues(new Uint8Array(length)));
      transaction.oncomplete = () => resolve(true);
      transaction.onabort = () => resolve(false);
    });
  for (let length = 65_536; length >= 1;) if (!(await fits(length))) length /= 16;
};

const cloud = (phone, state, number) => phone.button(`sync.state.${state}`, { number });

for (const host of ['127.0.0.1', PLAIN_HOST]) {
  test(`two tabs on ${host} share one queue, and lose and double nothing`, async (t) => {
    const { server, open, growers, newWeights } = await startGate(t, { browserArgs: PLAIN_HTTP });
    const first = await open({ as: 'collector', baseURL: server.url.replace('127.0.0.1', host) });
    assert.equal(await first.page.evaluate(() => window.isSecureContext), host !== PLAIN_HOST);
    await cloud(first, 'done').waitFor();
    const second = await first.openTab();
    const watcher = await first.openTab();
    await first.context.route('**/sync', (route) => route.abort());

    const scales = await typeWeighings([first, growers[0], 21], [second, growers[1], 22]);
    await Promise.all(scales.map((scale) => scale.saveAnyway()));
    await cloud(watcher, 'waiting', 2).waitFor();

    await first.context.unroute('**/sync');
    await Promise.all([first, second].map(({ page }) => page.goto('/')));
    await Promise.all([first, second, watcher].map((tab) => cloud(tab, 'done').waitFor()));
    assert.deepEqual(await newWeights(), [21, 22]);

    await first.button('home.profile').click();
    await first.button('accounts.signOut').click();
    await first.page
      .getByRole('dialog')
      .getByRole('button', { name: first.t('sync.signOut.confirm') })
      .click();
    await second.page.getByTestId('screen-SignIn').waitFor();

    // On plain HTTP Chromium says that it ignores this header, which is no fault of the app's.
    const faults = first.errors.filter((text) => !text.includes('Cross-Origin-Opener-Policy'));
    first.errors.splice(0, Infinity, ...faults);
  });
}

test('with storage full a save fails visibly, and the form keeps its values', async (t) => {
  const { server, open, growers, newWeights } = await startGate(t);
  const phone = await open({ language: null });
  const { page } = phone;
  // Chromium remembers how much room an origin had, so the limit is set on one not yet visited.
  const origin = server.url.replace('127.0.0.1', 'localhost');
  const devtools = await phone.context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await setQuota(20_000_000);
  await page.goto(origin);
  await page.getByRole('button', { name: 'English' }).click();
  await phone.signIn('collector');
  const [scale] = await typeWeighings([phone, growers[0], 23]);

  await setQuota(1);
  await page.evaluate(useUpStorage);
  await scale.saveButton.click();
  const refusal = phone.showing(phone.t.problem({ code: 'storage_full' }));
  const anyway = phone.button('weighing.doubt.save');
  await refusal.or(anyway).waitFor();
  if (await anyway.isVisible()) await anyway.click();
  await refusal.waitFor();
  assert.equal(await page.getByTestId('grossKg').inputValue(), '23');
  assert.equal(await scale.receipt.count(), 0);

  await setQuota(undefined);
  await scale.saveAnyway();
  await phone.text('weighing.receipt.sent').waitFor();
  assert.deepEqual(await newWeights(), [23]);
});

for (const language of LANGUAGES) {
  test(`in ${language}, the cloud leads to a refused weighing, to send again or discard`, async (t) => {
    const { server, open, growers, newWeights } = await startGate(t);
    const phone = await open({ as: 'collector', language });
    const { page } = phone;
    await cloud(phone, 'done').waitFor();
    await phone.goOffline();
    for (const [index, grossKg] of [24, 25].entries()) {
      const [scale] = await typeWeighings([phone, growers[index], grossKg]);
      await scale.saveAnyway();
      await page.goto('/');
    }
    await cloud(phone, 'waiting', 2).click();
    await phone.text('sync.waitingCount', { number: 2 }).waitFor();
    await phone.showing(phone.t.problem({ code: 'no_connection' })).waitFor();
    await phone.screenshot('sync-waiting');

    server.faults.beforeCreate = () => {
      throw new Problem('grower_not_yours', { field: 'growerId' });
    };
    await phone.goOnline();
    await phone.text('sync.explanation.attention').waitFor();
    await phone.screenshot('sync-sheet');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: phone.t('sync.review') })
      .click();
    await phone.showing(phone.t.problem({ code: 'grower_not_yours' })).waitFor();
    await phone.screenshot('sync-attention');

    server.faults.beforeCreate = undefined;
    await phone.button('sync.attention.correct').first().click();
    await page.getByTestId('screen-CorrectWeighing').waitFor();
    await phone.button('common.back').click();
    await phone.button('sync.attention.discard').last().click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: phone.t('sync.attention.discard') })
      .click();
    await phone.showing(growers[1].name).waitFor({ state: 'detached' });
    await phone.button('sync.attention.retry').click();
    await phone.text('sync.attention.empty').waitFor();

    await page.clock.setSystemTime(Date.now() + DAY_MS);
    await page.goto('/');
    await cloud(phone, 'done').waitFor();
    await phone.text('sync.clock.title').waitFor();
    await phone.screenshot('sync-clock');
    assert.deepEqual(await newWeights(), [24]);
  });
}
