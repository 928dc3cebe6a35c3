import 'react-native-get-random-values';

export default (length) => global.crypto.getRandomValues(new Uint8Array(length));
