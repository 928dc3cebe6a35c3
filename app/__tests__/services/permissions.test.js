import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import QrCamera from '../../src/services/camera/QrCamera';
import { watchLocation } from '../../src/services/location';
import { camera } from '../support/native/camera';
import { location } from '../support/native/location';
import { permissions } from '../support/native/permissions';

const dialogs = (count) => waitFor(() => expect(permissions.asked).toHaveLength(count));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Object.assign(permissions, { isManual: true, asked: [] });
});

afterEach(() => jest.restoreAllMocks());

test('a first weighing on Android asks for the location and then the camera, and hears both answers', async () => {
  camera.setPermission('not-determined');
  const onState = jest.fn();
  const stop = watchLocation();
  render(<QrCamera onState={onState} />);
  await dialogs(1);
  permissions.answer(true);
  await dialogs(2);
  expect([location.isWatching(), onState.mock.calls]).toEqual([true, []]);
  permissions.answer(false);
  await waitFor(() => expect(onState).toHaveBeenCalledWith('denied'));
  stop();
});

test('the GPS stays off if its screen was left during the question, and a refusal is told', async () => {
  watchLocation()();
  await dialogs(1);
  permissions.answer(true);
  const onProblem = jest.fn();
  const stop = watchLocation({ onProblem });
  await dialogs(2);
  permissions.answer(false);
  await waitFor(() => expect(onProblem).toHaveBeenCalledTimes(1));
  expect([onProblem.mock.calls[0][0].code, location.isWatching()]).toEqual([
    'location_denied',
    false,
  ]);
  stop();
});
