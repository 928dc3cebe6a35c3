import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PICTURE } from '../server/test/support/inspecting.js';
import startWorld from './support/startWorld.js';

const addPhoto = async (phone, buffer = PICTURE) => {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.button('photos.gallery').click();
  await (await chooser).setFiles({ name: 'field.png', mimeType: 'image/png', buffer });
};

const openPad = (phone, key) => phone.page.getByRole('button', { name: phone.t(key) }).click();

const sign = async (phone) => {
  const pad = phone.page.getByTestId('signature-pad');
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 120 }, targetPosition: { x: 220, y: 60 } });
  await phone.button('common.done').click();
};

test('acceptance check 7: a report needs both signatures and a photo, then verifies the land', async (t) => {
  const { server, open } = await startWorld(t);
  const phone = await open({ as: 'inspector' });
  const { page } = phone;
  const problem = (code) => page.getByText(phone.t.problem({ code })).last().waitFor();
  await phone.showing(/Galkanda/).click();
  await phone.button('inspections.write').click();
  await phone.goOffline();

  await phone.field('inspections.findings').fill('Corner stones found.');
  await addPhoto(phone, Buffer.from('not a picture'));
  await problem('photo_not_image');
  await addPhoto(phone);
  await phone.button('photos.numbered', { number: 1 }).waitFor();
  await page.getByRole('radio', { name: phone.t('inspections.choices.approved') }).click();
  await openPad(phone, 'inspections.inspectorSig');
  await page.getByTestId('signature-pad').click();
  await phone.button('common.done').click();
  await problem('signature_needed');
  await phone.screenshot('signing');
  await sign(phone);
  await phone.button('inspections.submit').click();
  await problem('signature_needed');
  await phone.screenshot('report-blocked');

  // The unfinished report outlives the app.
  await page.reload();
  await phone.button('photos.numbered', { number: 1 }).waitFor();
  await openPad(phone, 'inspections.growerSig');
  await sign(phone);
  await phone.button('inspections.submit').click();
  await phone.text('inspections.types.subsidy').waitFor();
  assert.equal(await phone.showing(/Galkanda/).count(), 0);

  await phone.goOnline();
  await phone.button('inspections.reports').click();
  await phone.text('inspections.decisions.approved').waitFor();
  await phone.text('shared.sync.waiting').waitFor({ state: 'hidden' });
  const lands = await (await server.as('grower')).list('/lands');
  assert.equal(lands.find(({ name }) => name === 'Galkanda').verification, 'verified');

  const grower = await open({ as: 'grower' });
  await grower.button('lands.lands').click();
  await grower.showing('Galkanda').click();
  await grower.text('lands.verification.verified').waitFor();
  await grower.text('inspections.report').click();
  await grower.showing('Corner stones found.').waitFor();
  await grower.page.locator('img[src^="data:image/jpeg"]').waitFor({ state: 'attached' });
  assert.equal(await grower.page.getByTestId('signature').count(), 2);
  await grower.screenshot('report');
});

test('a subsidy’s task shows the grower’s photo, and leads to a thread with them', async (t) => {
  const { server, open } = await startWorld(t);
  const phone = await open({ as: 'inspector' });
  // Matched whole, as the tile for all applications is there before the queue has loaded.
  await phone.showing(new RegExp(`^${phone.t('inspections.types.subsidy')}$`)).click();
  await phone.button('photos.numbered', { number: 1 }).click();
  await phone.page
    .getByRole('dialog')
    .locator('img[src^="data:image/png"]')
    .waitFor({ state: 'attached' });
  await phone.button('common.close').click();

  await phone.button('inspections.message').click();
  await phone.page.getByRole('textbox').fill('I will come on Friday.');
  await phone.button('messages.send').click();
  await phone.showing('I will come on Friday.').waitFor();
  await phone.text('shared.sync.waiting').waitFor({ state: 'hidden' });
  const messages = await (await server.as('grower')).list('/messages');
  assert.ok(messages.some(({ text }) => text === 'I will come on Friday.'));
});
