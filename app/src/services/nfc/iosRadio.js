import NfcManager, { NdefStatus, NfcError, NfcTech } from 'react-native-nfc-manager';
import { readConnected, writeConnected } from './ndef';

let listener = null;

const status = async () => (await NfcManager.ndefHandler.getNdefStatus()).status;

const read = async () => {
  if ((await status()) === NdefStatus.NotSupported) return '';
  return readConnected().catch((error) => {
    if (error instanceof NfcError.ZeroLengthMessage) return null;
    throw error;
  });
};

// An iPhone reads tags only behind a system sheet that covers the screen, so it waits to be asked.
export default {
  open: async ({ onTouch }) => {
    if (!(await NfcManager.isSupported())) return 'missing';
    await NfcManager.start();
    listener = onTouch;
    return 'onRequest';
  },

  close: () => NfcManager.cancelTechnologyRequest(),

  ask: async (alertMessage) => {
    try {
      await NfcManager.requestTechnology(NfcTech.Ndef, { alertMessage });
      const { id } = await NfcManager.getTag({ readNdef: false });
      await listener({
        uid: id,
        read,
        write: writeConnected,
        isWritable: async () => (await status()) === NdefStatus.ReadWrite,
      });
    } catch (error) {
      if (!(error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout)) throw error;
    } finally {
      await NfcManager.cancelTechnologyRequest();
    }
  },
};
