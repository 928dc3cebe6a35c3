import { useEffect, useState } from 'react';
import newsOf from '@tea-grower/domain/news';
import { useT } from '../../i18n';
import { useAccount, useArrivals, useSyncNow, useSyncStatus } from '../../redux/hooks';
import Notifier from '../../services/notifier';

// The news is in the app either way, so a notification that cannot be shown is not an error.
const ignore = () => {};

/** Draws nothing. Shows one notification for each sync that brings news, and those that are pushed. */
const Notifications = () => {
  const t = useT();
  const account = useAccount();
  const syncNow = useSyncNow();

  useEffect(() => {
    Notifier.register(t('messages.news.channel')).catch(ignore);
  }, [t]);

  useEffect(
    () =>
      Notifier.onMessage(({ title, body }) => {
        Notifier.showLocal(title, body).catch(ignore);
        syncNow();
      }),
    [syncNow],
  );

  // A sync may bring several pages, so its arrivals are gathered until it ends.
  const syncing = useSyncStatus('syncing');
  const [gathered, setGathered] = useState([]);
  useArrivals((arrivals) => setGathered((earlier) => earlier.concat(arrivals)));
  useEffect(() => {
    if (syncing || gathered.length === 0) return;
    setGathered((present) => present.slice(gathered.length));
    const lines = newsOf(gathered, account).map(({ topic, count, kg, name }) =>
      t(`messages.news.${topic}`, { count, name, kg: t.kg(kg) }),
    );
    if (lines.length > 0) Notifier.showLocal(t('common.appName'), lines.join('\n')).catch(ignore);
  }, [syncing, gathered, account, t]);

  return null;
};

export default Notifications;
