import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import askInTurn from '../askInTurn';

const PERMISSION_DENIED = 1;

Geolocation.setRNConfiguration({
  // On Android the library would ask out of turn, and start a watch that was stopped meanwhile.
  skipPermissionRequests: Platform.OS === 'android',
  // The library would otherwise ask iOS for location in the background.
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

const askAndroid = async () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED);
};

/** The two calls of a browser's geolocation that the app uses. A watch asks for permission first. */
export default {
  watchPosition(onPosition, onError, options) {
    const watch = { isWanted: true };
    const begin = (isAllowed) => {
      if (!watch.isWanted) return;
      if (isAllowed) watch.id = Geolocation.watchPosition(onPosition, onError, options);
      else onError({ code: PERMISSION_DENIED });
    };
    if (Platform.OS === 'android') askInTurn(askAndroid).then(begin, () => begin(false));
    else begin(true);
    return watch;
  },

  clearWatch(watch) {
    Object.assign(watch, { isWanted: false });
    Geolocation.clearWatch(watch.id);
  },
};
