import { ROLES } from '@tea-grower/domain/roles';
import AttentionScreen from './AttentionScreen';
import SyncCloud from './SyncCloud';
import SyncNotices from './SyncNotices';

export default {
  screens: {
    NeedsAttention: { component: AttentionScreen, who: ROLES },
  },
  sections: [
    { slot: 'status', who: ROLES, component: SyncCloud },
    { slot: 'body', who: ROLES, order: 0, component: SyncNotices },
  ],
};
