import { Platform } from 'react-native';
import notifee, { AndroidStyle } from '@notifee/react-native';
import askInTurn from '../askInTurn';
import html from '../print/html';

const CHANNEL_ID = 'news';

// Android reads a notification's text as HTML.
const asHtml = (text) => String(html`${text}`).replaceAll('\n', '<br>');

export default {
  async prepare(channelName = CHANNEL_ID) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    await askInTurn(() => notifee.requestPermission());
  },

  async show(title, body) {
    const shown = Platform.OS === 'android' ? asHtml : String;
    await notifee.displayNotification({
      title: shown(title),
      body: shown(body),
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        style: { type: AndroidStyle.BIGTEXT, text: asHtml(body) },
        // Without this, tapping it does not open the app.
        pressAction: { id: 'default' },
      },
    });
  },
};
