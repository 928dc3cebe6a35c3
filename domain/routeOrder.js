import { sumOf } from './decimal.js';
import { toRadians } from './geo.js';

export const isLocated = (place) => typeof place?.lat === 'number' && typeof place.lng === 'number';

/**
 * The index of the nearest of some places, which run from south to north, with those from `split`
 * on no further south than `here`. Of two equally near, the one of lower `rank` wins.
 */
const nearestTo = (here, places, split) => {
  // Over a district the earth is flat enough, once longitude is scaled to the latitude.
  const scale = Math.cos(toRadians(here.lat));
  let nearest;
  let least = Infinity;
  const search = (first, step) => {
    for (let index = first; index >= 0 && index < places.length; index += step) {
      const { lat, lng, rank } = places[index];
      const north = lat - here.lat;
      if (north * north > least) return;
      const east = (lng - here.lng) * scale;
      const squared = north * north + east * east;
      if (squared < least || (squared === least && rank < places[nearest].rank)) {
        least = squared;
        nearest = index;
      }
    }
  };
  search(split, 1);
  search(split - 1, -1);
  return nearest;
};

/**
 * Orders stops by nearest neighbour from `start`, with the unlocated ones last. With no position for
 * the start, the first located stop begins the route.
 */
export const orderStops = (start, stops) => {
  const located = stops.filter(isLocated);
  const waiting = located
    .map(({ lat, lng }, rank) => ({ lat, lng, rank }))
    .sort((one, other) => one.lat - other.lat);
  const ordered = [];
  let here = isLocated(start) ? start : located[0];
  let split = waiting.filter(({ lat }) => lat < here.lat).length;
  while (waiting.length > 0) {
    split = nearestTo(here, waiting, split);
    [here] = waiting.splice(split, 1);
    ordered.push(located[here.rank]);
  }
  return [...ordered, ...stops.filter((stop) => !isLocated(stop))];
};

const CALLED_OFF = ['cancelled', 'rejected'];

/**
 * The growers who expect a centre's collector on a day, as a Map of id to { id, kg, lat, lng }.
 * A request and a notice of availability tell of the same leaf, so the larger figure stands.
 */
export const expectedStops = ({ date, centerId }, requests, notices) => {
  const stops = new Map();
  const expect = ({ growerId: id, lat, lng }, total, kg) => {
    const stop = stops.get(id) ?? { id, requestedKg: 0, readyKg: 0 };
    stop[total] = sumOf([stop[total], kg]);
    stop.kg = Math.max(stop.requestedKg, stop.readyKg);
    stops.set(id, isLocated(stop) ? stop : { ...stop, lat, lng });
  };
  requests
    .filter(
      ({ kind, targetId, payload }) =>
        kind === 'collection' && targetId === centerId && payload.date === date,
    )
    .filter(({ status }) => !CALLED_OFF.includes(status))
    .forEach((request) => expect(request, 'requestedKg', request.payload.estimatedKg));
  notices
    .filter((notice) => notice.centerId === centerId && notice.date === date)
    .forEach((notice) => expect(notice, 'readyKg', notice.kg));
  return stops;
};
