import { isLocated } from '@tea-grower/domain/routeOrder';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView from '../../components/map/MapView';
import Notice from '../../components/Notice';
import { useT } from '../../i18n';

const RouteMap = ({ center, stops, onOpen }) => {
  const t = useT();
  const markers = useMemo(
    () =>
      stops
        .map(({ id, lat, lng }, index) => ({ id, lat, lng, label: String(index + 1) }))
        .filter(isLocated),
    [stops],
  );
  const line = useMemo(() => [center, ...markers].filter(isLocated), [center, markers]);
  const unlocated = stops.length - markers.length;
  return (
    <>
      <MapView markers={markers} line={line} showsUser onMarkerPress={onOpen} style={styles.map} />
      {unlocated > 0 && <Notice message={t('routes.unlocated', { count: unlocated })} />}
    </>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default RouteMap;
