/* fixtures/make.js runs this in Jest, where the whole app has a phone to write to. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { gallery } from './native/gallery';
import { network } from './native/network';
import { ADDRESS, keepDevice, PICTURE, serveRelease } from './releasedDevice';
import renderApp from './renderApp';

jest.unmock('../../src/services/storage');

test('a grower who reads Tamil dismisses the guide, and applies offline with a photo', async () => {
  await serveRelease(version);
  const phone = await renderApp({ url: ADDRESS }, { as: 'grower', language: 'ta' });
  const chooseFirst = (key) => {
    fireEvent.press(screen.getByRole('button', { name: phone.t(key) }));
    fireEvent(screen.getByTestId('ios_picker'), 'change', { nativeEvent: { newIndex: 1 } });
    fireEvent.press(screen.getByText(phone.t('common.done')));
  };
  await phone.find('guide.invitation');
  await phone.press('guide.dismiss');
  await screen.findByRole('button', { name: phone.t('sync.state.done') });
  act(() => network.setOnline(false));

  fireEvent.press(screen.getAllByText(phone.t('home.tabs.Requests')).at(-1));
  await phone.press('requests.add');
  fireEvent.press(await phone.find('requests.purposes.subsidy'));
  await phone.type('requests.amountAsked', '45,678');
  chooseFirst('requests.scheme');
  chooseFirst('requests.land');
  gallery.choose([PICTURE]);
  await phone.press('photos.gallery');
  await phone.find('photos.counted', { value: 1, most: 10 });
  await phone.press('requests.send');
  await screen.findAllByText(phone.t('shared.sync.waiting'));
  keepDevice(version);
});
