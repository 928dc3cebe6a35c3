/* Stands in for the phone below the libraries, so that their own JavaScript runs in tests. */
import { NativeModules, Platform } from 'react-native';
import { camera as mockCamera } from './camera';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { files } from './files';
import { gallery } from './gallery';
import { location } from './location';
import { network } from './network';
import { nfc } from './nfc';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { printer } from './printer';
import { storage } from './storage';

Object.assign(NativeModules, {
  HtmlToPdf: printer.pdfModule,
  ImagePicker: gallery.nativeModule,
  Networking: network.networkingModule,
  NfcManager: nfc.nativeModule,
  NotifeeApiModule: notifications.nativeModule,
  PermissionsAndroid: permissions.nativeModule,
  ReactNativeFs: files.nativeModule,
  RNCGeolocation: location.nativeModule,
  RNDatePicker: datePicker.nativeModule,
  RNDocumentPicker: documents.nativeModule,
  RNShare: printer.shareModule,
  RNAsyncStorage: storage.nativeModule,
  RNCConfigModule: { getConfig: () => ({ config: {} }) },
  RNCNetInfo: network.netInfoModule,
});

global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-vision-camera', () => mockCamera.library);
jest.mock('react-native-maps', () => require('./maps').default);
jest.mock('react-native-webview', () => require('./webView').webView.library);

// Collectors carry Android phones, so NFC is loaded as Android's although Jest plays an iPhone.
Platform.OS = 'android';
require('../../../src/services/nfc/radio');

Platform.OS = 'ios';

// Hermes lacks these, so code that uses one must fail here too.
delete global.structuredClone;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

// React Navigation's stack still uses InteractionManager, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => ({
  __esModule: true,
  default: () => {},
}));
