import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '../../domain/calendar.js';
import forecastSource from './support/forecastSource.js';
import startServer from './support/startServer.js';

const HERE = '/weather?lat=6.7852&lng=80.3851';

const start = async (t, settings) => {
  const source = await forecastSource(t);
  const server = await startServer({
    empty: true,
    settings: { weatherUrl: source.url, logger: false, ...settings },
  });
  t.after(server.close);
  return { source, server, grower: await server.register() };
};

test('a forecast has seven days, keeps its gaps, and is asked for once for a grid cell', async (t) => {
  const { source, server, grower } = await start(t);
  const [{ days, sample }] = await Promise.all(
    [HERE, '/weather?lat=6.79&lng=80.39'].map((path) => grower.get(path)),
  );
  await grower.get(HERE);
  assert.deepEqual([days.length, sample], [7, false]);
  assert.deepEqual(days[0], {
    date: today(),
    rainMm: 17.3,
    maxTempC: 29.6,
    minTempC: 21.2,
    windKmh: 12.4,
  });
  assert.deepEqual([days[1].rainMm, days[2].rainMm], [0, null]);
  assert.deepEqual(source.asked, [
    {
      latitude: '6.8',
      longitude: '80.4',
      daily: 'precipitation_sum,temperature_2m_max,temperature_2m_min,wind_speed_10m_max',
      timezone: 'Asia/Colombo',
      forecast_days: '7',
    },
  ]);

  assert.equal(await server.anonymous.refusal('GET', HERE), 'signed_out');
  assert.equal(await grower.refusal('GET', '/weather?lat=&lng=80'), 'required');
  assert.equal(await grower.refusal('GET', '/weather?lat=north&lng=80'), 'not_a_number');
  assert.equal(await grower.refusal('GET', '/weather?lat=96&lng=80'), 'out_of_range');
});

test('the cache is bounded', async (t) => {
  const { source, grower } = await start(t, { weatherLimits: { cells: 2 } });
  for (const lat of [6, 7, 8, 8, 6]) await grower.get(`/weather?lat=${lat}&lng=80`);
  assert.deepEqual(
    source.asked.map(({ latitude }) => latitude),
    ['6', '7', '8', '6'],
  );
});

test('a failing source gives a clear refusal, which is not remembered', async (t) => {
  const { source, grower } = await start(t);
  const { answer } = source;
  for (const fault of [
    (response) => response.writeHead(429).end('{"error":true,"reason":"Too many"}'),
    (response) => response.end('Unexpected error while streaming data'),
    (response) => response.end('{"daily":{"time":[]}}'),
    (response) => response.destroy(),
  ]) {
    source.answer = fault;
    const { status, body } = await grower.call('GET', HERE);
    assert.deepEqual([status, body.code], [502, 'weather_failed']);
  }
  source.answer = answer;
  assert.equal((await grower.get(HERE)).days.length, 7);
});

test('a slow source is given up on, before or after its first bytes', async (t) => {
  const { source, grower } = await start(t, { weatherLimits: { timeoutMs: 100 } });
  for (const stall of [() => {}, (response) => response.write('{"daily":')]) {
    source.answer = stall;
    assert.equal(await grower.refusal('GET', HERE), 'weather_failed');
  }
});

test('with no source the server says so, and the demo gives a labelled sample', async (t) => {
  const { grower } = await start(t, { weatherUrl: undefined });
  const { status, body } = await grower.call('GET', HERE);
  assert.equal(status, 503);
  assert.match(body.message, /WEATHER_URL/);

  const demo = await start(t, { weatherUrl: undefined, demo: true });
  const { sample, days } = await demo.grower.get(HERE);
  assert.deepEqual([sample, days.length], [true, 7]);
});
