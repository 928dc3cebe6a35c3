import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

// FlashList's Jest setup makes every row this high.
const ROW_HEIGHT = 100;

test('on a phone, a stop dragged past the next one changes places with it', async () => {
  const phone = await renderApp(await startServer(), { as: 'collector' });
  await phone.press('routes.title');
  await screen.findByText('1. Sunil Perera');
  await screen.findByTestId('drag-1');
  fireGestureHandler(getByGestureTestId('drag-1'), [
    { translationY: 0 },
    { translationY: ROW_HEIGHT * 1.5 },
  ]);
  expect(await screen.findByText('2. Sunil Perera')).toBeTruthy();
  expect(screen.getByText('1. Kamala Herath')).toBeTruthy();
});
