import { useApi, useSyncNow } from '../../redux/hooks';

/** Gives a function that posts a command which cannot wait in the queue, and fetches its effects. */
export default () => {
  const api = useApi();
  const syncNow = useSyncNow();
  return async (path, body) => {
    const reply = await api.post(path, body);
    await syncNow();
    return reply;
  };
};
