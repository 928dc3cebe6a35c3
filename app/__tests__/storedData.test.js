import { act, render, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import App from '../App';
import { network } from './support/native/network';
import { FIXTURES, loadDevice, PICTURE, serveRelease } from './support/releasedDevice';
import { phoneIn } from './support/renderApp';

// The stores keep the names that they have on a phone.
jest.unmock('../src/services/storage');

global.FormData = NativeFormData;

const releases = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

test.each(releases)(
  'a phone of %s keeps its settings, and sends its waiting photo',
  async (release) => {
    const server = await serveRelease(release);
    loadDevice(release);
    network.setOnline(false);
    render(<App />);
    const phone = phoneIn('ta');
    await screen.findByRole('button', { name: phone.t('sync.state.waiting', { number: 1 }) });
    expect(screen.queryByText(phone.t('guide.invitation'))).toBeNull();

    // Its session is not in the release's database, and by now would have expired anyway.
    act(() => network.setOnline(true));
    await phone.find('entry.sessionEnded');
    await phone.signIn('grower');
    await screen.findByRole('button', { name: phone.t('sync.state.done') });

    const grower = await server.as('grower');
    const sent = (await grower.list('/requests')).filter(
      ({ payload }) => payload.amountLkr === 45_678,
    );
    expect(sent).toHaveLength(1);
    expect(await grower.get(sent[0].payload.photoUrls[0])).toEqual(PICTURE);
  },
);
