import Geolocation from '@react-native-community/geolocation';

// The library would otherwise ask iOS for location in the background.
Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

export default Geolocation;
