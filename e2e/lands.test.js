import assert from 'node:assert/strict';
import { test } from 'node:test';
import forecastSource from '../server/test/support/forecastSource.js';
import startWorld from './support/startWorld.js';

const openNewLand = async (phone) => {
  await phone.button('lands.lands').click();
  await phone.button('lands.add').click();
  await phone.field('common.name').fill('Mahawatta');
  await phone.field('lands.tenure').selectOption('leased');
};

const showsPoints = (phone, value) => phone.text('lands.boundary.points', { value }).waitFor();

test('acceptance check 6: a land drawn with 2 points is not saved, and says why', async (t) => {
  const { server, open } = await startWorld(t);
  const phone = await open({ as: 'grower' });
  const map = phone.page.getByTestId('screen-LandForm').getByTestId('map');
  const tap = (x, y) => map.click({ position: { x, y } });
  const refusal = (code) => phone.showing(phone.t.problem({ code })).waitFor();
  await openNewLand(phone);

  // Location is not allowed here, and tapping still works.
  await tap(60, 60);
  await tap(160, 60);
  await phone.button('common.save').click();
  await refusal('boundary_too_few');

  await tap(60, 160);
  await tap(160, 160);
  await refusal('boundary_crosses');
  await phone.button('lands.boundary.undo').click();
  await showsPoints(phone, 3);

  // A drag moves the map and adds nothing.
  await map.dragTo(map, { sourcePosition: { x: 200, y: 200 }, targetPosition: { x: 240, y: 230 } });
  const bar = await map.getByTestId('map-scale').boundingBox();
  await map.getByText('50 m').waitFor();
  await phone.screenshot('land-drawn');
  await phone.button('common.save').click();
  await phone.button('lands.submit').click();
  await phone.text('lands.verification.submitted').waitFor();
  await phone.text('shared.sync.waiting').waitFor({ state: 'hidden' });

  const lands = await (await server.as('inspector')).list('/lands');
  const land = lands.find(({ name }) => name === 'Mahawatta');
  assert.equal(land.boundary.length, 3);
  const byScaleBar = ((100 * 50) / bar.width) ** 2 / 2 / 10_000;
  assert.ok(Math.abs(land.areaHa / byScaleBar - 1) < 0.02, `${land.areaHa} ha, not ${byScaleBar}`);
});

test('a walked boundary leaves out poor fixes', async (t) => {
  const { open } = await startWorld(t);
  const fix = (north, east, accuracy = 5) => ({
    latitude: 6.7 + north / 1000,
    longitude: 80.4 + east / 1000,
    accuracy,
  });
  const phone = await open({ as: 'grower', permissions: ['geolocation'], geolocation: fix(0, 0) });
  await openNewLand(phone);
  await phone.button('lands.boundary.walk').click();
  await showsPoints(phone, 1);

  await phone.context.setGeolocation(fix(5, 5, 80));
  await phone.text('lands.boundary.weak', { value: 80 }).waitFor();
  for (const [index, corner] of [fix(0, 1), fix(1, 1), fix(1, 0)].entries()) {
    await phone.context.setGeolocation(corner);
    await showsPoints(phone, index + 2);
  }
  await phone.screenshot('land-walked');
  await phone.button('common.save').click();
  await phone.button('lands.submit').waitFor();
  await phone.text('lands.hectares', { value: '1.228' }).waitFor();
});

test('acceptance check 10: with no network, the last forecast shows with its time', async (t) => {
  const source = await forecastSource(t);
  const { server, open } = await startWorld(t, { settings: { weatherUrl: source.url } });
  const phone = await open({ as: 'grower' });
  const rain = phone.text('weather.rain', { value: '17.3' });
  await phone.button('weather.weather').click();
  await rain.waitFor();
  await phone.text('weather.rain', { value: '–' }).waitFor();

  const [{ latitude, longitude }] = source.asked;
  const grower = await server.as('grower');
  const { fetchedAt } = await grower.get(`/weather?lat=${latitude}&lng=${longitude}`);
  await phone.goOffline();
  await phone.page.reload();
  await phone.text('weather.kept').waitFor();
  await phone.text('weather.asOf', { time: phone.t.dateTime(fetchedAt) }).waitFor();
  await rain.waitFor();
  await phone.screenshot('weather-offline');
});

test('the map’s tiles show with no network, though never opened before', async (t) => {
  const { open } = await startWorld(t);
  const phone = await open({ as: 'grower', language: 'si' });
  await phone.button('lands.lands').click();
  await phone.showing('Udawatta').waitFor();
  await phone.goOffline();
  await phone.showing('Udawatta').click();
  const tile = phone.page.waitForResponse(/\/assets\/\d+-\d+-\d+.*\.png/);
  for (let step = 0; step < 9; step += 1) await phone.button('lands.map.zoomOut').click();
  assert.equal((await tile).status(), 200);
  await phone.page.getByTestId('map').getByText(phone.t.district('Ratnapura')).waitFor();
  await phone.screenshot('map-far');
});
