import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { fitted, moved } from '../../services/map/mercator';
import theme from '../../themes';
import IconButton from '../IconButton';
import Text from '../Text';
import MapSurface from './MapSurface';
import usePosition from './usePosition';

const { colors, radius, sizes, space } = theme;

// The towns' licence asks for this credit.
const CREDIT = '© GeoNames';

const NONE = [];
const ISLAND = [
  { lat: 5.9, lng: 79.7 },
  { lat: 9.85, lng: 81.9 },
];

/**
 * A map that needs no network. Positions are { lat, lng }: a `polygon`, a `line`, and `markers`, which
 * also have an `id` and a short `label`. It keeps these in view until it is touched. With none, it shows
 * the user (if `showsUser`), or else the positions in `around`. `onPress` gets the tapped position, and
 * `onMarkerPress` the marker.
 */
const MapView = ({
  polygon = NONE,
  line = NONE,
  markers = NONE,
  around = NONE,
  showsUser,
  onPress,
  onMarkerPress,
  style,
}) => {
  const t = useT();
  const { position: user } = usePosition(showsUser);
  const [size, setSize] = useState(null);
  const [chosen, setChosen] = useState(null);

  const shapes = [...polygon, ...line, ...markers];
  const content = [shapes, user ? [user] : NONE, around, ISLAND].find((some) => some.length > 0);
  const { x, y, zoom } = chosen ?? (size ? fitted(content, size) : {});
  const view = useMemo(() => size && { x, y, zoom, ...size }, [x, y, zoom, size]);

  const measure = ({ nativeEvent: { layout } }) => {
    // A covered screen is laid out with no size in a browser.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  // The map must not shift under a finger that is marking corners.
  const press = (position) => {
    setChosen(view);
    onPress(position);
  };

  const control = (icon, label, next) => (
    <IconButton
      icon={icon}
      label={label}
      onPress={() => setChosen(next())}
      style={styles.control}
    />
  );

  return (
    <View style={[styles.frame, style]}>
      <View testID='map' onLayout={measure} style={styles.surface}>
        {view && (
          <MapSurface
            view={view}
            shapes={{ polygon, line, markers, user }}
            onMove={setChosen}
            onPress={onPress && press}
            onMarkerPress={onMarkerPress}
          />
        )}
      </View>
      <View style={styles.bar}>
        <Text variant='fixed' color='muted' style={styles.credit}>
          {CREDIT}
        </Text>
        {view && (
          <>
            {showsUser &&
              user &&
              control('crosshairs-gps', t('lands.map.findMe'), () => fitted([user], size))}
            {control('fit-to-screen-outline', t('lands.map.fit'), () => null)}
            {control('minus', t('lands.map.zoomOut'), () => moved(view, { zoomBy: -1 }))}
            {control('plus', t('lands.map.zoomIn'), () => moved(view, { zoomBy: 1 }))}
          </>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: 300,
    overflow: 'hidden',
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  surface: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  bar: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.ground,
  },
  credit: { flex: 1, paddingLeft: space.sm },
  control: { borderLeftWidth: 1, borderLeftColor: colors.line },
});

export default MapView;
