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

const mockPersistors = [];

jest.mock('redux-persist', () => {
  const library = jest.requireActual('redux-persist');
  const persistStore = (store) => {
    mockPersistors.push(library.persistStore(store));
    return mockPersistors.at(-1);
  };
  return { ...library, persistStore };
});

beforeEach(async () => {
  // An earlier test's app may still be saving its settings, which must not reach the fresh disk.
  for (const persistor of mockPersistors.splice(0)) {
    persistor.pause();
    await persistor.flush();
  }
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
