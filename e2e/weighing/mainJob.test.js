import assert from 'node:assert/strict';
import { test } from 'node:test';
import { growerCode } from '../../domain/codes.js';
import { receiptNumber } from '../../domain/receipt.js';
import atScale from '../support/atScale.js';
import fakeCamera from '../support/fakeCamera.js';
import startWorld from '../support/startWorld.js';

test('acceptance check 5: a weighing made offline is queued, syncs once, and is verified in the leaf book', async (t) => {
  const camera = fakeCamera(t);
  const { server, open } = await startWorld(t, camera);
  const api = await server.as('grower');
  const [record] = await api.list('/growers');
  const { cursor } = await api.changes('/weighings');
  camera.show(growerCode(record.id));

  const collector = await open({
    as: 'collector',
    geolocation: { latitude: 6.7771, longitude: 80.3686, accuracy: 9 },
    permissions: ['geolocation'],
  });
  const scale = atScale(collector);
  await scale.ready();
  await collector.goOffline();
  await collector.button('weighing.weigh').click();
  await scale.named(record.name);
  await scale.keys('52');
  await scale.fill({ bagCount: 2, tarePerBagKg: 1, deductionPct: 5 });
  assert.equal(await collector.page.getByTestId('net-kg').textContent(), '47.5');
  await scale.saveAnyway();
  await collector.text('weighing.receipt.waiting').waitFor();
  await collector.text('weighing.receipt.number').waitFor();
  const receipt = await scale.receipt.textContent();

  await collector.page.goto('/');
  await collector.text('weighing.day.waiting', { count: 1 }).waitFor();
  assert.deepEqual((await api.changes('/weighings', cursor)).items, []);
  await collector.goOnline();
  await collector.text('weighing.day.waiting', { count: 1 }).waitFor({ state: 'detached' });

  const { items } = await api.changes('/weighings', cursor);
  assert.deepEqual(
    items.map(({ netKg, lat, lng }) => [netKg, lat, lng]),
    [[47.5, 6.7771, 80.3686]],
  );
  const number = receiptNumber(items[0].id);
  assert.ok(receipt.includes(number));

  const grower = await open({ as: 'grower', language: 'si' });
  await grower.tab('LeafBook').click();
  const rows = grower.page
    .getByTestId('screen-LeafBook')
    .getByRole('button')
    .filter({ hasText: grower.t.kg(47.5) });
  await rows.filter({ hasText: grower.t('leafBook.standing.verified') }).waitFor();
  assert.equal(await rows.count(), 1);
  await rows.click();
  await grower.showing(number).waitFor();
  await grower.text('weighing.receipt.verified').waitFor();
  assert.equal(await grower.button('weighing.void.open').count(), 0);
});
