import assert from 'node:assert/strict';
import { test } from 'node:test';
import startWorld from './support/startWorld.js';

test('the web app starts with no signal, still signed in', async (t) => {
  const { open } = await startWorld(t);
  const phone = await open({ as: 'collector', language: 'si' });
  await phone.tab('Home').waitFor();

  await phone.goOffline();
  await phone.page.goto('/?screen=Home');

  await phone.tab('Home').waitFor();
  const fonts = await phone.page.evaluate(() => document.fonts.load('bold 16px NotoSans', 'තේ'));
  assert.ok(fonts.length > 0);
});

test('the browser keeps the app, and none of the answers from the API', async (t) => {
  const { open } = await startWorld(t);
  const phone = await open({ as: 'grower' });
  await phone.goOffline();

  const kept = await phone.page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map((request) => new URL(request.url).pathname);
  });

  assert.ok(kept.includes('/index.html'));
  assert.deepEqual(
    kept.filter((path) => !/\.(html|js|css|ttf|png|svg|webmanifest)$/.test(path)),
    [],
  );
});

test('the chosen tab is on top in a browser that cannot skip covered screens', async (t) => {
  const { open } = await startWorld(t);
  const { page } = await open({ as: 'collector' });
  await page.getByTestId('screen-DaySheet').waitFor({ state: 'attached' });

  const onTop = await page.evaluate(() => {
    for (const covered of document.querySelectorAll('[inert]')) {
      covered.inert = false;
      covered.style.contentVisibility = 'visible';
    }
    return document.elementFromPoint(180, 300).closest('[data-testid^=screen-]').dataset.testid;
  });

  assert.equal(onTop, 'screen-Home');
});
