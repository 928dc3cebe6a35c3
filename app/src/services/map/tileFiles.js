import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

// Both native projects copy assets/tiles into the app as they build.
const isAndroid = () => Platform.OS === 'android';

/** Where react-native-maps finds the tiles. On Android the path is among the app's assets. */
export const tilePathTemplate = () =>
  `${isAndroid() ? '' : `${MainBundlePath}/`}tiles/{z}-{x}-{y}.png`;

/** Only Android draws the map itself on a phone. */
export const tileUriOf = (name) => `asset:///tiles/${name}.png`;
