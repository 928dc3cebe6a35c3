import { act, screen, waitFor } from '@testing-library/react-native';
import { threadIdOf } from '@tea-grower/domain/records/messages';
import { fireMessage } from '../src/services/notifier';
import { notifications } from './support/native/notifications';
import renderApp from './support/renderApp';
import startServer from './support/startServer';

const shown = () => notifications.shown.map(({ title, body }) => [title, body]);

test('a push is shown, and the sync that it starts is summed up once, in the user’s language', async () => {
  const server = await startServer();
  const { t, press } = await renderApp(server, { as: 'grower', language: 'ta' });
  await press('money.reports');
  await screen.findByTestId('profit');
  expect(shown()).toEqual([]);

  const [grower, collector, inspector] = await Promise.all(
    ['grower', 'collector', 'inspector'].map(server.as),
  );
  const { growerId } = grower.user;
  for (const grossKg of [10, 20, 12.5]) {
    await collector.create('/weighings', { growerId, grossKg, bagCount: 0, tarePerBagKg: 0 });
  }
  const threadId = threadIdOf({ growerId, otherId: inspector.user.id });
  await inspector.create('/messages', { threadId, text: 'Friday' });
  await grower.create('/messages', { threadId, text: 'From my other phone' });
  await act(async () => fireMessage({ title: 'Factory', body: 'Closed tomorrow' }));

  const summary = [
    t('messages.news.weighing', { count: 3, kg: t.kg(42.5) }),
    t('messages.news.message', { count: 1, name: inspector.user.name }),
  ];
  await waitFor(() =>
    expect(shown()).toEqual([
      ['Factory', 'Closed tomorrow'],
      [t('common.appName'), summary.join('\n')],
    ]),
  );
});
