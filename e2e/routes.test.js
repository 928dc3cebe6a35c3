import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, today } from '../domain/calendar.js';
import fingersOn from './support/fingers.js';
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

  const fingers = await fingersOn(collector);
  await fingers.down(0, page.getByTestId('drag-3'));
  await fingers.slide(0, collector.showing('1. Amara'));
  await fingers.slide(0, collector.button('shared.next.day'));
  await fingers.up(0);
  await collector.showing('1. Bimal').waitFor();

  await collector.button('routes.addStop').click();
  await collector.showing('Sunil Perera').click();
  await collector.showing('4. Sunil Perera').waitFor();
  await collector.allSent();
  const { stopIds } = (await api.list('/routes')).find(({ date }) => date === DAY);
  assert.deepEqual(stopIds, [far, unlocated, near, (await server.as('grower')).user.growerId]);

  await page.getByRole('tab', { name: collector.t('routes.views.map') }).click();
  await collector.text('routes.unlocated', { count: 2 }).waitFor();
  await collector.button('home.tabs.Home').click();

  await collector.text('routes.progress', { done: 0, count: 5 }).click();
  await collector.showing('2. Kamala Herath').click();
  await page.getByTestId('screen-Weigh').getByText('Kamala Herath').waitFor();
});

test('a factory user finds one of many centres, and two copies of its route become one', async (t) => {
  const { server, open } = await startWorld(t);
  const api = await server.as('factory');
  for (let number = 1; number <= 40; number += 1)
    await api.create('/centers', { name: `Estate ${number}` });
  const { centerId, collectorId } = (await api.list('/routes'))[0];
  const stopId = await addRequester(server, centerId, 'Amara', { lat: 6.79, lng: 80.38 });
  await api.create('/routes', { date: today(), centerId, collectorId, stopIds: [stopId] });

  const office = await open({ as: 'factory' });
  const { page } = office;
  await office.button('routes.title').click();
  await page.getByRole('button', { name: `${office.t('routes.center')}: Estate 1` }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('kuru');
  await page.getByRole('dialog').getByText('Kuruwita').click();
  await office.goOffline();
  await office.button('routes.steps.planned').click();
  await office.page
    .getByLabel(office.t('sync.state.waiting', { number: 2 }))
    .first()
    .waitFor({ state: 'attached' });
  await office.screenshot('route-stops');
  await office.goOnline();
  await office.allSent();
  const routes = (await api.list('/routes')).filter(({ date }) => date === today());
  assert.deepEqual(
    routes.map(({ stopIds }) => stopIds.length),
    [6],
  );

  await office.button('shared.next.day').click();
  await office.button('shared.next.day').click();
  await page.getByRole('tab', { name: office.t('routes.views.map') }).click();
  await office.showing(`${office.t.day(DAY)} · Kuruwita`).waitFor();
  await page.getByTestId('map-pin').nth(1).waitFor();
  await office.screenshot('route-map');
  const pin = await page.getByTestId('map-pin').filter({ hasText: '1' }).boundingBox();
  await page.mouse.click(pin.x + pin.width / 2, pin.y + pin.height / 2);
  await page.getByTestId('screen-Weigh').getByText('Amara').waitFor();
});

test('today’s requests are a route on the home before one is saved, and a dealer can drive it', async (t) => {
  const { server, open } = await startWorld(t);
  const api = await server.as('dealer');
  for (const { id } of await api.list('/routes')) await api.delete(`/routes/${id}`);
  const grower = await server.as('grower');
  await grower.create('/availability', { date: today(), kg: 12 });

  const dealer = await open({ as: 'dealer' });
  await dealer.text('routes.progress', { done: 0, count: 1 }).click();
  await dealer.page.getByRole('button', { name: `${dealer.t.role('collector')}: ` }).click();
  await dealer.page.getByRole('dialog').getByText(api.user.name).click();
  await dealer.goOffline();
  await dealer.button('routes.steps.unsaved').click();
  await dealer.text('shared.sync.waiting').waitFor();
  await dealer.goOnline();
  await dealer.allSent();
  const [{ collectorId, stopIds }] = await api.list('/routes');
  assert.deepEqual([collectorId, stopIds], [api.user.id, [grower.user.growerId]]);
});
