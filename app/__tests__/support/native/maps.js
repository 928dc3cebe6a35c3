import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

const part = (testID) => (props) => <View testID={testID} {...props} />;

const Maps = ({ ref, onMapReady, ...props }) => {
  // Like the real one, it reports a move that it was told to make as it does the user's.
  useImperativeHandle(ref, () => ({ animateToRegion: props.onRegionChangeComplete }));
  useEffect(() => {
    onMapReady();
  }, [onMapReady]);
  return <View testID='native-map' {...props} />;
};

/** Stands in for react-native-maps itself, whose views are all native. */
export default {
  __esModule: true,
  default: Maps,
  LocalTile: part('native-tiles'),
  Marker: part('native-marker'),
  Polygon: part('native-polygon'),
  Polyline: part('native-line'),
};
