import createApi from '../api/createApi';
import createClient from '../api/createClient';
import gzip from '../services/gzip';
import protectStorage from '../services/protectStorage';
import photoFiles from '../services/photos/files';
import randomBytes from '../services/randomBytes';
import openStorage from '../services/storage';
import onSyncHint from '../services/syncHints';
import { openChannel, withLock } from '../services/tabs';
import createEngine from '../sync/createEngine';
import createIds from '../sync/createIds';
import createScheduler from '../sync/createScheduler';
import createPhotos from '../sync/photos/createPhotos';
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
  const shared = {
    api,
    lock: (name, task) => withLock(`${accountKey}/${name}`, task),
    newId: createIds(randomBytes),
  };
  const photos = createPhotos({
    ...shared,
    files: photoFiles,
    storage: openStorage(`${accountKey}/photos`),
  });
  const engine = createEngine({
    ...shared,
    user,
    storage: openStorage(accountKey),
    uploads: photos,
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
      photos.start(engine, scheduler.syncNow),
      scheduler.start(),
      onSyncHint(scheduler.syncNow),
    ];
    return () => stops.forEach((stop) => stop());
  };

  return { api, engine, photos, syncNow: scheduler.syncNow, start };
};
