// Web NFC waits for ever for a tag to write to, and would write to whichever came next.
const WRITE_MS = 1500;

let scanning = null;
let handlers = null;

const textOf = ({ records }) => {
  const filled = records.filter(({ recordType }) => recordType !== 'empty');
  if (filled.length === 0) return null;
  const text = filled.find(({ recordType }) => recordType === 'text');
  return text ? new TextDecoder(text.encoding).decode(text.data) : '';
};

const close = async () => {
  scanning?.abort();
  scanning = null;
};

const scan = async () => {
  await close();
  scanning = new AbortController();
  const { signal } = scanning;
  const reader = new window.NDEFReader();
  let writing = null;
  let latestUid = null;
  reader.onreading = ({ serialNumber: uid, message }) => {
    if (uid !== latestUid) writing?.abort();
    latestUid = uid;
    handlers.onTouch({
      uid,
      read: async () => textOf(message),
      isWritable: async () => true,
      write: async (text) => {
        if (uid !== latestUid) throw new Error('Another tag is in range');
        writing = new AbortController();
        const until = AbortSignal.any([signal, writing.signal, AbortSignal.timeout(WRITE_MS)]);
        await reader.write(text, { signal: until });
      },
    });
  };
  reader.onreadingerror = () =>
    handlers.onTouch({ uid: '', read: () => Promise.reject(new Error('Tag not read')) });
  await reader.scan({ signal });
};

export default {
  open: async (given) => {
    if (!('NDEFReader' in window)) return 'missing';
    handlers = given;
    const { state } = await navigator.permissions.query({ name: 'nfc' });
    if (state === 'denied') return 'missing';
    // The browser asks for permission only after a tap.
    if (state === 'prompt') return 'onRequest';
    return scan().then(
      () => 'listening',
      (error) => (error.name === 'NotReadableError' ? 'off' : 'missing'),
    );
  },

  close,

  ask: async () => {
    // A refusal shows in the state that opening again finds.
    await scan().catch(close);
    handlers.onChange();
  },
};
