import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Maps, { LocalTile, Marker, Polygon, Polyline } from 'react-native-maps';
import { useT } from '../../i18n';
import { placeAt, placeOf, positionOf, TILE_SIZE } from '../../services/map/mercator';
import { tilePathTemplate } from '../../services/map/tileFiles';
import Bearings from './Bearings';
import Pin from './Pin';
import shapeLooks from './shapeLooks';

const MIDDLE = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const regionOf = (view) => {
  const from = positionOf(placeAt(view, { x: 0, y: 0 }));
  const to = positionOf(placeAt(view, { x: view.width, y: view.height }));
  return {
    ...coordinateOf(positionOf(view)),
    latitudeDelta: from.lat - to.lat,
    longitudeDelta: to.lng - from.lng,
  };
};

const viewOf = ({ latitude, longitude, longitudeDelta }, { width, height }) => ({
  ...placeOf({ lat: latitude, lng: longitude }),
  zoom: Math.log2((360 * width) / (longitudeDelta * TILE_SIZE)),
  width,
  height,
});

const lookOf = ({ stroke, strokeWidth }) => ({ strokeColor: stroke, strokeWidth, zIndex: 1 });

/** The map in react-native-maps, with the bundled tiles in place of the platform's own. */
const NativeMap = ({ view, shapes: { polygon, line, markers, user }, ...on }) => {
  const t = useT();
  const map = useRef();
  const [isReady, setIsReady] = useState(false);
  const [region, setRegion] = useState(() => regionOf(view));
  // The library reports our own moves as it does the user's, and iOS does not say which is which.
  const isTouched = useRef(false);
  const reported = useRef();

  useEffect(() => {
    const isEcho = ['x', 'y', 'zoom'].every((name) => reported.current?.[name] === view[name]);
    if (!isReady || isEcho) return;
    isTouched.current = false;
    reported.current = undefined;
    map.current.animateToRegion(regionOf(view), 1);
  }, [view, isReady]);

  const settle = (settled) => {
    setRegion(settled);
    if (!isTouched.current) return;
    reported.current = viewOf(settled, view);
    on.onMove(reported.current);
  };

  const press = ({ nativeEvent: { action, coordinate } }) =>
    action !== 'marker-press' &&
    on.onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  const pin = (mark) => (
    <Marker
      key={mark.id}
      coordinate={coordinateOf(mark)}
      anchor={MIDDLE}
      onPress={() => !mark.isUser && on.onMarkerPress?.(mark)}
    >
      <Pin label={mark.label} isUser={mark.isUser} />
    </Marker>
  );

  return (
    <>
      <Maps
        ref={map}
        aria-label={t('lands.map.name')}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        userInterfaceStyle='light'
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onTouchStart={() => {
          isTouched.current = true;
        }}
        onRegionChange={setRegion}
        onRegionChangeComplete={settle}
        onPress={press}
      >
        <LocalTile pathTemplate={tilePathTemplate()} tileSize={TILE_SIZE} useAssets />
        {polygon.length > 1 && (
          <Polygon
            coordinates={polygon.map(coordinateOf)}
            fillColor={shapeLooks.polygon.fill}
            {...lookOf(shapeLooks.polygon)}
          />
        )}
        {line.length > 1 && (
          <Polyline coordinates={line.map(coordinateOf)} {...lookOf(shapeLooks.line)} />
        )}
        {markers.map(pin)}
        {user && pin({ ...user, isUser: true })}
      </Maps>
      <Bearings view={viewOf(region, view)} />
    </>
  );
};

export default NativeMap;
