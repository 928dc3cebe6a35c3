import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { readFileSync } from 'node:fs';
import { camera } from './support/native/camera';
import { files } from './support/native/files';
import { gallery } from './support/native/gallery';
import { network } from './support/native/network';
import { webView } from './support/native/webView';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

global.FormData = NativeFormData;

const PICTURE = readFileSync(require.resolve('../../server/photos/sample.png'));
const TAKEN = Buffer.concat([PICTURE, Buffer.from('taken')]);
const STROKE = [
  { x: 20.2, y: 90 },
  { x: 120, y: 40.6 },
];

test('a report made offline with the camera, gallery and pad outlives the cache and a restart', async () => {
  const server = await startServer();
  const phone = await renderApp(server, { as: 'inspector' });
  const problem = (code) => screen.findByText(phone.t.problem({ code }));
  fireEvent.press(await screen.findByText(/Galkanda/));
  await phone.press('inspections.write');
  act(() => network.setOnline(false));
  await phone.type('inspections.findings', 'Corner stones found.');
  fireEvent.press(screen.getByText(phone.t('inspections.choices.approved')));

  camera.setPermission('denied');
  await phone.press('photos.camera');
  await phone.find('photos.noCamera');
  await phone.press('common.close');
  camera.setPermission('authorized');
  camera.pointAt(TAKEN);
  await phone.press('photos.camera');
  await phone.press('photos.take');
  await phone.find('photos.counted', { value: 1, most: 10 });
  expect(camera.saved).toEqual([{ width: 960, height: 1280, format: 'jpg', quality: 70 }]);

  gallery.fail();
  await phone.press('photos.gallery');
  await problem('photo_failed');
  gallery.choose([PICTURE]);
  await phone.press('photos.gallery');
  await phone.find('photos.counted', { value: 2, most: 10 });
  expect(gallery.nativeModule.launchImageLibrary.mock.lastCall[0]).toMatchObject({
    selectionLimit: 9,
    maxWidth: 1280,
  });

  for (const signer of ['inspections.inspectorSig', 'inspections.growerSig']) {
    fireEvent.press(screen.getByRole('button', { name: new RegExp(phone.t(signer)) }));
    act(() => webView.sign([STROKE.slice(0, 1)]));
    await phone.press('common.done');
    await problem('signature_needed');
    act(() => webView.sign([STROKE]));
    await phone.press('common.done');
  }
  await phone.press('inspections.submit');
  await phone.find('shared.sync.waiting');

  files.emptyCache();
  act(() => network.setOnline(true));
  phone.restart();
  const grower = await server.as('grower');
  const report = await waitFor(async () => {
    const reports = await grower.list('/inspections');
    expect(reports).toHaveLength(2);
    return reports.find(({ landName }) => landName === 'Galkanda');
  });
  expect(await Promise.all(report.photoUrls.map((url) => grower.get(url)))).toEqual([
    TAKEN,
    PICTURE,
  ]);
  expect(report.growerSig).toContain('<path d="M20 90L120 41"');
});
