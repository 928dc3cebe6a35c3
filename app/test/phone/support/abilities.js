import { LIBRARIES } from './project.js';

/** What each library needs the phone to allow: Android's permissions, and iOS's reasons. */
const NEEDS = {
  axios: { android: ['INTERNET'] },
  '@notifee/react-native': { android: ['POST_NOTIFICATIONS'] },
  '@react-native-community/geolocation': {
    android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
    ios: ['NSLocationWhenInUseUsageDescription'],
  },
  '@react-native-community/netinfo': { android: ['ACCESS_NETWORK_STATE'] },
  'react-native': { android: ['VIBRATE'] },
  'react-native-image-picker': { ios: ['NSPhotoLibraryUsageDescription'] },
  'react-native-nfc-manager': { android: ['NFC'], ios: ['NFCReaderUsageDescription'] },
  'react-native-vision-camera': { android: ['CAMERA'], ios: ['NSCameraUsageDescription'] },
};

/** What the app's libraries need on 'android' or 'ios'. */
export const neededOn = (platform) =>
  Object.entries(NEEDS)
    .filter(([library]) => LIBRARIES.includes(library))
    .flatMap(([, needs]) => needs[platform] ?? [])
    .sort();
