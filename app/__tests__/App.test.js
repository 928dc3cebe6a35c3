import { screen } from '@testing-library/react-native';
import { network } from './support/native/network';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

test('the app opens with no signal, still signed in and in its language', async () => {
  const phone = await renderApp(await startServer(), { as: 'collector', language: 'ta' });
  await phone.find('home.tabs.Home');

  network.setOnline(false);
  phone.restart();

  expect(await screen.findByRole('tab', { name: phone.t('home.tabs.Home') })).toBeSelected();
});
