import { isLocated } from '@tea-grower/domain/routeOrder';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView from '../../components/map/MapView';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import theme from '../../themes';

const START = 'start';

/** A line from the `start`, which is a dot, through the numbered stops. */
const RouteMap = ({ caption, start, stops, onOpen }) => {
  const t = useT();
  const markers = useMemo(
    () =>
      [
        { id: START, lat: start?.lat, lng: start?.lng },
        ...stops.map(({ id, lat, lng }, index) => ({ id, lat, lng, label: String(index + 1) })),
      ].filter(isLocated),
    [start, stops],
  );
  const unlocated = stops.filter((stop) => !isLocated(stop)).length;
  return (
    <>
      <Text variant='small' style={styles.caption}>
        {caption}
      </Text>
      <MapView
        markers={markers}
        line={markers}
        showsUser
        onMarkerPress={(marker) => marker.id !== START && onOpen(marker)}
        style={styles.map}
      />
      {unlocated > 0 && <Notice message={t('routes.unlocated', { count: unlocated })} />}
    </>
  );
};

const styles = StyleSheet.create({
  caption: { paddingHorizontal: theme.space.xl, paddingVertical: theme.space.sm },
  // This screen does not scroll, so the map gives way to large text.
  map: { flex: 1, minHeight: 0 },
});

export default RouteMap;
