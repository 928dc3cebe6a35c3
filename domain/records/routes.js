import { choice, day, derived, identifier, list, ref } from '../fields.js';

const MAX_STOPS = 2000;

export default {
  name: 'routes',
  fields: {
    date: day({ future: true, fixed: true }),
    centerId: ref('centers', { fixed: true }),
    // With none, the route is for any of the centre's collectors.
    collectorId: ref('users', { optional: true }),
    stopIds: list(ref('growers'), { max: MAX_STOPS }),
    status: choice(['planned', 'running', 'done'], { initial: 'planned' }),
    ...derived({ factoryId: identifier() }),
  },
  shelf: (route) => route.date,
  derive: (route, { user, before }) => ({
    factoryId: user.factoryId,
    collectorId: route.collectorId ?? (!before && user.role === 'collector' ? user.id : null),
    stopIds: [...new Set(route.stopIds)],
  }),
};
