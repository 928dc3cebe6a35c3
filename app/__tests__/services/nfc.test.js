import { listenForTags, turnOnNfc } from '../../src/services/nfc';
import startTagWriting from '../../src/services/nfc/startTagWriting';
import { makeTag, nfc } from '../support/native/nfc';

const CODE = 'TG1-B-bag-00001';
const UID = '04A23B1C5D8000';

let now = Date.now();
let stops = [];

// The double answers in microtasks, so one turn of the event loop lets everything finish.
const settled = () =>
  new Promise((resolve) => {
    setImmediate(resolve);
  });

const touch = (tag) => {
  nfc.touch(tag);
  return settled();
};

const listen = async () => {
  const heard = { tags: [], states: [] };
  heard.stop = listenForTags({
    onTag: (tag) => heard.tags.push(tag),
    onState: (state) => heard.states.push(state),
  });
  stops.push(heard.stop);
  await settled();
  return heard;
};

const write = async (questionFor) => {
  const steps = [];
  const onStep = ({ step, problem }) => steps.push(problem?.code ?? step);
  const writing = startTagWriting({ text: CODE, questionFor, onStep, onState() {} });
  stops.push(writing.stop);
  await settled();
  return { ...writing, steps };
};

beforeEach(() => {
  now += 60_000;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
});

afterEach(async () => {
  stops.forEach((stop) => stop());
  stops = [];
  await settled();
  jest.restoreAllMocks();
});

describe('reading', () => {
  test('a repeat of a UID is ignored for 2 s, even with another tag in between', async () => {
    const { tags } = await listen();
    const tag = makeTag({ text: CODE });
    await touch(tag);
    await touch(makeTag({ id: '0411223344', text: 'other' }));
    now += 1999;
    await touch(tag);
    now += 1;
    await touch(tag);
    expect(tags.map(({ text }) => text)).toEqual([CODE, 'other', CODE]);
  });

  test('a failed read is retried once, and after a second failure the next touch is heard', async () => {
    const { tags } = await listen();
    const tag = makeTag({ text: CODE, uncached: true, failures: 3 });
    await touch(tag);
    expect(tag.attempts).toBe(2);
    await touch(tag);
    expect(tags).toEqual([
      { uid: UID, text: null, unread: true },
      { uid: UID, text: CODE },
    ]);
  });

  test.each([
    ['a blank tag', {}, null],
    ['an unformatted tag', { techs: ['NfcA', 'NdefFormatable'] }, null],
    ['a bank card', { techs: ['NfcA', 'IsoDep'] }, ''],
    ['a web link', { records: [{ tnf: 1, type: [0x55], payload: [4, 97] }] }, ''],
    ['broken text', { records: [{ tnf: 1, type: [0x54], payload: [2, 101, 110, 255] }] }, ''],
  ])('%s is read as such', async (_, made, text) => {
    const { tags } = await listen();
    await touch(makeTag(made));
    expect(tags).toEqual([{ uid: UID, text }]);
  });

  test('a phone with no NFC says so', async () => {
    nfc.remove();
    expect((await listen()).states).toEqual(['missing']);
  });

  test('NFC that is off leads to the settings, and listens once it is turned on', async () => {
    nfc.setEnabled(false);
    const { states, tags } = await listen();
    await turnOnNfc();
    expect(nfc.settingsOpened()).toBe(true);
    nfc.setEnabled(true);
    await settled();
    expect([states[0], states.at(-1)]).toEqual(['off', 'listening']);
    await touch(makeTag({ text: CODE }));
    expect(tags).toHaveLength(1);
  });

  test('leaving mid-scan delivers nothing and releases the radio', async () => {
    const { tags, stop } = await listen();
    nfc.touch(makeTag({ text: CODE, uncached: true }));
    stop();
    await settled();
    expect([tags, nfc.isListening()]).toEqual([[], false]);
  });

  test('the next screen hears a tag straight after the last one left', async () => {
    const first = await listen();
    first.stop();
    await Promise.resolve();
    const second = await listen();
    await touch(makeTag({ text: CODE }));
    expect([first.tags.length, second.tags.length]).toEqual([0, 1]);
  });
});

describe('writing', () => {
  test('a write that fails once is retried and read back, unheard by the screen behind', async () => {
    const screen = await listen();
    const { steps, stop } = await write();
    const tag = makeTag({ text: 'old', failures: 1 });
    await touch(tag);
    expect([steps, tag.text]).toEqual([['writing', 'written'], CODE]);
    stop();
    await touch(tag);
    expect(screen.tags).toEqual([]);
    now += 2000;
    await touch(tag);
    expect(screen.tags).toEqual([{ uid: UID, text: CODE }]);
  });

  test('a write that the tag does not keep fails after one retry', async () => {
    const { steps } = await write();
    const tag = makeTag({ text: 'old', dropsWrites: true });
    await touch(tag);
    expect([steps, tag.attempts]).toEqual([['writing', 'tag_not_written'], 4]);
  });

  test('a tag pulled away mid-write is finished by touching it again', async () => {
    const { steps } = await write();
    const tag = makeTag({ text: 'old', pulledMidWrite: true });
    await touch(tag);
    await touch(tag);
    expect([steps, tag.text]).toEqual([['writing', 'tag_not_written', 'writing', 'written'], CODE]);
  });

  test('an unformatted tag is formatted, and read back on a second touch', async () => {
    const { steps } = await write();
    const tag = makeTag({ techs: ['NfcA', 'NdefFormatable'] });
    await touch(tag);
    expect(steps).toEqual(['writing', 'again']);
    await touch(tag);
    expect([steps.at(-1), tag.text]).toEqual(['written', CODE]);
  });

  test.each([
    ['a read-only tag', { text: 'old', writable: false }],
    ['a bank card', { techs: ['NfcA', 'IsoDep'] }],
  ])('%s is refused untouched', async (_, made) => {
    const { steps } = await write();
    const tag = makeTag(made);
    await touch(tag);
    expect([steps, tag.attempts]).toEqual([['tag_read_only'], 0]);
  });

  test('a tag in use is written only after a yes, while it stays on the phone', async () => {
    const { steps, confirm } = await write(() => 'Take it from Nimal?');
    const tag = makeTag({ text: 'old' });
    await touch(tag);
    expect([steps, tag.text]).toEqual([['asking'], 'old']);
    await confirm();
    expect([steps.at(-1), tag.text]).toEqual(['written', CODE]);
  });

  test('a yes for one tag does not cover another', async () => {
    const { steps, confirm } = await write(() => 'Take it?');
    await touch(makeTag({ text: 'old' }));
    nfc.lift();
    await confirm();
    const other = makeTag({ id: '0411223344', text: 'other' });
    await touch(other);
    expect([steps, other.text]).toEqual([['asking', 'again', 'asking'], 'other']);
  });
});
