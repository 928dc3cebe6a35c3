import { expectedStops, orderStops } from '@tea-grower/domain/routeOrder';
import { useMemo } from 'react';
import { useChanges, useRecords } from '../../redux/hooks';
import { latestPosition } from '../../services/location';

/** The route of a centre's collector. One planned for no one in particular is everyone's. */
const findRoute = (routes, centerId, collectorId) => {
  const atCenter = routes.filter((route) => route.centerId === centerId);
  return (
    atCenter.find((route) => route.collectorId === collectorId) ??
    atCenter.find((route) => !route.collectorId)
  );
};

const startOf = (center) => (center.lat === null ? latestPosition() : center);

/**
 * A day's stops at a centre, and the ways to change them, each of which saves the route. Growers
 * who expect a collector and are on no saved route follow the saved stops, nearest first.
 */
export const useRoutePlan = ({ date, center, collectorId }) => {
  const changes = useChanges();
  const { records: routes, listed, loading } = useRecords('routes', date);
  const { records: requests } = useRecords('requests', date);
  const { records: notices } = useRecords('availability', date);
  const { records: growers } = useRecords('growers');
  const centerId = center.id;
  const route = findRoute(listed, centerId, collectorId);

  const members = useMemo(
    () =>
      new Map(
        growers
          .filter((grower) => grower.centerId === centerId)
          .map((grower) => [grower.id, grower]),
      ),
    [growers, centerId],
  );

  const stops = useMemo(() => {
    const expected = expectedStops({ date, centerId }, requests, notices);
    const planned = new Set(
      [route, ...routes].flatMap((one) => (one?.centerId === centerId ? one.stopIds : [])),
    );
    const unplanned = [...expected.values()].filter(({ id }) => !planned.has(id));
    const saved = (route?.stopIds ?? []).map((id) => expected.get(id) ?? { id });
    return [...saved, ...orderStops(startOf(center), unplanned)]
      .filter(({ id }) => members.has(id))
      .map((stop) => ({ ...stop, grower: members.get(stop.id) }));
  }, [date, center, centerId, requests, notices, route, routes, members]);

  const save = (ordered, fields) => {
    const values = { stopIds: ordered.map(({ id }) => id), ...fields };
    return route
      ? changes.update('routes', route.id, values)
      : changes.create('routes', { date, centerId, collectorId, ...values });
  };
  const without = (id) => stops.filter((stop) => stop.id !== id);

  return {
    route,
    stops,
    members,
    loading,
    setStatus: (status) => save(stops, { status }),
    add: (grower) => save([...stops, grower]),
    remove: (id) => save(without(id)),
    move: (id, place) => {
      const others = without(id);
      const at = Math.max(place, 0);
      return save([...others.slice(0, at), { id }, ...others.slice(at)]);
    },
    orderByDistance: () => save(orderStops(startOf(center), stops)),
  };
};
