import NfcManager, { NfcAdapter, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import { bytesOf, readConnected, textOf, writeConnected } from './ndef';

// Reader mode stays on while anyone listens, and tags arrive as events. `requestTechnology` is
// avoided: it misses tags between requests, and hangs when NFC is off or was just cancelled.
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A + NfcAdapter.FLAG_READER_NFC_B + NfcAdapter.FLAG_READER_NFC_V,
};

let lastSeen = null;
let listener = null;

const connected = async (tag, tech, work) => {
  await NfcManager.connect([tech]);
  try {
    // Android connects to the latest tag, which may no longer be the one meant.
    if ((await NfcManager.getTag()).id !== tag.id) throw new Error('Another tag is in range');
    return await work();
  } finally {
    await NfcManager.cancelTechnologyRequest();
  }
};

const has = (tag, tech) => tag.techTypes.includes(`android.nfc.tech.${tech}`);

const touchOf = (tag) => {
  const unformatted = !has(tag, NfcTech.Ndef) && has(tag, NfcTech.NdefFormatable);
  // An NTAG that shows no NDEF left the field while Android was reading it.
  const holdsNdef = has(tag, NfcTech.Ndef) || has(tag, NfcTech.MifareUltralight);
  return {
    uid: tag.id,
    isWritable: async () => unformatted || tag.isWritable === true,
    read: async () => {
      if (unformatted) return null;
      if (!holdsNdef) return '';
      return textOf(tag.ndefMessage) ?? connected(tag, NfcTech.Ndef, readConnected);
    },
    write: (text) =>
      unformatted
        ? connected(tag, NfcTech.NdefFormatable, async () => {
            await NfcManager.ndefFormatableHandlerAndroid.formatNdef(bytesOf(text));
          })
        : connected(tag, NfcTech.Ndef, () => writeConnected(text)),
  };
};

export default {
  open: async ({ onTouch, onChange }) => {
    if (!(await NfcManager.isSupported())) return 'missing';
    await NfcManager.start();
    listener = onTouch;
    NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
      if (state === 'on' || state === 'off') onChange();
    });
    NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => {
      if (!tag.id) return;
      lastSeen = tag;
      onTouch(touchOf(tag));
    });
    if (!(await NfcManager.isEnabled())) return 'off';
    await NfcManager.registerTagEvent(READER_MODE);
    return 'listening';
  },

  close: async () => {
    lastSeen = null;
    await NfcManager.unregisterTagEvent();
  },

  // A tag that stays on the phone is not announced twice.
  ask: async () => {
    const tag = lastSeen;
    if (!tag) return;
    const tech = has(tag, NfcTech.Ndef) ? NfcTech.Ndef : NfcTech.NdefFormatable;
    const isThere = await connected(tag, tech, () => true).catch(() => false);
    if (isThere) await listener(touchOf(tag));
  },

  openSettings: () => NfcManager.goToNfcSetting(),
};
