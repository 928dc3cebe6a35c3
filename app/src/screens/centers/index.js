import { BUYER_ROLES, OFFICE_ROLES } from '@tea-grower/domain/roles';
import CenterFormScreen from './CenterFormScreen';
import CenterScreen from './CenterScreen';
import CentersScreen from './CentersScreen';
import MyCenterScreen from './MyCenterScreen';
import NextStep from './NextStep';

const staffed = ({ centers }) => ({ id: centers.find(({ dealerId }) => dealerId).id });

export default {
  screens: {
    Centers: { component: CentersScreen, who: BUYER_ROLES },
    Center: { component: CenterScreen, who: BUYER_ROLES, tour: staffed },
    CenterForm: {
      component: CenterFormScreen,
      who: OFFICE_ROLES,
      tour: (records) => [{}, staffed(records)],
    },
    MyCenter: { component: MyCenterScreen, who: ['grower'] },
  },
  tiles: [
    { screen: 'Centers', label: 'centers.title', icon: 'store-marker-outline', order: 60 },
    { screen: 'MyCenter', label: 'centers.mine', icon: 'store-marker-outline', order: 80 },
  ],
  sections: [{ slot: 'body', who: BUYER_ROLES, order: 6, component: NextStep }],
  corrects: { centers: ({ id }) => ['CenterForm', { id }] },
};
