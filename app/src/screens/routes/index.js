import { BUYER_ROLES, CARRIER_ROLES } from '@tea-grower/domain/roles';
import RouteScreen from './RouteScreen';
import TodaysRoute from './TodaysRoute';

export default {
  screens: { Route: { component: RouteScreen, who: BUYER_ROLES } },
  tiles: [{ screen: 'Route', label: 'routes.title', icon: 'map-marker-path', order: 14 }],
  sections: [{ slot: 'body', component: TodaysRoute, who: CARRIER_ROLES, order: 55 }],
  corrects: {
    routes: ({ date, centerId, collectorId }) => [
      'Route',
      { date, centerId, ...(collectorId && { collectorId }) },
    ],
  },
};
