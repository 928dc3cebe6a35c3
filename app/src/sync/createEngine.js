import { MINUTE_MS } from '@tea-grower/domain/calendar';
import { sameValue } from '@tea-grower/domain/sameValue';
import { CLOCK_TOLERANCE_MS } from '@tea-grower/domain/wire';
import createChanges from './createChanges.js';
import createPace from './createPace.js';
import Replica from './Replica.js';
import Edits from './storage/Edits.js';
import { DRAFTS } from './storage/layout.js';
import storeRecords from './storeRecords.js';
import SyncRun from './SyncRun.js';

const RETRY_SET_ASIDE_MS = 5 * MINUTE_MS;
const UNREACHED = ['no_connection', 'server_unavailable'];
const ACCOUNT_BARRED = ['account_pending', 'account_suspended'];

const NO_UPLOADS = { pending: async () => new Set() };

/**
 * One account's records, queue and sync. It syncs only when asked: createScheduler does the asking.
 *
 * `storage` is the account's AsyncStorage, and `lock(name, task)` runs a task alone among all who
 * share it. `uploads.pending()` resolves with the Set of file names that changes must wait for.
 */
export default ({ user, api, storage, lock, newId, now = Date.now, uploads = NO_UPLOADS }) => {
  const listeners = { arrivals: new Set(), queued: new Set(), written: new Set() };
  const emit = (event, detail) => listeners[event].forEach((listener) => listener(detail));
  const replica = new Replica({
    storage,
    user,
    lock: (task) => lock('store', task),
    onWrite: () => emit('written'),
  });
  const pace = createPace();
  let link = { online: true, syncing: false, progress: null, problem: null };
  let status;
  let statusVersion;
  let lastFullRetry;
  let isStopped = false;

  const setLink = (changed) => {
    link = { ...link, ...changed };
    replica.announce();
  };

  const keepAccount = (record) =>
    replica.transact(async () => {
      const edits = new Edits();
      await storeRecords(replica, { records: [{ kind: 'users', record }] }, edits);
      await replica.commit(edits);
    });

  // An account that may not sync learns of its own status this way.
  const refreshAccount = async () => {
    const record = await api.get('/auth/me');
    if (record.id === user.id) await keepAccount(record);
  };

  const runOnce = async (isAsked) => {
    const retryAll = isAsked || !(Math.abs(now() - lastFullRetry) < RETRY_SET_ASIDE_MS);
    setLink({ syncing: true });
    let problem = null;
    try {
      await new SyncRun({
        replica,
        api,
        pace,
        now,
        uploads,
        retryAll,
        isStopped: () => isStopped,
        onProgress: (progress) => setLink({ progress }),
        onArrivals: (arrivals) => emit('arrivals', arrivals),
      }).finish();
      if (retryAll) lastFullRetry = now();
    } catch (error) {
      problem = error;
      if (ACCOUNT_BARRED.includes(error.code)) await refreshAccount().catch(() => {});
    }
    setLink({
      online: !UNREACHED.includes(problem?.code),
      syncing: false,
      progress: null,
      problem: problem && { code: problem.code ?? 'app_failed', params: problem.params },
    });
    return problem;
  };

  const readStatus = () => {
    const { overlay, disk, version } = replica;
    if (version === statusVersion) return status;
    statusVersion = version;
    const next = {
      ...link,
      waiting: overlay.entries.length - overlay.attention.length,
      attention: overlay.attention.length,
      lastSyncAt: disk.meta.lastSyncAt,
      firstDownloadDone: disk.meta.firstDownloadDone,
      clockWrong: Math.abs(disk.meta.clockOffsetMs) > CLOCK_TOLERANCE_MS,
    };
    if (!sameValue(status, next)) status = next;
    return status;
  };

  return {
    replica,
    changes: createChanges({ replica, newId, now, onQueued: () => emit('queued') }),
    keepAccount,
    readStatus,

    /** Resolves with the Problem that stopped it, or null. `retryAll` includes set-aside changes. */
    sync: ({ retryAll = false } = {}) => lock('sync', () => runOnce(retryAll)),

    /** Keeps a form's unsaved values. With null, forgets them. */
    keepDraft: (name, value) =>
      replica.transact(() =>
        replica.commit(new Edits().put(DRAFTS, name, value === null ? null : { id: name, value })),
      ),

    readDraft: (name) => replica.rowsOf(DRAFTS).get(name)?.value,

    on: (event, listener) => {
      listeners[event].add(listener);
      return () => listeners[event].delete(listener);
    },

    /** While stopped, a sync ends after its present request. */
    setStopped: (stopped) => {
      isStopped = stopped;
    },
  };
};
