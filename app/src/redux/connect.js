import createApi from '../api/createApi';
import createClient from '../api/createClient';
import gzip from '../services/gzip';
import protectStorage from '../services/protectStorage';
import randomBytes from '../services/randomBytes';
import openStorage from '../services/storage';
import onSyncHint from '../services/syncHints';
import { openChannel, withLock } from '../services/tabs';
import createEngine from '../sync/createEngine';
import createIds from '../sync/createIds';
import createScheduler from '../sync/createScheduler';
import { selectAccountKey, selectSession, sessionEnded, signedIn } from './sessionSlice';
import { selectLanguage } from './settingsSlice';

export const clientFor = (store, address) =>
  createClient({ address, gzip, language: () => selectLanguage(store.getState()) });

/** Joins the signed-in account's API, engine and scheduler to this device. */
export default (store) => {
  const accountKey = selectAccountKey(store.getState());
  const { address, user } = selectSession(store.getState());
  const api = createApi(clientFor(store, address), {
    read: () =>
      selectAccountKey(store.getState()) === accountKey && selectSession(store.getState()),
    renew: (reply) => store.dispatch(signedIn({ ...reply, address })),
    end: () => store.dispatch(sessionEnded()),
  });
  const engine = createEngine({
    user,
    api,
    storage: openStorage(accountKey),
    lock: (name, task) => withLock(`${accountKey}/${name}`, task),
    newId: createIds(randomBytes),
  });
  const scheduler = createScheduler(engine);

  const start = () => {
    // A store that cannot be read is reported by the sync that follows.
    const catchUp = () => engine.replica.transact().catch(() => {});
    catchUp();
    protectStorage();
    const otherTabs = openChannel(accountKey, catchUp);
    const stops = [
      engine.on('written', otherTabs.post),
      otherTabs.close,
      scheduler.start(),
      onSyncHint(scheduler.syncNow),
    ];
    return () => stops.forEach((stop) => stop());
  };

  return { api, engine, syncNow: scheduler.syncNow, start };
};
