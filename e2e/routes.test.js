import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, today } from '../domain/calendar.js';
import startWorld from './support/startWorld.js';

const DAY = addDays(today(), 2);

/** A new grower of the collector's centre, who has asked for a collection on DAY from `position`. */
const addRequester = async (server, centerId, name, position) => {
  const grower = await server.register({ name });
  await server.store.write(async (tx) => {
    const { factoryId } = await tx.get('centers', centerId);
    await tx.update('growers', grower.user.growerId, { centerId, factoryId });
  });
  await grower.create('/requests', {
    kind: 'collection',
    payload: { date: DAY, estimatedKg: 10 },
    ...position,
  });
  return grower.user.growerId;
};

test('stops come nearest first with the unlocated last, and can be dragged, added and opened', async (t) => {
  const { server, open } = await startWorld(t);
  const api = await server.as('collector');
  const [center] = await api.list('/centers');
  const north = (degrees) => ({ lat: center.lat + degrees, lng: center.lng });
  const unlocated = await addRequester(server, center.id, 'Amara');
  const far = await addRequester(server, center.id, 'Bimal', north(0.02));
  const near = await addRequester(server, center.id, 'Chamari', north(0.01));

  const collector = await open({ as: 'collector', viewport: { width: 360, height: 900 } });
  const { page } = collector;
  await collector.button('routes.title').click();
  await collector.button('shared.next.day').click();
  await collector.button('shared.next.day').click();
  for (const stop of ['1. Chamari', '2. Bimal', '3. Amara'])
    await collector.showing(stop).waitFor();

  const [from, to] = [
    await page.getByTestId('drag-3').boundingBox(),
    await page.getByTestId('drag-1').boundingBox(),
  ];
  await page.mouse.move(from.x + 20, from.y + 20);
  await page.mouse.down();
  await page.mouse.move(to.x + 20, to.y - 10, { steps: 12 });
  await page.mouse.up();
  await collector.showing('1. Amara').waitFor();

  await collector.button('routes.addStop').click();
  await collector.showing('Sunil Perera').click();
  await collector.showing('4. Sunil Perera').waitFor();
  await collector.allSent();
  const { stopIds } = (await api.list('/routes')).find(({ date }) => date === DAY);
  assert.deepEqual(stopIds, [unlocated, near, far, (await server.as('grower')).user.growerId]);

  await page.getByRole('tab', { name: collector.t('routes.views.map') }).click();
  await collector.text('routes.unlocated', { count: 2 }).waitFor();
  await collector.button('home.tabs.Home').click();

  await collector.text('routes.progress', { done: 0, count: 5 }).click();
  await collector.showing('2. Kamala Herath').click();
  await page.getByTestId('screen-Weigh').getByText('Kamala Herath').waitFor();
});
