import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { growerTagCode } from '@tea-grower/domain/codes';
import { network } from '../support/native/network';
import { makeTag, nfc } from '../support/native/nfc';
import { printer } from '../support/native/printer';
import renderApp from '../support/renderApp';
import startServer from '../support/startServer';

let server;
let dealer;

beforeAll(async () => {
  server = await startServer();
  dealer = await server.as('dealer');
});

const addGrower = (fields) =>
  dealer.create('/growers', { centerId: dealer.user.centerIds[0], ...fields });

const openGrower = async (as, { name }) => {
  const phone = await renderApp(server, { as });
  fireEvent.press(await screen.findByText(phone.t('home.tabs.Growers')));
  await phone.type('scanning.search', name);
  fireEvent.press(await screen.findByText(name));
  await phone.find('registry.weigh');
  return phone;
};

test('a tag changes hands with no signal, after its present holder is named', async () => {
  const nfcTagUid = '04AB00000000AA';
  const holder = await addGrower({ name: 'Old Holder', nfcTagUid });
  const next = await addGrower({ name: 'Next Holder' });
  const tag = makeTag({ id: nfcTagUid, text: growerTagCode(holder.id) });
  const phone = await openGrower('dealer', next);
  network.setOnline(false);

  await phone.press('registry.tag.issue');
  await waitFor(() => expect(nfc.isListening()).toBe(true));
  nfc.touch(tag);
  await phone.find('scanning.write.heldByGrower', holder);
  await phone.press('scanning.write.anyway');
  await phone.find('scanning.write.again');
  nfc.touch(tag);
  await phone.find('registry.tag.replace');
  network.setOnline(true);

  await waitFor(async () =>
    expect((await dealer.get(`/growers/${next.id}`)).nfcTagUid).toBe(nfcTagUid),
  );
  expect((await dealer.get(`/growers/${holder.id}`)).nfcTagUid).toBeNull();
  expect(Buffer.from(tag.records[0].payload).toString()).toContain(growerTagCode(next.id));
});

test('a phone makes a PDF of one card, in the grower’s language', async () => {
  const grower = await addGrower({ name: 'Card Holder', leafBookNo: '77', language: 'si' });
  const phone = await openGrower('dealer', grower);

  await phone.press('registry.cards.printOne');

  await waitFor(() => expect(printer.shared).toHaveLength(1));
  expect(JSON.stringify(printer.pages[0])).toContain('පොත 77');
});

test('a collector finds and opens a grower, and is offered no way to edit', async () => {
  const { t } = await openGrower('collector', { name: 'Kamala Herath' });
  for (const key of ['registry.edit', 'registry.tag.issue', 'registry.claim.issue']) {
    expect(screen.queryByRole('button', { name: t(key) })).toBeNull();
  }
});
