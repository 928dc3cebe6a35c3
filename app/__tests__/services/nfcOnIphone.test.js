import { NativeModules } from 'react-native';
import { answeringLater } from '../support/native/nfc';

const CODE = 'TG1-B-bag-00001';
const [READ_WRITE, READ_ONLY] = [2, 3];

let tag;
let sessions;
let service;

// iOS holds one session at a time, reports a blank tag as an error, and types its errors by number.
const methods = {
  isSupported: () => true,
  start: () => {},
  requestTechnology: () => {
    if (sessions > 0) throw new Error('Duplicated registration');
    if (!tag) throw new Error('NFCError:200');
    sessions += 1;
  },
  cancelTechnologyRequest: () => {
    if (sessions === 0) throw new Error('Not even registered');
    sessions -= 1;
  },
  getTag: () => ({ id: '04a23b1c5d8000', tech: 'mifare' }),
  queryNdefStatus: () => ({ status: tag.status ?? READ_WRITE, capacity: 137 }),
  getNdefMessage: () => {
    if (tag.lost) throw new Error('NFCError:100');
    if (!tag.payload) throw new Error('NFCError:403');
    return { ndefMessage: [{ tnf: 1, type: [0x54], payload: tag.payload }] };
  },
  writeNdefMessage: (bytes) => {
    tag.payload = bytes.slice(4);
  },
};

beforeAll(() => {
  const nativeModule = { ...NativeModules.NfcManager, ...answeringLater(methods) };
  jest.resetModules();
  require('react-native').NativeModules.NfcManager = nativeModule;
  service = {
    ...require('../../src/services/nfc'),
    startTagWriting: require('../../src/services/nfc/startTagWriting').default,
  };
});

beforeEach(() => {
  sessions = 0;
});

const opened = (start) =>
  new Promise((resolve) => {
    const handle = start((state) => resolve({ state, handle }));
  });

test('an iPhone reads when asked, says nothing of a cancel, and always closes its sheet', async () => {
  const tags = [];
  const { state, handle: stop } = await opened((onState) =>
    service.listenForTags({ onState, onTag: (heard) => tags.push(heard) }),
  );
  for (const next of [null, { lost: true }, {}]) {
    tag = next;
    await service.askForTag('Touch the tag');
  }
  stop();
  const uid = '04A23B1C5D8000';
  expect([state, sessions]).toEqual(['onRequest', 0]);
  expect(tags).toEqual([
    { uid, text: null, unread: true },
    { uid, text: null },
  ]);
});

test('an iPhone refuses a read-only tag, and writes and reads back another', async () => {
  const steps = [];
  const onStep = ({ step, problem }) => steps.push(problem?.code ?? step);
  const { handle } = await opened((onState) =>
    service.startTagWriting({ text: CODE, onStep, onState }),
  );
  for (const next of [{ status: READ_ONLY }, {}]) {
    tag = next;
    await service.askForTag('Touch the tag');
  }
  handle.stop();
  expect(steps).toEqual(['tag_read_only', 'writing', 'written']);
  expect(Buffer.from(tag.payload).toString()).toContain(CODE);
});
