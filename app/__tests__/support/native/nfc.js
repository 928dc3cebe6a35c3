import { DeviceEventEmitter } from 'react-native';

// Android's NfcManager.java, with its refusals: one request at a time, a connection only to the
// latest tag, NDEF cached at discovery, and a formatted tag that shows no NDEF until touched again.

const TAG_LOST = 'android.nfc.TagLostException: Tag was lost.';
const NO_REQUEST = 'no tech request available';
const UNSUPPORTED = 'unsupported tag api';

let phone;

const reset = () => {
  phone = { supported: true, enabled: true, registered: false, seen: null, request: null };
};
reset();

const textRecord = (text) => ({
  tnf: 1,
  type: [0x54],
  id: [],
  payload: [2, ...Buffer.from(`en${text}`)],
});

/** One short record, as the app writes: flags, type length, payload length, type, payload. */
const recordsIn = ([flags, typeLength, , ...rest]) => [
  { tnf: flags % 8, type: rest.slice(0, typeLength), id: [], payload: rest.slice(typeLength) },
];

/**
 * A tag. `failures` is how many reads or writes will break off; `dropsWrites` acknowledges writes
 * without keeping them; `uncached` makes discovery miss its contents; `techs` replaces an NTAG's.
 */
export const makeTag = ({ id = '04A23B1C5D8000', text, ...rest } = {}) => ({
  id,
  records: text ? [textRecord(text)] : [],
  techs: ['NfcA', 'MifareUltralight', 'Ndef'],
  writable: true,
  failures: 0,
  attempts: 0,
  get text() {
    return this.records[0] && Buffer.from(this.records[0].payload.slice(3)).toString();
  },
  ...rest,
});

const transfer = (tech, work) => {
  if (!phone.request) throw new Error(NO_REQUEST);
  if (phone.request.tech !== tech) throw new Error(UNSUPPORTED);
  const { tag, present } = phone.request.seen;
  tag.attempts += 1;
  if (!present) throw new Error(TAG_LOST);
  if (tag.failures > 0) {
    tag.failures -= 1;
    throw new Error(TAG_LOST);
  }
  return work(tag);
};

const store = (tag, bytes) => {
  if (!tag.writable) throw new Error('java.io.IOException');
  if (tag.pulledMidWrite) {
    Object.assign(tag, { records: [], pulledMidWrite: false });
    phone.seen.present = false;
    throw new Error(TAG_LOST);
  }
  if (!tag.dropsWrites) Object.assign(tag, { records: recordsIn(bytes) });
};

const methods = {
  isSupported: () => phone.supported,
  isEnabled: () => phone.enabled,
  start: () => {
    if (!phone.supported) throw new Error('no nfc support');
  },
  goToNfcSetting: () => {
    phone.settingsOpened = true;
  },
  registerTagEvent: ({ isReaderModeEnabled, readerModeFlags }) => {
    phone.registered = phone.enabled && isReaderModeEnabled && readerModeFlags !== 0;
  },
  unregisterTagEvent: () => {
    phone.registered = false;
  },
  connect: (techs) => {
    if (phone.request) throw new Error('You can only issue one request at a time');
    if (!phone.seen) throw new Error('no reference available');
    const tech = techs.find((name) => phone.seen.techs.includes(name));
    if (!tech || !phone.seen.present) throw new Error(UNSUPPORTED);
    phone.request = { tech, seen: phone.seen };
  },
  cancelTechnologyRequest: () => {
    phone.request = null;
  },
  getTag: () => {
    if (!phone.request) throw new Error(NO_REQUEST);
    return phone.request.seen.event;
  },
  getNdefMessage: () => transfer('Ndef', (tag) => ({ ndefMessage: tag.records })),
  writeNdefMessage: (bytes) => transfer('Ndef', (tag) => store(tag, bytes)),
  formatNdef: (bytes) =>
    transfer('NdefFormatable', (tag) => {
      store(tag, bytes);
      Object.assign(tag, { techs: ['NfcA', 'MifareUltralight', 'Ndef'] });
    }),
};

/** Native methods answer later, through a callback, with errors as bare strings. */
const withCallback =
  (method) =>
  (...args) => {
    const callback = args.pop();
    Promise.resolve()
      .then(() => method(...args))
      .then(
        (result) => callback(null, result),
        (error) => callback(error.message),
      );
  };

export const answeringLater = (plain) =>
  Object.fromEntries(Object.entries(plain).map(([name, method]) => [name, withCallback(method)]));

/** The phone's NFC radio, as a test handles it. */
export const nfc = {
  nativeModule: {
    ...answeringLater(methods),
    addListener() {},
    removeListeners() {},
  },
  reset,
  isListening: () => phone.registered,
  settingsOpened: () => phone.settingsOpened === true,
  remove: () => {
    phone.supported = false;
  },
  setEnabled: (enabled) => {
    Object.assign(phone, { enabled, registered: false });
    for (const state of enabled ? ['turning_on', 'on'] : ['turning_off', 'off']) {
      DeviceEventEmitter.emit('NfcManagerStateChanged', { state });
    }
  },
  /** Holds a tag to the phone, where it stays until `lift` or the next touch. */
  touch: (tag) => {
    if (!phone.registered) return;
    nfc.lift();
    const event = {
      id: tag.id,
      techTypes: tag.techs.map((tech) => `android.nfc.tech.${tech}`),
      ...(tag.techs.includes('Ndef') && { isWritable: tag.writable, maxSize: 137 }),
      ...(tag.records.length > 0 && !tag.uncached && { ndefMessage: tag.records }),
    };
    phone.seen = { tag, event, techs: tag.techs, present: true };
    DeviceEventEmitter.emit('NfcManagerDiscoverTag', event);
  },
  lift: () => {
    if (phone.seen) phone.seen.present = false;
  },
};
