import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { growerTagCode } from '@tea-grower/domain/codes';
import { makeTag, nfc } from './native/nfc';
import renderApp from './renderApp';

let made = 0;

export const newUid = () => {
  made += 1;
  return `04AB0000${String(made).padStart(6, '0')}`;
};

/** A grower of the dealer's with no history, and the tag that was issued to them. */
export const newGrowerOf = async (dealer) => {
  const nfcTagUid = newUid();
  const fields = { name: `Grower ${made}`, leafBookNo: `90${made}`, nfcTagUid };
  const grower = await dealer.create('/growers', { ...fields, centerId: dealer.user.centerIds[0] });
  return { ...grower, tag: makeTag({ id: nfcTagUid, text: growerTagCode(grower.id) }) };
};

/** The collector's phone, downloaded and waiting for a card. */
export const openGate = async (server, options) => {
  const phone = await renderApp(server, { as: 'collector', ...options });
  await within(await screen.findByTestId('today-kg')).findByText(/\d\.\d/);
  await phone.press('weighing.weigh');
  await screen.findByTestId('scan-panel');
  return phone;
};

export const touch = async (tag) => {
  await waitFor(() => expect(nfc.isListening()).toBe(true));
  nfc.touch(tag);
};

export const named = (name) => screen.findByRole('heading', { name });

export const keys = (typed) =>
  [...typed].forEach((key) => fireEvent.press(screen.getByTestId(`key-${key}`)));

export const save = () => fireEvent.press(screen.getByTestId('save-weighing'));
