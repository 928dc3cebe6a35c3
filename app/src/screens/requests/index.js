import { BUYER_ROLES, ROLES } from '@tea-grower/domain/roles';
import AvailabilityFormScreen from './AvailabilityFormScreen';
import AvailabilityScreen from './AvailabilityScreen';
import { availabilityDestinationOf, destinationOf } from './destinations';
import NewRequestScreen from './NewRequestScreen';
import RequestScreen from './RequestScreen';
import RequestsScreen from './RequestsScreen';
import UnansweredRequests from './UnansweredRequests';
import { useUnacknowledgedCount } from './useAvailability';
import { useUnanswered } from './useRequests';

const ANSWERERS = [...BUYER_ROLES, 'provider'];

const useCount = () => useUnanswered().length;

export default {
  screens: {
    Requests: { component: RequestsScreen, who: ROLES },
    Request: {
      component: RequestScreen,
      who: ROLES,
      tour: ({ requests }) => requests.map((request) => destinationOf(request)[1]),
    },
    NewRequest: {
      component: NewRequestScreen,
      who: ['grower'],
      tour: ({ services }) => [
        { kind: 'collection' },
        { kind: 'subsidy' },
        { kind: 'service', serviceId: services[0].id },
      ],
    },
    Availability: { component: AvailabilityScreen, who: ['grower', ...BUYER_ROLES] },
    AvailabilityForm: { component: AvailabilityFormScreen, who: ['grower'] },
  },
  tiles: [
    {
      screen: 'Requests',
      label: 'requests.title',
      icon: 'clipboard-text-clock',
      who: ['grower'],
      order: 60,
    },
    {
      screen: 'Requests',
      label: 'requests.title',
      icon: 'clipboard-text-clock',
      who: ANSWERERS,
      useCount,
      order: 15,
    },
    { screen: 'Requests', label: 'requests.subsidies', icon: 'hand-coin', who: ['inspector'] },
    {
      screen: 'Availability',
      label: 'requests.availability.title',
      icon: 'leaf',
      who: ['grower'],
      order: 90,
    },
    {
      screen: 'Availability',
      label: 'requests.availability.title',
      icon: 'leaf',
      who: BUYER_ROLES,
      useCount: useUnacknowledgedCount,
      order: 16,
    },
  ],
  sections: [{ slot: 'body', component: UnansweredRequests, who: ANSWERERS, order: 60 }],
  corrects: { requests: destinationOf, availability: availabilityDestinationOf },
};
