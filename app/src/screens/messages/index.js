import { ADVISER_ROLES } from '@tea-grower/domain/records/messages';
import { ROLES } from '@tea-grower/domain/roles';
import MessagesScreen from './MessagesScreen';
import Notifications from './Notifications';
import ThreadScreen from './ThreadScreen';
import useUnreadCount from './useUnreadCount';

const who = ['grower', ...ADVISER_ROLES];

const threadOf = ({ growerId, otherId }) => ({ growerId, otherId });

export default {
  screens: {
    Messages: { component: MessagesScreen, who, useCount: useUnreadCount },
    Thread: { component: ThreadScreen, who, tour: ({ messages }) => threadOf(messages[0]) },
  },
  tiles: [
    {
      screen: 'Messages',
      label: 'messages.title',
      icon: 'message-text-outline',
      who: ['grower'],
      useCount: useUnreadCount,
      order: 80,
    },
  ],
  sections: [{ slot: 'unseen', who: ROLES, component: Notifications }],
  corrects: { messages: (message) => ['Thread', threadOf(message)] },
};
