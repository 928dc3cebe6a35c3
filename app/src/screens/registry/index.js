import { BUYER_ROLES, OFFICE_ROLES } from '@tea-grower/domain/roles';
import ClaimBookScreen from './ClaimBookScreen';
import GrowerCardsScreen from './GrowerCardsScreen';
import GrowerFormScreen from './GrowerFormScreen';
import GrowerScreen from './GrowerScreen';
import GrowersScreen from './GrowersScreen';
import JoinRequestScreen from './JoinRequestScreen';
import JoinRequestsScreen from './JoinRequestsScreen';
import JoinScreen from './JoinScreen';
import OwnCard from './OwnCard';
import { useUnansweredCount } from './useJoinRequests';

const withAndWithoutAccount = ({ growers }) =>
  [true, false].map((has) => ({ id: growers.find(({ userId }) => Boolean(userId) === has).id }));

export default {
  screens: {
    Growers: { component: GrowersScreen, who: BUYER_ROLES, useCount: useUnansweredCount },
    Grower: { component: GrowerScreen, who: BUYER_ROLES, tour: withAndWithoutAccount },
    GrowerForm: {
      component: GrowerFormScreen,
      who: OFFICE_ROLES,
      tour: (records) => [{}, ...withAndWithoutAccount(records)],
    },
    GrowerCards: { component: GrowerCardsScreen, who: OFFICE_ROLES },
    JoinRequests: { component: JoinRequestsScreen, who: OFFICE_ROLES },
    JoinRequest: {
      component: JoinRequestScreen,
      who: OFFICE_ROLES,
      tour: ({ joinRequests }) => ({ id: joinRequests[0].id }),
    },
    Join: { component: JoinScreen, who: ['grower'] },
    ClaimBook: { component: ClaimBookScreen, who: ['grower'] },
  },
  tiles: [
    {
      screen: 'Growers',
      label: 'registry.title',
      icon: 'account-group',
      who: OFFICE_ROLES,
      order: 58,
    },
  ],
  sections: [{ slot: 'body', who: ['grower'], order: 10, component: OwnCard }],
  corrects: {
    growers: ({ id }) => ['GrowerForm', { id }],
    joinRequests: ({ id }) => ['JoinRequest', { id }],
  },
};
