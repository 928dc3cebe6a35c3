import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { afterFix, boundaryProblemOf, hectaresOf, inAcres, MAX_POINTS } from '../boundary.js';

const METRES_IN_DEGREE = 111_195.08;

/** Positions from [east, north] offsets in metres. */
const laidOut = (offsets, { lat, lng } = { lat: 6.7, lng: 80.4 }) =>
  offsets.map(([east, north]) => ({
    lat: lat + north / METRES_IN_DEGREE,
    lng: lng + east / (METRES_IN_DEGREE * Math.cos((lat * Math.PI) / 180)),
  }));

const between = (min, max) => fc.double({ min, max, noNaN: true });
const origin = fc.record({ lat: between(5.9, 9.9), lng: between(79.6, 81.9) });
const radii = fc.array(between(10, 300), { minLength: 3, maxLength: 40 });

/** Corners at even angles around a point never cross, and their triangles give the area. */
const star = (lengths) => {
  const turn = (2 * Math.PI) / lengths.length;
  return {
    offsets: lengths.map((length, n) => [length * Math.cos(n * turn), length * Math.sin(n * turn)]),
    squareMetres: lengths.reduce(
      (sum, length, n) => sum + (length * lengths.at(n - 1) * Math.sin(turn)) / 2,
      0,
    ),
  };
};

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7 });

test('area agrees with plane geometry, whichever way round and from whichever corner', () => {
  holds(origin, radii, fc.nat(), (middle, lengths, shift) => {
    const { offsets, squareMetres } = star(lengths);
    const points = laidOut(offsets, middle);
    const cut = shift % points.length;
    for (const order of [points, [...points.slice(cut), ...points.slice(0, cut)].reverse()]) {
      assert.equal(boundaryProblemOf(order), null);
      assert.ok(Math.abs(hectaresOf(order) * 10_000 - squareMetres) <= 1 + squareMetres / 10_000);
    }
  });
});

test('swapping two neighbouring corners of a round land makes edges cross', () => {
  holds(origin, fc.integer({ min: 4, max: 40 }), (middle, count) => {
    const [first, second, ...rest] = laidOut(star(Array(count).fill(80)).offsets, middle);
    assert.equal(boundaryProblemOf([second, first, ...rest]), 'boundary_crosses');
  });
});

test('points in a line are no land, but many points along one straight edge are fine', () => {
  const step = fc.integer({ min: 1, max: 300 });
  holds(step, step, (north, east) => {
    const edge = Array.from({ length: 12 }, (_, n) => ({
      lat: 6.7 + (n * north) / 100_000,
      lng: 80.4 + (n * east) / 100_000,
    }));
    assert.equal(boundaryProblemOf(edge.slice(0, 3)), 'boundary_no_area');
    assert.equal(boundaryProblemOf([...edge, { lat: 6.69, lng: 80.41 }]), null);
  });
});

test('a repeated point is not a corner', () => {
  const [a, b, c] = laidOut([
    [0, 0],
    [50, 0],
    [0, 50],
  ]);
  assert.equal(boundaryProblemOf([a, b, b, a]), 'boundary_too_few');
  assert.equal(boundaryProblemOf([a, b, b, c, a]), null);
});

test('acres, roods and perches carry over, and add up to the area', () => {
  assert.deepEqual(inAcres(1), { acres: 2, roods: 1, perches: 35.4 });
  assert.deepEqual(inAcres(0.4046), { acres: 1, roods: 0, perches: 0 });
  holds(fc.nat(5_000_000), (squareMetres) => {
    const { acres, roods, perches } = inAcres(squareMetres / 10_000);
    assert.ok(roods < 4 && perches < 40);
    assert.ok(Math.abs((acres + roods / 4 + perches / 160) * 4046.8564224 - squareMetres) < 1.27);
  });
});

test('a walk leaves out poor fixes, standing still, the way back in, and points past the limit', () => {
  const walk = (offsets, accuracy = 5) =>
    laidOut(offsets)
      .map((point) => ({ ...point, accuracy }))
      .reduce(afterFix, []);
  assert.equal(
    walk(
      [
        [0, 0],
        [40, 0],
      ],
      21,
    ).length,
    0,
  );
  assert.equal(
    walk([
      [0, 0],
      [40, 0],
      [42, 1],
      [39, -2],
      [40, 40],
      [2, 2],
      [-1, -2],
    ]).length,
    3,
  );
  assert.equal(walk(Array.from({ length: 600 }, (_, n) => [n * 6, 0])).length, MAX_POINTS);
});
