import { sumOf } from './decimal.js';
import { toRadians } from './geo.js';

export const isLocated = (place) => typeof place?.lat === 'number' && typeof place.lng === 'number';

/**
 * Orders stops by nearest neighbour from `start`, with the unlocated ones last. With no position for
 * the start, the first located stop begins the route.
 */
export const orderStops = (start, stops) => {
  const waiting = stops.filter(isLocated);
  const ordered = [];
  let here = isLocated(start) ? start : waiting[0];
  while (waiting.length > 0) {
    // Over a district the earth is flat enough, once longitude is scaled to the latitude.
    const scale = Math.cos(toRadians(here.lat));
    let nearest = 0;
    let least = Infinity;
    for (let index = 0; index < waiting.length; index += 1) {
      const north = waiting[index].lat - here.lat;
      const east = (waiting[index].lng - here.lng) * scale;
      const squared = north * north + east * east;
      if (squared < least) {
        least = squared;
        nearest = index;
      }
    }
    [here] = waiting.splice(nearest, 1);
    ordered.push(here);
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
