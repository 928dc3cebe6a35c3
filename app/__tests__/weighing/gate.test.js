import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bagCode, growerCode, growerTagCode } from '@tea-grower/domain/codes';
import { bagName } from '@tea-grower/domain/records/bags';
import { Share, Vibration } from 'react-native';
import { keys, named, newGrowerOf, newUid, openGate, save, touch } from '../support/atScale';
import { camera } from '../support/native/camera';
import { location } from '../support/native/location';
import { network } from '../support/native/network';
import { makeTag, nfc } from '../support/native/nfc';
import { storage } from '../support/native/storage';
import startServer from '../support/startServer';

let server;
let dealer;

beforeAll(async () => {
  server = await startServer();
  dealer = await server.as('dealer');
});

afterEach(() => jest.clearAllMocks());

test('the main job: a tag, a weight and a receipt with no signal, then one verified entry', async () => {
  const owner = await server.as('grower');
  const { cursor } = await owner.changes('/leaf-entries');
  const tag = makeTag({ id: newUid(), text: growerTagCode(owner.user.growerId) });
  const grower = await dealer.put(`/growers/${owner.user.growerId}`, { nfcTagUid: tag.id });
  const phone = await openGate(server, { language: 'si' });
  network.setOnline(false);

  await touch(tag);
  await named(grower.name);
  location.fix(6.7771, 80.3686);
  keys('22');
  await phone.type('weighing.fields.bagCount', '2');
  await phone.type('weighing.fields.tarePerBagKg', '1');
  await phone.type('weighing.fields.deductionPct', '5');
  save();
  save();
  await phone.find('weighing.receipt.waiting');
  await screen.findByText('6.77710, 80.36860');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await phone.press('common.share');
  expect(share.mock.calls[0][0].message).toContain('19.0');

  phone.restart();
  await phone.find('weighing.day.waiting', { count: 1 });
  network.setOnline(true);
  await waitFor(async () => {
    const { items } = await owner.changes('/leaf-entries', cursor);
    expect(items).toMatchObject([{ kg: 19, source: 'weighing' }]);
  });
});

test('acceptance check 4: the same tag twice within a second loads the grower once, with no error', async () => {
  const { name, tag } = await newGrowerOf(dealer);
  const phone = await openGate(server);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await touch(tag);
  await named(name);
  keys('21');
  clock.mockReturnValue(Date.now() + 900);
  nfc.touch(tag);
  // Tags are handled in order, so the repeat has been dealt with once this one is.
  nfc.touch(makeTag({ id: newUid(), text: bagCode('some-bag') }));
  await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(2));
  fireEvent.press(screen.getByTestId('linked-bags'));
  await phone.find('weighing.bags.bag', { number: bagName({ id: 'some-bag' }) });
  clock.mockRestore();

  expect(Vibration.vibrate.mock.calls).toEqual([[[0]], [[0]]]);
  expect(screen.getByTestId('grossKg')).toHaveDisplayValue('21');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('blank, foreign, unknown, unreadable and replaced tags are each explained', async () => {
  const grower = await newGrowerOf(dealer);
  const phone = await openGate(server, { language: 'ta' });
  const cases = {
    tag_blank: {},
    tag_foreign: { text: 'Hotel room 12' },
    grower_unknown: { text: growerTagCode('nobody-here') },
    bag_not_grower: { text: bagCode('some-bag') },
    tag_not_read: { text: growerTagCode(grower.id), uncached: true, failures: 2 },
  };
  for (const [code, tag] of Object.entries(cases)) {
    await touch(makeTag({ id: newUid(), ...tag }));
    await phone.problem(code);
  }

  await touch(makeTag({ id: newUid(), text: growerTagCode(grower.id) }));
  await phone.find('scanning.stale.title', { name: grower.name });
  await phone.press('scanning.stale.yes');
  await named(grower.name);
});

test('the radio and the GPS stop when the screen is left, and a draft outlives the app', async () => {
  const [first, second] = [await newGrowerOf(dealer), await newGrowerOf(dealer)];
  const phone = await openGate(server);
  await touch(first.tag);
  await named(first.name);
  keys('18+');
  await touch(second.tag);
  await phone.problem('finish_first', { name: second.name });

  await phone.press('common.back');
  await phone.find('weighing.day.unfinished', { name: first.name });
  await waitFor(() => expect([nfc.isListening(), location.isWatching()]).toEqual([false, false]));
  phone.restart();
  await phone.press('weighing.weigh');
  await named(first.name);
  expect(screen.getByTestId('grossKg')).toHaveDisplayValue('18+');
});

test('a phone that is full says so, and keeps the weighing on the screen', async () => {
  const { name, tag } = await newGrowerOf(dealer);
  const phone = await openGate(server);
  await touch(tag);
  await named(name);
  storage.setFull(true);
  keys('18');
  save();
  await phone.problem('storage_full');
  expect(screen.getByTestId('grossKg')).toHaveDisplayValue('18');
  storage.setFull(false);
  save();
  await phone.find('weighing.receipt.sent');
});

test('with NFC off the settings are offered, and a code in view of the camera counts once', async () => {
  const { id, name } = await newGrowerOf(dealer);
  nfc.setEnabled(false);
  const phone = await openGate(server);
  await phone.press('scanning.turnOn');
  await waitFor(() => expect(nfc.settingsOpened()).toBe(true));

  await phone.press('scanning.useCamera');
  await waitFor(() => expect(camera.isLooking()).toBe(true));
  camera.show(growerCode(id));
  await named(name);
  keys('18');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  save();
  await waitFor(() => expect(camera.isLooking()).toBe(true));
  camera.show(growerCode(id));
  camera.show('https://example.com');
  await phone.problem('code_foreign');
  clock.mockRestore();
  expect(screen.getByTestId('receipt')).toBeOnTheScreen();
});

test('with no NFC and the camera refused, a book number finds the grower', async () => {
  const { name, leafBookNo } = await newGrowerOf(dealer);
  nfc.remove();
  camera.setPermission('denied');
  const phone = await openGate(server);
  await phone.find('scanning.camera.denied');
  await phone.type('scanning.search', leafBookNo);
  fireEvent(screen.getByTestId('grower-search'), 'submitEditing', {
    nativeEvent: { text: leafBookNo },
  });
  await named(name);
});
