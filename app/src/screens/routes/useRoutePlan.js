import { orderStops } from '@tea-grower/domain/routeOrder';
import { planOf } from '@tea-grower/domain/routePlan';
import { useMemo } from 'react';
import { useChanges, useRecords } from '../../redux/hooks';
import useDayRecords from './useDayRecords';
import useRouteStart from './useRouteStart';

/**
 * A day's stops at a centre, and the ways to change them, each of which saves the route. Growers
 * who expect a collector and are on no saved route follow the saved stops, nearest first.
 */
export const useRoutePlan = ({ date, center, collectorId }) => {
  const changes = useChanges();
  const dayRecords = useDayRecords(date);
  const { records: growers } = useRecords('growers');
  const start = useRouteStart(center);
  const centerId = center.id;

  const members = useMemo(
    () =>
      new Map(
        growers
          .filter((grower) => grower.centerId === centerId)
          .map((grower) => [grower.id, grower]),
      ),
    [growers, centerId],
  );

  const { route, twins, saved, unplanned } = useMemo(
    () => planOf({ date, center, collectorId }, dayRecords),
    [date, center, collectorId, dayRecords],
  );

  const stops = useMemo(
    () =>
      [...saved, ...orderStops(start, unplanned)]
        .filter(({ id }) => members.has(id))
        .map((stop) => ({ ...stop, grower: members.get(stop.id) })),
    [saved, unplanned, start, members],
  );

  const save = async (ordered, fields) => {
    const values = { stopIds: ordered.map(({ id }) => id), ...fields };
    await (route
      ? changes.update('routes', route.id, values)
      : changes.create('routes', { date, centerId, collectorId, ...values }));
    for (const { id } of twins) await changes.remove('routes', id);
  };
  const without = (id) => stops.filter((stop) => stop.id !== id);

  return {
    route,
    start,
    stops,
    members,
    loading: dayRecords.loading,
    setStatus: (status) => save(stops, { status }),
    add: (grower) => save([...stops, grower]),
    remove: (id) => save(without(id)),
    move: (id, place) => {
      const others = without(id);
      const at = Math.max(place, 0);
      return save([...others.slice(0, at), { id }, ...others.slice(at)]);
    },
    orderByDistance: () => save(orderStops(start, stops)),
  };
};
