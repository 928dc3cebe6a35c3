/* Stands in for the phone below the libraries, so that their own JavaScript runs in tests. */
import { NativeModules } from 'react-native';
import { config } from './config';
import { network } from './network';
import { storage } from './storage';

Object.assign(NativeModules, {
  Networking: network.networkingModule,
  RNAsyncStorage: storage.nativeModule,
  RNCConfigModule: config.nativeModule,
  RNCNetInfo: network.netInfoModule,
});

global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Hermes lacks these, so code that uses one must fail here too.
delete global.structuredClone;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
