import { Platform } from 'react-native';

/** Props for every scrolling area: a tap works with the keyboard open, and a browser's keys can scroll it. */
export default {
  keyboardShouldPersistTaps: 'handled',
  ...(Platform.OS === 'web' && { tabIndex: 0 }),
};
