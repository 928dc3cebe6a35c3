import { area } from '@turf/area';
import { kinks } from '@turf/kinks';
import { fromUnits, toUnits } from './decimal.js';
import { group, latitude, list, longitude } from './fields.js';
import { boundsOf, metresBetween } from './geo.js';

const MIN_POINTS = 3;
export const MAX_POINTS = 500;

/** While walking, a fix less sure than this is dropped. */
const WORST_ACCURACY_M = 20;

const SHORTEST_STEP_M = 5;
const NARROWEST_LAND_M = 0.25;
const SQUARE_METRES_IN_HECTARE = 10_000;
const SQUARE_METRES_IN_PERCH = 25.29285264;

// A ten-millionth of a degree is about a centimetre.
const DEGREE_PLACES = 7;

export const boundaryField = (options) =>
  list(group({ lat: latitude(), lng: longitude() }), { max: MAX_POINTS, ...options });

const inUnits = ({ lat, lng }) => [toUnits(lng, DEGREE_PLACES), toUnits(lat, DEGREE_PLACES)];

const nextOf = (points, index) => points[(index + 1) % points.length];

const polygonOf = (corners) => ({ type: 'Polygon', coordinates: [[...corners, corners[0]]] });

/** The points without a double tap, or a last point that repeats the first. */
export const withoutRepeats = (points) =>
  points.filter(
    (point, index) =>
      points.length === 1 || String(inUnits(point)) !== String(inUnits(nextOf(points, index))),
  );

const squareMetresOf = (points) =>
  points.length < MIN_POINTS ? 0 : area(polygonOf(points.map(({ lat, lng }) => [lng, lat])));

/** The area on the sphere, to the nearest square metre. */
export const hectaresOf = (points) => Math.round(squareMetresOf(points)) / SQUARE_METRES_IN_HECTARE;

/** An area as deeds give it: 1 acre is 4 roods, and 1 rood is 40 perches. Perches have one decimal. */
export const inAcres = (hectares) => {
  const tenths = toUnits((hectares * SQUARE_METRES_IN_HECTARE) / SQUARE_METRES_IN_PERCH, 1);
  return {
    acres: Math.floor(tenths / 1600),
    roods: Math.floor((tenths % 1600) / 400),
    perches: fromUnits(tenths % 400, 1),
  };
};

// In whole units, because float error makes corners along one straight edge seem to cross.
const crossesItself = (points) => kinks(polygonOf(points.map(inUnits))).features.length > 0;

// Points on one line still enclose a sliver of the sphere, so this goes by width as well as area.
const isOnlyALine = (points) => {
  const perimeter = points.reduce(
    (sum, point, index) => sum + metresBetween(point, nextOf(points, index)),
    0,
  );
  return hectaresOf(points) === 0 || (2 * squareMetresOf(points)) / perimeter < NARROWEST_LAND_M;
};

/** The code of the problem that keeps some points from being a boundary, or null. */
export const boundaryProblemOf = (points) => {
  const corners = withoutRepeats(points);
  if (corners.length < MIN_POINTS) return 'boundary_too_few';
  if (crossesItself(corners)) return 'boundary_crosses';
  return isOnlyALine(corners) ? 'boundary_no_area' : null;
};

/** The middle of a land, as { lat, lng }: for its forecast, and for a collector to find it by. */
export const centreOf = ({ boundary }) => {
  const { south, north, west, east } = boundsOf(boundary);
  const midway = (from, to) => fromUnits(toUnits((from + to) / 2, 6), 6);
  return { lat: midway(south, north), lng: midway(west, east) };
};

export const isGoodFix = ({ accuracy }) => accuracy <= WORST_ACCURACY_M;

/**
 * The boundary after one more fix of a walk. A phone at rest wanders within its accuracy, which
 * would tangle the line, so a fix must be that far from the last point. Fixes near the start are
 * left out too: the boundary closes by itself.
 */
export const afterFix = (points, fix) => {
  const step = Math.max(SHORTEST_STEP_M, fix.accuracy);
  const isNear = (point) => point && metresBetween(point, fix) < step;
  const isWanted =
    isGoodFix(fix) && points.length < MAX_POINTS && !isNear(points.at(-1)) && !isNear(points[0]);
  return isWanted ? [...points, { lat: fix.lat, lng: fix.lng }] : points;
};
