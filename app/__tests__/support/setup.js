import { configure } from '@testing-library/react-native';
import { network } from './native/network';
import { storage } from './native/storage';

configure({ asyncUtilTimeout: 30_000 });

// The app talks to a real server, so updates arrive when they will, and not inside act().
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => {
  storage.reset();
  network.setOnline(true);
});
