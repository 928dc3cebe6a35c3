import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Image } from 'react-native-svg';
import config from '../src/services/config';
import { location } from './support/native/location';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

let server;

beforeAll(async () => {
  server = await startServer();
});

afterEach(() => jest.restoreAllMocks());

const openMap = async ({ on = 'ios', hasMapsKey = false } = {}) => {
  const phone = await renderApp(server, { as: 'grower' });
  await phone.press('lands.lands');
  await screen.findByText('Udawatta');
  await phone.press('lands.add');
  const map = await screen.findByTestId('map');
  jest.replaceProperty(Platform, 'OS', on);
  jest.replaceProperty(config, 'hasMapsKey', hasMapsKey);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 320, height: 290 } } });
  return phone;
};

const scaleBar = () => within(screen.getByTestId('map')).getByText(/^\d+ k?m$/).props.children;

test('an iPhone’s own map shows the bundled tiles, and takes walked and tapped corners', async () => {
  const phone = await openMap();
  const map = screen.getByTestId('native-map');
  expect(screen.getByTestId('native-tiles').props.pathTemplate).toBe(
    '/TeaGrower.app/tiles/{z}-{x}-{y}.png',
  );

  await phone.press('lands.boundary.walk');
  for (const fix of [
    [6.7, 80.4],
    [6.71, 80.41, 60],
    [6.7, 80.401],
  ])
    act(() => location.fix(...fix));
  await phone.press('lands.boundary.stop');
  // The map has followed the walk, although it reported each of its own moves.
  expect(screen.getByTestId('native-map').props.initialRegion.longitude).toBeCloseTo(80.4005, 5);

  const corner = { latitude: 6.701, longitude: 80.401 };
  fireEvent(map, 'press', { nativeEvent: { coordinate: corner, action: 'marker-press' } });
  fireEvent(map, 'press', { nativeEvent: { coordinate: corner } });
  expect(screen.getByTestId('native-polygon').props.coordinates).toEqual([
    { latitude: 6.7, longitude: 80.4 },
    { latitude: 6.7, longitude: 80.401 },
    corner,
  ]);
  await phone.find('lands.hectares', { value: '0.614' });
});

test('Android with a key uses Google’s view, with none of its map', async () => {
  await openMap({ on: 'android', hasMapsKey: true });
  expect(screen.getByTestId('native-map').props.mapType).toBe('none');
  expect(screen.getByTestId('native-tiles').props).toMatchObject({
    pathTemplate: 'tiles/{z}-{x}-{y}.png',
    useAssets: true,
  });
});

test('Android with no key draws the map itself, and a pinch zooms out to the tiles', async () => {
  const phone = await openMap({ on: 'android' });
  expect(screen.queryByTestId('native-map')).toBeNull();
  act(() => location.deny());
  await phone.find('lands.boundary.noPosition');

  const touch = (handler, ...xs) => {
    const touches = xs.map((pageX) => ({ pageX, pageY: 100 }));
    const { props } = screen.getByLabelText(phone.t('lands.map.name'));
    act(() => {
      props[handler]({ nativeEvent: { touches, locationX: xs[0], locationY: 100 } });
    });
  };
  touch('onResponderGrant', 50);
  touch('onResponderRelease');
  expect(scaleBar()).toBe('50 m');

  touch('onResponderGrant', 20);
  touch('onResponderMove', 20, 276);
  touch('onResponderMove', 147, 149);
  touch('onResponderRelease');
  expect(scaleBar()).toBe('5 km');
  await phone.find('lands.boundary.points', { value: 1 });
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.href)).toContain(
    'asset:///tiles/10-740-492.png',
  );
});
