import { useCallback, useContext, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { verbsOf } from '../api/createApi';
import watchRecords from '../sync/watchRecords';
import { clientFor } from './connect';
import ConnectionContext from './ConnectionContext';
import { GateContext } from './Gate';
import { selectAccountKey } from './sessionSlice';
import { remembered, selectServerAddress } from './settingsSlice';

// What screens read in the moment between signing out and leaving.
const NO_RECORDS = { records: [], listed: [], loading: true };
const NO_STATUS = { online: true, syncing: false, waiting: 0, attention: 0, progress: null };
const NO_ENTRIES = [];
const noRecords = () => NO_RECORDS;
const neverChanges = () => () => {};

const useEngine = () => useContext(ConnectionContext)?.engine;

/** Follows a value of the engine. `read` must return the same object while nothing has changed. */
const useEngineValue = (read, signedOutValue) => {
  const engine = useEngine();
  return useSyncExternalStore(engine?.replica.subscribe ?? neverChanges, () =>
    engine ? read(engine) : signedOutValue,
  );
};

/** Keeps a period's history in memory while the component is mounted. */
const useHeldPeriods = (kind, period) => {
  const engine = useEngine();
  const joined = [period ?? []].flat().join();
  const periods = useMemo(() => joined.split(',').filter(Boolean), [joined]);
  useEffect(() => engine?.replica.hold(kind, periods), [engine, kind, periods]);
  return periods;
};

/** Whether the account's store has been read, all but its history. */
export const useIsStoreOpen = () => useEngineValue(({ replica }) => replica.isOpen, false);

/** The signed-in `users` record, or null. */
export const useAccount = () => useEngineValue(({ replica }) => replica.account, null);

/**
 * A kind's records under the unsent changes, in no order. `records` is for totals and ignores what
 * was refused. `listed` is for rows. History needs a `period`: a day, a month, or an array of them.
 */
export const useRecords = (kind, period) => {
  const engine = useEngine();
  const periods = useHeldPeriods(kind, period);
  const read = useMemo(
    () => engine && watchRecords(engine.replica, kind, periods),
    [engine, kind, periods],
  );
  const pass = useContext(GateContext);
  const isReading = useRef();
  // Even a covered screen is told when the disk has answered, so that it is ready to be shown.
  const subscribe = useCallback(
    (listener) =>
      engine?.replica.subscribe(() => (isReading.current ? listener() : pass(listener))),
    [engine, pass],
  );
  const view = useSyncExternalStore(subscribe, read || noRecords);
  isReading.current = view.isReading;
  return view;
};

export const useRecord = (kind, id, period) => {
  useHeldPeriods(kind, period);
  return useEngineValue(({ replica }) => replica.overlay.find(kind, id));
};

/** `{ create, update, remove, act, newId }`, and `retry` and `discard` for queue entries. */
export const useChanges = () => useEngine()?.changes;

/** How sync stands. With a `field`, only that part of it, so that a change to another draws nothing. */
export const useSyncStatus = (field) => {
  const pick = (status) => (field ? status[field] : status);
  return useEngineValue((engine) => pick(engine.readStatus()), pick(NO_STATUS));
};

/** The unsent changes, in order. */
export const useQueue = () => {
  const overlay = useEngineValue(({ replica }) => replica.overlay);
  const length = useEngineValue(({ replica }) => replica.overlay.entries.length);
  return useMemo(() => overlay?.entries.slice(0, length) ?? NO_ENTRIES, [overlay, length]);
};

/** A function that syncs, and resolves with the Problem that stopped it, or null. */
export const useSyncNow = () => {
  const connection = useContext(ConnectionContext);
  return useCallback(async () => connection?.syncNow({ retryAll: true }), [connection]);
};

/** Calls back with `[{ kind, record, before }]` when a sync brings news, after the first download. */
export const useArrivals = (onArrivals) => {
  const engine = useEngine();
  const latest = useRef();
  useEffect(() => {
    latest.current = onArrivals;
  });
  useEffect(() => engine?.on('arrivals', (arrivals) => latest.current(arrivals)), [engine]);
};

/** `{ get, post, put, delete, upload }`, for commands that need the server now. */
export const useApi = () => useContext(ConnectionContext)?.api;

/** This device's photos for the account: see sync/photos/createPhotos.js. */
export const usePhotos = () => useContext(ConnectionContext)?.photos;

/** The same calls without an account. */
export const usePublicApi = () => {
  const store = useStore();
  // The address is read at each call, since a form may set it and then call at once.
  return useMemo(
    () => verbsOf((...call) => clientFor(store, selectServerAddress(store.getState()))(...call)),
    [store],
  );
};

/** A small value that this phone remembers for the account, as `[value, setValue]`. */
export const useSetting = (name, initial) => {
  const dispatch = useDispatch();
  const accountKey = useSelector(selectAccountKey);
  const stored = useSelector(({ settings }) => settings.byAccount[accountKey]?.[name]);
  const setValue = useCallback(
    (value) => dispatch(remembered({ accountKey, name, value })),
    [dispatch, accountKey, name],
  );
  return [stored ?? initial, setValue];
};

/**
 * A form's unsaved values, kept across restarts. `changes.create(kind, fields, { draft: name })`
 * forgets them in the write that saves the record. `keep` and `clear` resolve with whether they
 * were stored: a full phone is reported when the form is saved, not at each key.
 */
export const useDraft = (name) => {
  const engine = useEngine();
  const draft = useEngineValue(({ readDraft }) => readDraft(name));
  const loading = !useIsStoreOpen();
  const keep = useCallback(
    (value) =>
      engine?.keepDraft(name, value).then(
        () => true,
        () => false,
      ),
    [engine, name],
  );
  const clear = useCallback(() => keep(null), [keep]);
  return { draft, loading, keep, clear };
};
