import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { bagCode, growerTagCode } from '@tea-grower/domain/codes';
import { receiptNumber, totalsOf } from '@tea-grower/domain/receipt';
import { dayOf, today } from '@tea-grower/domain/calendar';
import { Vibration } from 'react-native';
import { keys, named, newGrowerOf, newUid, openGate, save, touch } from '../support/atScale';
import { makeTag } from '../support/native/nfc';
import renderApp from '../support/renderApp';
import startServer from '../support/startServer';

let server;
let dealer;
let collector;
let office;

beforeAll(async () => {
  server = await startServer();
  [dealer, collector, office] = await Promise.all(
    ['dealer', 'collector', 'factory'].map(server.as),
  );
});

afterEach(() => jest.clearAllMocks());

const measure = (grossKg) => ({ grossKg, bagCount: 1, tarePerBagKg: 1 });

const weighAs = (account, grower, grossKg, fields) =>
  account.create('/weighings', { growerId: grower.id, ...measure(grossKg), ...fields });

const weighingsWhere = async (isWanted) => (await office.list('/weighings')).filter(isWanted);

const scanBag = async (id) => {
  const buzzes = Vibration.vibrate.mock.calls.length;
  await touch(makeTag({ id: newUid(), text: bagCode(id) }));
  await waitFor(() => expect(Vibration.vibrate.mock.calls.length).toBeGreaterThan(buzzes));
};

test('a bag scanned while a weight is questioned is shown, and then saved with it', async () => {
  const grower = await newGrowerOf(dealer);
  const phone = await openGate(server);
  await touch(grower.tag);
  await named(grower.name);
  keys('250');
  save();
  await phone.find('weighing.doubt.save');
  await scanBag('late-bag');
  await phone.press('weighing.doubt.save');
  await phone.problem('bag_added');

  save();
  await phone.press('weighing.doubt.save');
  await phone.find('weighing.receipt.sent');
  expect(await weighingsWhere(({ growerId }) => growerId === grower.id)).toMatchObject([
    { grossKg: 250, bagIds: ['late-bag'] },
  ]);
});

test('so is a bag scanned while a lorry check is questioned', async () => {
  const { id } = await office.create('/bags', { label: 'Checked' });
  const check = { check: true, stage: 'factory_gate', collectorId: collector.user.id };
  await office.create('/weighings', { ...check, ...measure(20), bagIds: [id] });
  const phone = await renderApp(server, { as: 'factory' });
  await within(await screen.findByTestId('today-kg')).findByText(/\d\.\d/);
  await phone.press('bags.gate.check');
  fireEvent.press(await screen.findByText(collector.user.name));
  await screen.findByTestId('grossKg');
  await scanBag(id);
  keys('43');
  save();
  await phone.find('weighing.doubt.save');
  await scanBag('second-bag');
  await phone.press('weighing.doubt.save');
  await phone.problem('bag_added');

  save();
  await phone.press('weighing.doubt.save');
  await waitFor(async () =>
    expect(await weighingsWhere((one) => one.check && one.grossKg === 43)).toMatchObject([
      { bagIds: [id, 'second-bag'], bagCount: 2 },
    ]),
  );
});

test('a tag that changed hands unknown to this phone does not find its former holder', async () => {
  const [former, next] = [await newGrowerOf(dealer), await newGrowerOf(dealer)];
  const phone = await openGate(server);
  await touch(makeTag({ id: former.tag.id, text: growerTagCode(next.id) }));
  await phone.find('scanning.stale.title', next);
  await phone.press('scanning.stale.yes');
  await named(next.name);
});

test('a replacement is questioned as a first weighing is', async () => {
  const grower = await newGrowerOf(dealer);
  const phone = await openGate(server);
  await touch(grower.tag);
  await named(grower.name);
  keys('25');
  save();
  await phone.press('weighing.void.open');
  fireEvent.press(await phone.find('weighing.void.reasons.weight'));
  await phone.press('weighing.void.again');
  fireEvent.changeText(await screen.findByTestId('grossKg'), '265');
  save();
  await phone.press('weighing.doubt.check');
  await act(async () => fireEvent.changeText(screen.getByTestId('grossKg'), '25.2'));
  save();
  await waitFor(async () => {
    const standing = await weighingsWhere((one) => one.growerId === grower.id && !one.voided);
    expect(standing).toMatchObject([{ grossKg: 25.2 }]);
  });
});

test('a weighing that the office corrected stays in its collector’s day', async () => {
  const grower = await newGrowerOf(dealer);
  const { id } = await weighAs(collector, grower, 30);
  const replacement = { id: 'office-correction', ...measure(33) };
  await dealer.post(`/weighings/${id}/void`, { reason: 'Misread', replacement });
  const carried = await weighingsWhere(
    (one) => one.collectorId === collector.user.id && dayOf(one.at) === today(),
  );

  const { t } = await renderApp(server, { as: 'collector' });
  const netKg = t.kg(totalsOf(carried).netKg);
  await within(await screen.findByTestId('today-kg')).findByText(netKg);
  fireEvent.press(screen.getByText(t('home.tabs.DaySheet')));
  await within(await screen.findByTestId('day-totals')).findByText(netKg);
});

test('the gate points out a direct delivery whose field weighing came in after it', async () => {
  const grower = await newGrowerOf(dealer);
  const direct = await weighAs(office, grower, 31);
  await weighAs(collector, grower, 32, { at: direct.at });

  const phone = await renderApp(server, { as: 'factory' });
  fireEvent.press(await phone.find('bags.gate.title'));
  await phone.find('bags.gate.alsoInField', { name: grower.name, kg: phone.t.kg(31) });
  await phone.press('leafBook.queries.receipt');
  await screen.findByText(receiptNumber(direct.id));
});

test('a grower is offered no link to a replacement in someone else’s book', async () => {
  const owner = await server.as('grower');
  const other = await newGrowerOf(dealer);
  const { id } = await weighAs(collector, { id: owner.user.growerId }, 88.8);
  const replacement = { id: 'for-another', ...measure(88.8) };
  await dealer.post(`/weighings/${id}/void`, { reason: 'Who', replacement, growerId: other.id });

  const phone = await renderApp(server, { as: 'grower' });
  fireEvent.press((await screen.findAllByText(phone.t('leafBook.title')))[0]);
  fireEvent.press(await screen.findByText(phone.t.kg(87.8)));
  await phone.find('weighing.receipt.number');
  const link = phone.t('weighing.receipt.replacedBy', { number: receiptNumber(replacement.id) });
  expect(screen.queryByRole('button', { name: link })).toBeNull();
});
