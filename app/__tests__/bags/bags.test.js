import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { bagCode } from '@tea-grower/domain/codes';
import { network } from '../support/native/network';
import { makeTag, nfc } from '../support/native/nfc';
import renderApp from '../support/renderApp';
import startServer from '../support/startServer';

let server;
let collector;

beforeEach(async () => {
  server = await startServer();
  collector = await server.as('collector');
});

const openHome = async (as) => {
  const phone = await renderApp(server, { as });
  await within(await screen.findByTestId('today-kg')).findByText(/\d\.\d/);
  return phone;
};

const touch = async (tag) => {
  await waitFor(() => expect(nfc.isListening()).toBe(true));
  nfc.touch(tag);
};

const onServer = async (label) =>
  (await collector.list('/bags')).find((bag) => bag.label === label);

/** A bag that the collector has filled today, and its tag. */
const filledBag = async (label, uid, grossKg) => {
  const { id } = await collector.create('/bags', { label });
  const { growerId } = (await server.as('grower')).user;
  const measure = { grossKg, bagCount: 1, tarePerBagKg: 0.5, deductionPct: 10 };
  await collector.create('/weighings', { ...measure, growerId, bagIds: [id] });
  return { number: label, tag: makeTag({ id: uid, text: bagCode(id) }) };
};

test('a new bag gets its id written to a tag, and a number in use is refused', async () => {
  const phone = await openHome('collector');
  await phone.press('bags.title');
  await phone.press('bags.add');
  await phone.type('bags.label', 'kg-01');
  await phone.press('common.save');
  await screen.findByText(phone.t.problem({ code: 'bag_number_taken' }));
  await phone.type('bags.label', 'KG-77');
  await phone.press('common.save');

  await phone.press('bags.writeTag');
  const tag = makeTag({ id: '04AA0000000077' });
  await phone.find('scanning.touch');
  await touch(tag);

  await phone.find('bags.tagged');
  await waitFor(async () => expect((await onServer('KG-77'))?.nfcUid).toBe(tag.id));
  const { id } = await onServer('KG-77');
  expect(Buffer.from(tag.records[0].payload).toString()).toContain(bagCode(id));
});

test('a scanned bag opens with its history, and is emptied with no signal', async () => {
  const { id } = await onServer('KG-02');
  const phone = await openHome('collector');
  await phone.press('bags.title');
  await screen.findByText('KG-02');
  network.setOnline(false);

  await touch(makeTag({ id: '04AA0000000001', text: bagCode('another-factorys') }));
  await screen.findByText(phone.t.problem({ code: 'bag_unknown' }));
  await touch(makeTag({ id: '04AA0000000002', text: bagCode(id) }));
  await phone.find('bags.steps.check', { name: 'Dilani Silva' });
  await phone.press('bags.markEmpty');

  await within(screen.getByTestId('bag-state')).findByText(phone.t('bags.status.empty'));
  await phone.find('bags.steps.empty', { name: 'Nimal Bandara' });
  expect((await onServer('KG-02')).status).toBe('received');
  network.setOnline(true);
  await waitFor(async () => expect((await onServer('KG-02')).status).toBe('empty'));
});

test('a lorry is checked load by load, and compared before the water deduction', async () => {
  const first = await filledBag('L-1', '04AA0000000011', 20.5);
  const second = await filledBag('L-2', '04AA0000000012', 30.5);
  const phone = await openHome('factory');
  const { t } = phone;
  const weighLoad = async ({ tag, number }, grossKg) => {
    await screen.findByTestId('linked-bags');
    await touch(tag);
    await phone.press('weighing.bags.title');
    await phone.find('weighing.bags.bag', { number });
    await phone.press('common.done');
    fireEvent.changeText(screen.getByTestId('grossKg'), grossKg);
    fireEvent.press(screen.getByTestId('save-weighing'));
  };

  await phone.press('bags.gate.check');
  fireEvent.press(await screen.findByText('Nimal Bandara'));
  await weighLoad(first, '20');
  await phone.find('bags.gate.bagsAway', { away: 1, bags: 2 });
  await phone.find('bags.gate.unscanned', { numbers: 'L-2' });

  await phone.press('bags.gate.checkThis');
  await weighLoad(second, '30.3');
  await phone.find('bags.gate.allArrived', { bags: 2 });
  const lorry = within(screen.getByTestId('lorry'));
  for (const figure of [t.kg(50), t.kg(49.3), `−${t.kg(0.7)}`]) {
    expect(lorry.getByText(figure)).toBeTruthy();
  }
  await waitFor(async () => expect((await onServer('L-2')).status).toBe('received'));

  await phone.press('bags.gate.check');
  fireEvent.press(await screen.findByText('Nimal Bandara'));
  // Another UID, since a repeat of the first within 2 s would be ignored.
  await weighLoad({ ...first, tag: { ...first.tag, id: '04AA0000000013' } }, '20');
  await phone.find('bags.check.again', { number: 1 });
});
