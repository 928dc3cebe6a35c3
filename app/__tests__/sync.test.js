import { fireEvent, screen } from '@testing-library/react-native';
import { network } from './support/native/network';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

test('signing out says how many changes are unsent, and keeps them from the next person', async () => {
  const server = await startServer();
  const phone = await renderApp(server, { as: 'collector', language: 'ta' });
  const cloud = (state, number) =>
    screen.findByRole('button', { name: phone.t(`sync.state.${state}`, { number }) });
  const signOut = async (message, number) => {
    await phone.press('home.profile');
    // `phone.press` would wait for the question to be answered.
    fireEvent.press(await screen.findByRole('button', { name: phone.t('accounts.signOut') }));
    await phone.find(`sync.signOut.${message}`, { number });
    const buttons = screen.getAllByRole('button', { name: phone.t('sync.signOut.confirm') });
    fireEvent.press(buttons.at(-1));
    await screen.findByTestId('screen-SignIn');
  };
  const storedLanguage = async () => (await server.as('collector')).user.language;
  await cloud('done');

  // A choice of language is a change to the account.
  network.setOnline(false);
  await phone.press('home.profile');
  for (const name of ['සිංහල', 'தமிழ்']) {
    fireEvent.press(await screen.findByTestId('language'));
    fireEvent.press(await screen.findByText(name));
  }
  phone.restart();
  await cloud('waiting', 2);
  await signOut('unsent', 2);

  network.setOnline(true);
  await phone.signIn('dealer');
  await cloud('done');
  await signOut('allSent');
  expect(await storedLanguage()).toBe('en');

  await phone.signIn('collector');
  await cloud('done');
  expect(await storedLanguage()).toBe('ta');
});
