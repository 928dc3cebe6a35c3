import { useCallback, useState, useRef } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useApi, useSyncNow } from '../../redux/hooks';

/** What the server would put in a month's next run: `{ preview, problem, refresh }`. */
export default (month) => {
  const api = useApi();
  const syncNow = useSyncNow();
  const [answer, setAnswer] = useState({});
  const latest = useRef();

  const refresh = useCallback(async () => {
    // A price that was set a moment ago may still be in the queue.
    const asking = syncNow().then(() => api.get('/payouts/preview', { params: { month } }));
    latest.current = asking;
    const outcome = await asking.then(
      (preview) => ({ preview }),
      (problem) => ({ problem }),
    );
    if (latest.current === asking) setAnswer({ month, ...outcome });
  }, [api, syncNow, month]);

  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );
  return { ...(answer.month === month && answer), refresh };
};
