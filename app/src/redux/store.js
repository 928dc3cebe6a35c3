import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE, FLUSH } from 'redux-persist';
import openStorage from '../services/storage';
import session from './sessionSlice';
import settings from './settingsSlice';

/** The session and small settings. Records are too many for this store: sync/ holds them. */
export default () => {
  const storage = openStorage('settings');
  // With no timeout, a slow read is never taken for an empty one and then overwritten.
  const persisted = (key, reducer) => persistReducer({ key, storage, timeout: 0 }, reducer);
  const store = configureStore({
    reducer: combineReducers({
      session: persisted('session', session),
      settings: persisted('settings', settings),
    }),
    middleware: (defaults) =>
      defaults({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST, REHYDRATE, FLUSH], ignoreState: true },
      }),
  });
  return { store, persistor: persistStore(store) };
};
