import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, today } from '../domain/calendar.js';
import { PICTURE } from '../server/test/support/inspecting.js';
import { addDrainCutting } from './support/forms.js';
import startWorld from './support/startWorld.js';

// Matched whole, as 'Not yet acknowledged' holds the same word.
const ACKNOWLEDGED = /^Acknowledged$/;

const cancelButton = (phone) => phone.button('requests.moves.cancelled');

const askForCollection = async (grower) => {
  await grower.tab('Requests').click();
  await grower.button('requests.add').click();
  await grower.text('requests.purposes.collection').click();
  await grower.field('requests.estimatedKg').fill('33');
  await grower.button('requests.send').click();
  await cancelButton(grower).waitFor();
  await grower.allSent();
};

test('acceptance check 8: a grower is not offered to cancel an accepted collection request', async (t) => {
  const { open } = await startWorld(t);
  const grower = await open({ as: 'grower' });
  await askForCollection(grower);

  const collector = await open({ as: 'collector' });
  await collector.showing(collector.t.kg(33)).click();
  await collector.button('requests.moves.accepted').click();
  await collector.button('requests.moves.done').waitFor();
  await collector.allSent();

  await grower.page.reload();
  await grower.text('requests.statuses.accepted').waitFor();
  assert.equal(await cancelButton(grower).count(), 0);
});

test('a cancel queued offline that loses to an acceptance is explained', async (t) => {
  const { server, open } = await startWorld(t);
  const grower = await open({ as: 'grower', language: 'si' });
  await askForCollection(grower);
  await grower.goOffline();
  await cancelButton(grower).click();
  await grower.page
    .getByRole('dialog')
    .getByRole('button', { name: grower.t('requests.moves.cancelled') })
    .click();
  await grower.text('requests.statuses.cancelled').waitFor();

  const collector = await server.as('collector');
  const { id } = (await collector.list('/requests')).find(
    ({ payload }) => payload.estimatedKg === 33,
  );
  await collector.put(`/requests/${id}`, { status: 'accepted' });
  await grower.goOnline();
  await grower.showing(grower.t.problem({ code: 'request_answered' })).waitFor();
  await grower.text('requests.statuses.accepted').waitFor();
  assert.equal((await collector.get(`/requests/${id}`)).status, 'accepted');
});

test('acceptance check 9: a finished service is rated once, and the provider’s average follows', async (t) => {
  const { server, open } = await startWorld(t);
  const provider = await open({ as: 'provider' });
  await provider.showing('Soil testing').click();
  await provider.button('requests.moves.accepted').click();
  await provider.button('requests.moves.done').click();
  await provider.text('requests.statuses.done').waitFor();
  await provider.allSent();

  const grower = await open({ as: 'grower' });
  await grower.tab('Requests').click();
  await grower.showing('Soil testing').click();
  await grower.button('providers.rate').click();
  await grower.page.getByRole('radio', { name: grower.t('providers.stars', { count: 4 }) }).click();
  await grower.button('common.save').click();
  await grower.text('providers.rating').waitFor();
  await grower.allSent();
  assert.equal(await grower.button('providers.rate').count(), 0);

  await provider.page.goto('/');
  await provider.showing('4.0').waitFor();
  const api = await server.as('grower');
  const [{ requestId }] = await api.list('/ratings');
  assert.equal(await api.refusal('POST', '/ratings', { requestId, stars: 1 }), 'already_rated');
});

test('a provider lists a service, and a grower of that district asks for it', async (t) => {
  const { server, open } = await startWorld(t);
  const provider = await open({ as: 'provider' });
  await provider.tab('Services').click();
  await addDrainCutting(provider);
  await provider.showing('Drain cutting').waitFor();
  await provider.allSent();

  const grower = await open({ as: 'grower' });
  await grower.button('providers.services').click();
  await grower.showing('Drain cutting').click();
  const week = [0, 1, 2, 3, 4, 5, 6].map((count) => addDays(today(), count));
  const thursday = week.find((day) => new Date(day).getUTCDay() === 4);
  const warning = grower.text('providers.offDay', { days: 'Thu' });
  await grower.showing(grower.t.day(thursday)).click();
  assert.equal(await warning.count(), 0);
  // Its days are a guide, so another day is warned of and still sent.
  const offDay = addDays(thursday, 1);
  if (offDay.endsWith('-01')) await grower.button('shared.next.month').click();
  await grower.page.getByTestId(`day-${offDay}`).click();
  await warning.waitFor();
  await grower.screenshot('service-off-day');
  await grower.button('requests.send').click();
  await cancelButton(grower).waitFor();
  await grower.allSent();
  const received = await (await server.as('provider')).list('/requests');
  assert.equal(
    received.find(({ serviceName }) => serviceName === 'Drain cutting').payload.date,
    offDay,
  );
});

test('the collector acknowledges the leaf that a grower says will be ready', async (t) => {
  const { open } = await startWorld(t);
  const grower = await open({ as: 'grower' });
  await grower.button('requests.availability.title').click();
  await grower.button('requests.availability.add').click();
  await grower.field('requests.availability.kg').fill('5');
  await grower.button('common.save').click();
  await grower.showing(grower.t.problem({ code: 'availability_exists' })).waitFor();
  await grower.button('common.back').click();
  await grower.button('shared.form.leave').click();
  await grower.text('requests.availability.unseen').click();
  await grower.field('requests.availability.kg').fill('31.5');
  await grower.button('common.save').click();
  await grower.text('common.kgValue', { value: 31.5 }).waitFor();
  await grower.allSent();

  const collector = await open({ as: 'collector' });
  const tile = collector.page
    .getByTestId('tile')
    .filter({ hasText: collector.t('requests.availability.title') });
  await tile.getByText('1', { exact: true }).click();
  await collector.text('common.kgValue', { value: 31.5 }).waitFor();
  await collector.button('requests.availability.acknowledge').click();
  await collector.showing(ACKNOWLEDGED).waitFor();
  await collector.allSent();
  await collector.button('common.back').click();
  // Its name holds no count now.
  await collector.button('requests.availability.title').waitFor();

  await grower.page.reload();
  await grower.showing(ACKNOWLEDGED).waitFor();
  assert.equal(await grower.text('requests.availability.unseen').count(), 0);
});

test('a subsidy applied for offline arrives with its photos, and the inspector can report on it', async (t) => {
  const { open } = await startWorld(t);
  const grower = await open({ as: 'grower' });
  await grower.allSent();
  await grower.goOffline();
  await grower.tab('Requests').click();
  await grower.button('requests.add').click();
  await grower.text('requests.purposes.subsidy').click();
  await grower.field('requests.amountAsked').fill('45,000');
  const chooser = grower.page.waitForEvent('filechooser');
  await grower.button('photos.gallery').click();
  const picture = { name: 'bushes.png', mimeType: 'image/png', buffer: PICTURE };
  await (await chooser).setFiles([picture, picture]);
  await grower.button('photos.numbered', { number: 2 }).waitFor();
  await grower.button('requests.send').click();
  await grower.showing(grower.t.problem({ code: 'required' })).waitFor();
  await grower.field('requests.scheme').selectOption('irrigation');
  await grower.field('requests.land').selectOption({ label: 'Galkanda' });
  await grower.button('requests.send').click();
  await grower.text('shared.sync.waiting').waitFor();
  await grower.goOnline();
  await grower.allSent();

  const inspector = await open({ as: 'inspector' });
  await inspector.button('requests.subsidies').click();
  await inspector.text('requests.schemes.irrigation').click();
  await inspector.showing(inspector.t.rupees(45_000)).waitFor();
  const photos = inspector.page.locator('img[src^="data:image/jpeg"]');
  await photos.nth(1).waitFor({ state: 'attached' });
  await inspector.button('inspections.write').click();
  await inspector.field('inspections.findings').waitFor();
});

test('a refused request is not shown as sent, and is corrected with nothing typed again', async (t) => {
  const { server, open } = await startWorld(t);
  const grower = await open({ as: 'grower' });
  const api = await server.as('grower');
  const [{ tenure, variety, boundary }] = await api.list('/lands');
  const { id } = await api.create('/lands', { name: 'Sold', tenure, variety, boundary });
  await grower.page.reload();
  await grower.tab('Requests').click();
  await grower.button('requests.add').click();
  await grower.text('requests.purposes.collection').click();
  await grower.field('requests.estimatedKg').fill('33');
  await grower.field('requests.land').selectOption({ label: 'Sold' });
  await grower.goOffline();
  await api.delete(`/lands/${id}`);
  await grower.button('requests.send').click();
  await cancelButton(grower).waitFor();
  await grower.goOnline();

  await grower.showing(grower.t.problem({ code: 'reference_unknown' })).waitFor();
  assert.equal(await cancelButton(grower).count(), 0);
  await grower.button('sync.attention.correct').click();
  await grower.field('requests.land').selectOption({ label: 'Galkanda' });
  await grower.button('requests.send').click();
  await cancelButton(grower).waitFor();
  await grower.allSent();
  const sent = (await api.list('/requests')).filter(({ payload }) => payload.estimatedKg === 33);
  assert.deepEqual(
    sent.map(({ status, landName }) => [status, landName]),
    [['sent', 'Galkanda']],
  );
});
