import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bagCode } from '@tea-grower/domain/codes';
import { newGrowerOf, newUid, touch } from '../support/atScale';
import { makeTag, nfc } from '../support/native/nfc';
import { storage } from '../support/native/storage';
import renderApp from '../support/renderApp';
import startServer from '../support/startServer';

let server;
let dealer;

beforeAll(async () => {
  server = await startServer();
  dealer = await server.as('dealer');
});

const newBag = (label, nfcUid) => dealer.create('/bags', { label, nfcUid });

const uidOnRecord = async ({ id }) => (await dealer.get(`/bags/${id}`)).nfcUid;

const openSheet = async (bag, language) => {
  const phone = await renderApp(server, { as: 'collector', language });
  fireEvent.press(await phone.find('bags.title'));
  await phone.type('bags.search', bag.label);
  fireEvent.press(await screen.findByText(bag.label));
  await phone.press('bags.writeTag');
  return phone;
};

test('a read-only tag, a lost write and a tag pulled away are each told, and the next touch writes', async () => {
  const bag = await newBag('W1');
  const phone = await openSheet(bag, 'si');
  const pulled = makeTag({ id: newUid(), pulledMidWrite: true });

  await touch(makeTag({ id: newUid(), dropsWrites: true }));
  await phone.problem('tag_not_written');
  await touch(makeTag({ id: newUid(), writable: false }));
  await phone.problem('tag_read_only');
  await touch(pulled);
  await phone.problem('tag_not_written');
  expect(await uidOnRecord(bag)).toBeNull();

  await touch(pulled);
  await phone.find('bags.tagged');
  expect(pulled.text).toBe(bagCode(bag.id));
  await waitFor(async () => expect(await uidOnRecord(bag)).toBe(pulled.id));
});

test('a tag in use is left alone unless the user agrees, and then leaves its former bag', async () => {
  const grower = await newGrowerOf(dealer);
  const [former, bag] = [await newBag('W2', newUid()), await newBag('W3')];
  const taken = makeTag({ id: former.nfcUid, text: bagCode(former.id) });
  const phone = await openSheet(bag);
  const growersText = grower.tag.text;

  await touch(grower.tag);
  await phone.find('scanning.write.heldByGrower', grower);
  await phone.press('scanning.write.another');
  await touch(makeTag({ id: newUid(), text: 'Hotel room 12' }));
  await phone.find('scanning.write.inUse');
  await touch(taken);
  await phone.find('bags.heldBy', { number: former.label });
  await phone.press('scanning.write.anyway');
  await phone.find('scanning.write.again');
  await touch(taken);

  await waitFor(async () => expect(await uidOnRecord(bag)).toBe(taken.id));
  expect(await uidOnRecord(former)).toBeNull();
  expect([taken.text, grower.tag.text]).toEqual([bagCode(bag.id), growersText]);
});

test('a full phone says that a written tag is not on record, and takes it at the next touch', async () => {
  const bag = await newBag('W4');
  const phone = await openSheet(bag);
  const tag = makeTag({ id: newUid() });
  storage.setFull(true);
  await touch(tag);
  await phone.problem('storage_full');
  storage.setFull(false);
  await touch(tag);
  await waitFor(async () => expect(await uidOnRecord(bag)).toBe(tag.id));
});

test('with NFC off the sheet offers the settings, and listens once it is on', async () => {
  nfc.setEnabled(false);
  const phone = await openSheet(await newBag('W5'));
  await phone.find('scanning.write.off');
  await phone.press('scanning.turnOn');
  await waitFor(() => expect(nfc.settingsOpened()).toBe(true));
  nfc.setEnabled(true);
  await touch(makeTag({ id: newUid() }));
  await phone.find('bags.tagged');
});

test('a phone with no NFC says so', async () => {
  nfc.remove();
  await (await openSheet(await newBag('W6'), 'ta')).find('scanning.write.missing');
  expect(nfc.isListening()).toBe(false);
});
