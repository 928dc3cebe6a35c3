import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files } from './support/native/files';
import { printer } from './support/native/printer';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

test('a phone generates a run, and offers its file on the share sheet', async () => {
  const server = await startServer();
  const { t, press } = await renderApp(server, { as: 'factory' });
  await press('money.payouts');
  // The button stays busy until the question is answered.
  fireEvent.press(await screen.findByRole('button', { name: t('money.generate') }));
  await press('money.generateNow');
  await press('money.export');

  await waitFor(() => expect(printer.shared).toHaveLength(1));
  const [[path, bytes]] = files.written;
  expect(path).toMatch(/^\/cache\/payouts-\d{4}-\d\d-1\.xlsx$/);
  expect(JSON.stringify(printer.shared[0])).toContain(`file://${path}`);
  // A zip's first entry and its closing record: the bytes came through whole.
  expect([bytes.readUInt32LE(0), bytes.readUInt32LE(bytes.length - 22)]).toEqual([
    0x04034b50, 0x06054b50,
  ]);
});
