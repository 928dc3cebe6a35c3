import { Platform } from 'react-native';
import config from '../../services/config';
import DrawnMap from './DrawnMap';
import NativeMap from './NativeMap';

// On Android react-native-maps crashes without a Google key, even with only local tiles.
const MapSurface = (props) =>
  Platform.OS === 'ios' || config.hasMapsKey ? <NativeMap {...props} /> : <DrawnMap {...props} />;

export default MapSurface;
