import assert from 'node:assert/strict';
import { test } from 'node:test';
import Problem from '../domain/Problem.js';
import startWorld from './support/startWorld.js';
import faultsOn from './tour/faultsOn.js';

const inFront = (page, screen) => page.getByTestId(`screen-${screen}`).filter({ visible: true });

test('the shared parts', async (t) => {
  const { server, open } = await startWorld(t);

  await t.test('leaving a typed form asks first, by the arrow or the back button', async () => {
    const { page, ...phone } = await open({ as: 'grower' });
    await phone.tab('LeafBook').click();
    await page.getByTestId('screen-Home').waitFor({ state: 'hidden' });
    await phone.button('leafBook.add').click();
    await phone.field('leafBook.weight').fill('12');

    await phone.button('common.back').click();
    await phone.button('shared.form.stay').click();
    assert.equal(await phone.field('leafBook.weight').inputValue(), '12');

    await page.evaluate(() => window.history.back());
    await phone.button('shared.form.leave').click();
    await page.getByTestId('screen-LeafEntry').waitFor({ state: 'detached' });
    await page.waitForURL(/screen=LeafBook/);
    await page.goBack();
    await inFront(page, 'Home').waitFor();
  });

  await t.test('a record is added, reopened after a reload, edited and deleted', async () => {
    const { page, ...phone } = await open({ as: 'grower' });
    const row = (kg) => page.getByRole('button').filter({ hasText: kg });
    await phone.tab('LeafBook').click();
    await phone.button('leafBook.add').click();
    await phone.field('leafBook.weight').fill('1,234.5');
    await phone.button('common.save').click();

    await row('1,234.5').click();
    await page.waitForURL(/screen=LeafEntry&id=/);
    await page.reload();
    assert.equal(await phone.field('leafBook.weight').inputValue(), '1234.5');
    await phone.field('leafBook.weight').fill('987.6');
    await phone.button('common.save').click();

    await phone.tab('LeafBook').click();
    await row('987.6').click();
    await phone.button('common.delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await phone.text('common.deleted').waitFor();
    await page.getByTestId('screen-LeafEntry').waitFor({ state: 'detached' });
    assert.equal(await row('987.6').count(), 0);
  });

  await t.test(
    'a refused record shows why at its field, and is corrected in its form',
    async () => {
      const tooLarge = new Problem('too_large', { field: 'kg', max: 500 });
      server.faults.beforeCreate = (kind, { kg }) => {
        if (kg === 876.5) throw tooLarge;
      };
      const { page, ...phone } = await open({ as: 'grower' });
      const row = (text) => page.getByRole('button').filter({ hasText: text });
      await phone.tab('LeafBook').click();
      await phone.button('leafBook.add').click();
      await phone.field('leafBook.weight').fill('876.5');
      await phone.button('common.save').click();

      await row(phone.t.problem(tooLarge)).click();
      await phone.text('shared.form.refused').waitFor();
      await phone.field('leafBook.weight').and(page.locator('[aria-invalid=true]')).waitFor();
      await phone.field('leafBook.weight').fill('376.5');
      await phone.button('common.save').click();

      await row('376.5')
        .filter({ hasNotText: phone.t('shared.sync.waiting') })
        .waitFor();
      const entries = await (await server.as('grower')).list('/leaf-entries');
      assert.equal(entries.filter(({ kg }) => kg === 376.5).length, 1);
    },
  );

  await t.test('an address opens only what the account may open', async () => {
    const { page, ...phone } = await open({});
    for (const address of ['/?screen=LeafBook', '/?screen=constructor&id.json={']) {
      await page.goto(address);
      await inFront(page, 'SignIn').waitFor();
    }
    await phone.signIn('collector');
    await page.goto('/?screen=LeafEntry');
    await inFront(page, 'Home').waitFor();
  });

  await t.test('the guide is offered until it is opened or dismissed', async () => {
    const grower = await open({ as: 'grower' });
    await grower.button('guide.invitation').click();
    await grower.text('guide.titles.show').waitFor();
    await grower.button('common.done').click();
    await grower.tab('Home').waitFor();
    assert.equal(await grower.button('guide.invitation').count(), 0);

    const collector = await open({ as: 'collector' });
    await collector.button('guide.dismiss').click();
    await collector.button('guide.invitation').waitFor({ state: 'detached' });
  });

  await t.test(
    'the calendar, the language sheet and a question pass the tour’s checks',
    async () => {
      const { page, ...phone } = await open({ as: 'grower', language: 'ta' });
      await page.goto('/?screen=LeafEntry');
      await phone.field('leafBook.weight').fill('1');
      await page.addStyleTag({ content: 'html { font-size: 150% }' });
      const date = page.getByRole('button', { name: `${phone.t('common.date')}: ` });
      for (const opener of [date, phone.button('common.language'), phone.button('common.back')]) {
        await opener.click();
        await page.getByRole('dialog').waitFor();
        assert.deepEqual(await faultsOn(page, { language: 'ta' }), []);
        await phone.button('common.close').click();
      }
    },
  );

  await t.test("the tour's checks find each kind of fault", async () => {
    const page = await (await open({ language: null })).context.newPage();
    await page.setContent(`<html lang="ta"><title>சோதனை</title>
      <p style="width: 40px; overflow: hidden; white-space: nowrap">கொழுந்துப்புத்தகம்</p>
      <p style="height: 0; margin: 0">ஒன்று</p><p style="margin: 0">இரண்டு</p>
      <p>Sunil Perera சேமி</p><p>Save</p><p>NaN</p><p style="color: #ccc">மங்கல்</p>
      <button style="width: 60px; height: 30px">சரி</button>`);
    const faults = await faultsOn(page, { language: 'ta', typed: ['Sunil Perera'] });
    assert.deepEqual(
      faults.map((fault) => fault.split(':')[0]),
      [
        '"கொழுந்துப்புத்தகம்" is cut off',
        '"ஒன்று" overlaps "இரண்டு"',
        '"சரி" is only 60 by 30 points',
        '"Save" has English',
        '"NaN" did not fill in',
        'color-contrast',
      ],
    );
  });
});
