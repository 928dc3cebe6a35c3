import { boundsOf, toRadians } from '@tea-grower/domain/geo';

/*
 * Web Mercator. A place on the world is { x, y }, each from 0 to 1. A view is the place at its
 * middle with a `zoom`, and its `width` and `height` on the screen.
 */

export const TILE_SIZE = 256;
export const TILE_ZOOMS = { least: 6, most: 10 };

const ZOOMS = { least: 6, fitted: 18, most: 20 };
const EQUATOR_M = 40_030_229;
const MARGIN = 36;
const FURTHEST_LATITUDE = 85;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export const placeOf = ({ lat, lng }) => ({
  x: lng / 360 + 0.5,
  y:
    0.5 -
    Math.asinh(Math.tan(toRadians(clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE)))) /
      (2 * Math.PI),
});

export const positionOf = ({ x, y }) => ({
  lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
  lng: (x - 0.5) * 360,
});

/** The world's width on the screen. */
export const scaleOf = ({ zoom }) => TILE_SIZE * 2 ** zoom;

export const screenPointOf = (view, { x, y }) => ({
  x: (x - view.x) * scaleOf(view) + view.width / 2,
  y: (y - view.y) * scaleOf(view) + view.height / 2,
});

export const placeAt = (view, { x, y }) => ({
  x: view.x + (x - view.width / 2) / scaleOf(view),
  y: view.y + (y - view.height / 2) / scaleOf(view),
});

export const metresPerPoint = (view) =>
  (EQUATOR_M * Math.cos(toRadians(positionOf(view).lat))) / scaleOf(view);

/** The view after a drag of `dx` and `dy` on the screen, and a change of zoom. */
export const moved = (view, { dx = 0, dy = 0, zoomBy = 0 }) => ({
  ...view,
  x: clamp(view.x - dx / scaleOf(view), 0, 1),
  y: clamp(view.y - dy / scaleOf(view), 0, 1),
  zoom: clamp(view.zoom + zoomBy, ZOOMS.least, ZOOMS.most),
});

/** The closest view of a size that shows all the positions. */
export const fitted = (positions, { width, height }) => {
  const { south, north, west, east } = boundsOf(positions);
  const from = placeOf({ lat: north, lng: west });
  const to = placeOf({ lat: south, lng: east });
  const room = (length) => Math.max(1, length - 2 * MARGIN) / TILE_SIZE;
  const zoom = Math.log2(Math.min(room(width) / (to.x - from.x), room(height) / (to.y - from.y)));
  return {
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    zoom: clamp(zoom, ZOOMS.least, ZOOMS.fitted),
    width,
    height,
  };
};
