import { DeviceEventEmitter } from 'react-native';

let options = null;

/** The phone's GPS, which says nothing until a test gives it a fix. */
export const location = {
  nativeModule: {
    setConfiguration() {},
    addListener() {},
    removeListeners() {},
    startObserving(given) {
      options = given;
    },
    stopObserving() {
      options = null;
    },
  },
  isWatching: () => options !== null,
  fix: (latitude, longitude, accuracy = 5) =>
    options &&
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: { latitude, longitude, accuracy },
      timestamp: Date.now(),
    }),
  deny: () =>
    DeviceEventEmitter.emit('geolocationError', { code: 1, message: 'Permission denied' }),
};
