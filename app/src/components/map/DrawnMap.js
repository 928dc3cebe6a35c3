import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { useT } from '../../i18n';
import { placeAt, placeOf, positionOf, screenPointOf } from '../../services/map/mercator';
import theme from '../../themes';
import Bearings from './Bearings';
import Pin, { pinSizeOf } from './Pin';
import shapeLooks from './shapeLooks';
import TileLayer from './TileLayer';
import useMapGestures from './useMapGestures';

const REACH = theme.sizes.touch / 2;

/** The map in react-native-svg, for browsers and for Android without a Google key. */
const DrawnMap = ({ view, shapes, onMove, onPress, onMarkerPress }) => {
  const t = useT();
  const { polygon, line, markers, user } = shapes;
  const pointOf = (position) => screenPointOf(view, placeOf(position));
  const pointsOf = (positions) =>
    positions
      .map(pointOf)
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');

  const tap = (at) => {
    const distanceTo = (marker) => Math.hypot(pointOf(marker).x - at.x, pointOf(marker).y - at.y);
    const [nearest] = markers
      .filter((marker) => distanceTo(marker) <= REACH)
      .sort((a, b) => distanceTo(a) - distanceTo(b));
    if (nearest && onMarkerPress) onMarkerPress(nearest);
    else onPress?.(positionOf(placeAt(view, at)));
  };
  const gestures = useMapGestures({ view, onMove, onTap: tap });

  const pin = (mark) => {
    const { x, y } = pointOf(mark);
    const half = pinSizeOf(mark) / 2;
    if (x < -half || y < -half || x > view.width + half || y > view.height + half) return null;
    const place = { position: 'absolute', left: x - half, top: y - half };
    return <Pin key={mark.id} label={mark.label} isUser={mark.isUser} style={place} />;
  };

  return (
    <View role='img' aria-label={t('lands.map.name')} style={styles.map} {...gestures}>
      <View style={styles.layers}>
        <Svg width={view.width} height={view.height}>
          <TileLayer view={view} />
          {polygon.length > 1 && <Polygon points={pointsOf(polygon)} {...shapeLooks.polygon} />}
          {line.length > 1 && <Polyline points={pointsOf(line)} {...shapeLooks.line} />}
        </Svg>
        <Bearings view={view} />
        {markers.map(pin)}
        {user && pin({ ...user, isUser: true })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    ...(Platform.OS === 'web' && { touchAction: 'none', userSelect: 'none' }),
  },
  // So that a touch is measured from the map's corner, not from whatever is drawn under it.
  layers: { flex: 1, pointerEvents: 'none' },
});

export default DrawnMap;
