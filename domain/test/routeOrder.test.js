import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { expectedStops, isLocated, orderStops } from '../routeOrder.js';

const place = fc.record({
  lat: fc.integer({ min: 66_000, max: 68_000 }).map((units) => units / 10_000),
  lng: fc.integer({ min: 803_000, max: 805_000 }).map((units) => units / 10_000),
});

const radians = (degrees) => (degrees * Math.PI) / 180;

const greatCircleMetres = (from, to) =>
  12_742_000 *
  Math.asin(
    Math.sqrt(
      Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(radians(from.lat)) *
          Math.cos(radians(to.lat)) *
          Math.sin(radians(to.lng - from.lng) / 2) ** 2,
    ),
  );

test('each stop is the nearest one left, and unlocated stops come last', () => {
  const stop = fc.oneof(place, place, fc.constant({ lat: null, lng: null }));
  const property = fc.property(place, fc.array(stop, { maxLength: 30 }), (start, places) => {
    const stops = places.map((one, id) => ({ ...one, id }));
    const ordered = orderStops(start, stops);
    assert.deepEqual(new Set(ordered), new Set(stops));

    const located = ordered.slice(0, stops.filter(isLocated).length);
    located.forEach((next, index) => {
      const distances = located
        .slice(index)
        .map((other) => greatCircleMetres(located[index - 1] ?? start, other));
      assert.ok(distances[0] <= Math.min(...distances) * 1.001);
    });
  });
  fc.assert(property, { seed: 7 });
});

test('a grower who both asked and gave notice is one stop, and a cancelled request is none', () => {
  const plan = { date: '2027-01-06', centerId: 'c' };
  const request = (growerId, status) => ({
    kind: 'collection',
    targetId: 'c',
    growerId,
    status,
    payload: { date: plan.date, estimatedKg: 20 },
    lat: null,
    lng: null,
  });
  const stops = expectedStops(
    plan,
    [request('a', 'sent'), request('b', 'cancelled')],
    [{ ...plan, growerId: 'a', kg: 25, lat: 6.7, lng: 80.4 }],
  );
  assert.deepEqual(
    [...stops.values()].map(({ id, kg, lat }) => [id, kg, lat]),
    [['a', 25, 6.7]],
  );
});
