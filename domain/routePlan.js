import compareText from './compareText.js';
import { expectedStops } from './routeOrder.js';

/** Whose routes an account may plan at a centre: a collector's own, or else everyone's, the dealer's last. */
export const carriersOf = ({ contacts, collectorIds }, user) => {
  if (user.role === 'collector') return contacts.filter(({ id }) => id === user.id);
  const collects = ({ id }) => collectorIds.includes(id);
  return [...contacts.filter(collects), ...contacts.filter((contact) => !collects(contact))];
};

const stopIdsOf = (routes) => new Set(routes.flatMap(({ stopIds }) => stopIds));

/**
 * One collector's day at a centre: their saved `route` and its `saved` stops, and as `unplanned` the
 * growers who expect a collector and are on nobody's route. A route planned for no one is for all
 * who have none. Two phones may each have saved the route while offline: the `twins`' stops join it.
 */
export const planOf = ({ date, center, collectorId }, { routes, requests, notices }) => {
  const atCenter = routes
    .filter((route) => route.centerId === center.id && route.date === date)
    .sort((a, b) => compareText(a.id, b.id));
  const routesOf = (id) => {
    const own = atCenter.filter((route) => route.collectorId === id);
    return own.length > 0 ? own : atCenter.filter((route) => !route.collectorId);
  };
  const own = routesOf(collectorId);
  const others = center.contacts.flatMap(({ id }) => routesOf(id));
  const here = stopIdsOf(own);
  const elsewhere = stopIdsOf(others.filter((route) => !own.includes(route)));
  const expected = expectedStops({ date, centerId: center.id }, requests, notices);
  return {
    route: own[0],
    twins: own.slice(1),
    saved: [...here].map((id) => ({
      id,
      ...expected.get(id),
      // A grower who expects a collector stays on some route until their request is declined.
      isRemovable: !expected.has(id) || elsewhere.has(id),
    })),
    unplanned: [...expected.values()].filter(({ id }) => !here.has(id) && !elsewhere.has(id)),
  };
};
