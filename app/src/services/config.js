import Config from 'react-native-config';

export default {
  /** The server that this build talks to until another is set at sign-in. */
  serverAddress: Config.SERVER_URL ?? '',
  hasMapsKey: Boolean(Config.GOOGLE_MAPS_KEY),
};
