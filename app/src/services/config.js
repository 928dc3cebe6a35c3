import Config from 'react-native-config';

/** The server that this build talks to until another is set at sign-in. */
export default { serverAddress: Config.SERVER_URL ?? '' };
