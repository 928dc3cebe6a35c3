import NfcManager, { Ndef } from 'react-native-nfc-manager';

/** The text on a tag: null if it is blank, and empty if it holds something other than text. */
export const textOf = (records) => {
  const filled = (records ?? []).filter((record) => record.tnf !== Ndef.TNF_EMPTY);
  if (filled.length === 0) return null;
  const text = filled.find((record) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT));
  return (text && Ndef.text.decodePayload(text.payload)) ?? '';
};

export const bytesOf = (text) => Ndef.encodeMessage([Ndef.textRecord(text)]);

/** Reads the connected tag itself. `getTag` would give what it held when it was first seen. */
export const readConnected = async () => textOf((await NfcManager.getNdefMessage()).ndefMessage);

export const writeConnected = async (text) => {
  await NfcManager.writeNdefMessage(bytesOf(text));
  return readConnected();
};
