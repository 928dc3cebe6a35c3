import { BUYER_ROLES } from '@tea-grower/domain/roles';
import GuideInvitation from './GuideInvitation';
import GuideScreen from './GuideScreen';

export default {
  screens: {
    Guide: { component: GuideScreen, who: ['grower', ...BUYER_ROLES] },
  },
  sections: [{ slot: 'body', who: ['grower', 'collector'], order: 15, component: GuideInvitation }],
};
