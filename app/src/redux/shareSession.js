import { openChannel } from '../services/tabs';
import { selectAccountKey, sessionShared } from './sessionSlice';

/** Makes signing in or out in one browser tab do the same in the rest. Returns the way to stop. */
export default (store) => {
  let accountKey = selectAccountKey(store.getState());
  const otherTabs = openChannel('session', (session) => {
    accountKey = selectAccountKey({ session });
    store.dispatch(sessionShared(session));
  });
  const unsubscribe = store.subscribe(() => {
    const { current, ended } = store.getState().session;
    const present = selectAccountKey(store.getState());
    if (present !== accountKey) otherTabs.post({ current, ended });
    accountKey = present;
  });
  return () => {
    unsubscribe();
    otherTabs.close();
  };
};
