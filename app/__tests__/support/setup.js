import { configure } from '@testing-library/react-native';
import { camera } from './native/camera';
import { network } from './native/network';
import { nfc } from './native/nfc';
import { storage } from './native/storage';

configure({ asyncUtilTimeout: 30_000 });

// The app talks to a real server, so updates arrive when they will, and not inside act().
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

let mockPhoneNumber = 0;

// An earlier test's app may still be finishing a sync, so each test's stores have names of their own.
jest.mock('../../src/services/storage', () => {
  const { default: openStorage } = jest.requireActual('../../src/services/storage');
  return { __esModule: true, default: (name) => openStorage(`${mockPhoneNumber}/${name}`) };
});

beforeEach(async () => {
  mockPhoneNumber += 1;
  await storage.reset();
  nfc.reset();
  camera.setPermission('authorized');
  network.setOnline(true);
});

// An answer that came after the last test would find React Native already torn down.
afterAll(network.hangUp);

const logged = jest.spyOn(console, 'error');

// React reports missing keys and render loops this way. A test that expects one clears the spy.
afterEach(() => {
  const errors = logged.mock.calls.map(([message]) => String(message));
  logged.mockClear();
  expect(errors).toEqual([]);
});
