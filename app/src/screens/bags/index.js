import { dayOf } from '@tea-grower/domain/calendar';
import { BUYER_ROLES } from '@tea-grower/domain/roles';
import BagFormScreen from './BagFormScreen';
import BagScreen from './BagScreen';
import BagsScreen from './BagsScreen';
import CheckButton from './CheckButton';
import FactoryGateScreen from './FactoryGateScreen';
import LorryCheckScreen from './LorryCheckScreen';

const usedBag = ({ bags }) => ({ id: bags.find(({ status }) => status === 'received').id });
const latestCheck = ({ weighings }) => weighings.find(({ check }) => check);

export default {
  screens: {
    Bags: { component: BagsScreen, who: BUYER_ROLES },
    Bag: { component: BagScreen, who: BUYER_ROLES, tour: usedBag },
    BagForm: {
      component: BagFormScreen,
      who: BUYER_ROLES,
      tour: (records) => [{}, usedBag(records)],
    },
    FactoryGate: {
      component: FactoryGateScreen,
      who: ['factory', 'collector'],
      tour: (records) => [{}, { day: dayOf(latestCheck(records).at) }],
    },
    LorryCheck: {
      component: LorryCheckScreen,
      who: ['factory'],
      tour: (records) => [{}, { collectorId: latestCheck(records).collectorId }],
    },
  },
  tiles: [
    { screen: 'FactoryGate', label: 'bags.gate.title', icon: 'truck-check-outline', order: 25 },
    { screen: 'Bags', label: 'bags.title', icon: 'sack', order: 30 },
  ],
  sections: [{ slot: 'body', component: CheckButton, who: ['factory'], order: 6 }],
  corrects: { bags: ({ id }) => ['BagForm', { id }] },
};
