import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '../domain/calendar.js';
import { ROLES } from '../domain/roles.js';
import startWorld from './support/startWorld.js';
import { LANGUAGE_NAMES, translatorFor } from './support/translations.js';
import loadDeclarations from './tour/loadDeclarations.js';

test('acceptance check 1: after choosing Tamil on a fresh install, all home tiles are in Tamil', async (t) => {
  const { server, open } = await startWorld(t);
  const { declarationsFor } = await loadDeclarations();
  for (const role of ROLES) {
    const { tiles } = declarationsFor((await server.as(role)).user);
    const phone = await open({ as: role, language: 'ta' });
    await phone.tab('Home').waitFor();

    const shown = await phone.page.getByTestId('tile').allInnerTexts();
    assert.equal(shown.length, tiles.length);
    tiles.forEach(({ label }, index) => {
      assert.ok(shown[index].includes(phone.t(label)), `${role}: ${label}`);
      assert.match(shown[index], /[\u0B80-\u0BFF]/);
      assert.doesNotMatch(shown[index], /[a-z]/);
    });
    assert.ok(role !== 'grower' || shown.length > 0);
    await phone.context.close();
  }
});

test('a change of language keeps a half-typed form, rewords its error, and is remembered', async (t) => {
  const { server, open } = await startWorld(t);
  const { page, ...phone } = await open({ as: 'grower' });
  const si = translatorFor('si');
  await phone.tab('LeafBook').click();
  await phone.button('leafBook.add').click();
  await phone.field('leafBook.weight').fill('47,5');
  await phone.field('common.note').fill('மழை நாள்');
  await phone.button('common.save').click();
  await phone.showing(phone.t.problem({ code: 'not_a_number' })).waitFor();

  await phone.button('common.language').click();
  await page.getByRole('button', { name: LANGUAGE_NAMES.si }).click();

  await phone.showing(si('shared.languageChanged')).waitFor();
  await phone.showing(si.problem({ code: 'not_a_number' })).waitFor();
  assert.equal(await page.getByLabel(si('leafBook.weight')).inputValue(), '47,5');
  assert.equal(await page.getByLabel(si('common.note'), { exact: true }).inputValue(), 'மழை நாள்');
  assert.equal(await page.locator('html').getAttribute('lang'), 'si');

  await page.getByLabel(si('leafBook.weight')).fill('47.5');
  const sent = page.waitForResponse(async (response) => {
    const entries = await (await server.as('grower')).list('/leaf-entries');
    return response.url().endsWith('/sync') && entries.some(({ note }) => note === 'மழை நாள்');
  });
  await page.getByRole('button', { name: si('common.save') }).click();
  await sent;
  assert.equal((await server.as('grower')).user.language, 'si');
  await page.reload();
  await page.getByRole('tab', { name: si('home.tabs.Home') }).waitFor();
});

test("a device in another time zone goes by Colombo's day", async (t) => {
  const { open } = await startWorld(t);
  // At any hour, one of these two is on a different day from Colombo.
  for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const { page, ...phone } = await open({ as: 'grower', timezoneId });
    const earliest = today();
    await phone.tab('LeafBook').click();
    await phone.button('leafBook.add').click();
    await page.getByRole('button', { name: /^Date: / }).click();

    const lastOffered = page.locator('[data-testid^=day-]:enabled').last();
    const day = (await lastOffered.getAttribute('data-testid')).replace('day-', '');
    assert.ok([earliest, today()].includes(day), `${timezoneId} offers up to ${day}`);
    await lastOffered.click();
    await page.getByRole('button', { name: `Date: ${phone.t.day(day)}` }).waitFor();
    await phone.field('leafBook.weight').fill('731.5');
    await phone.button('common.save').click();

    const row = page.getByRole('button').filter({ hasText: '731.5' }).first();
    assert.ok((await row.innerText()).includes(phone.t.shortDay(day)));
    await phone.context.close();
  }
});
