import { useEffect, useRef, useState } from 'react';
import { Provider, useSelector, useStore } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import connect from './connect';
import ConnectionContext from './ConnectionContext';
import { selectAccountKey } from './sessionSlice';
import shareSession from './shareSession';
import createStore from './store';

const connectionOf = (store) => selectAccountKey(store.getState()) && connect(store);

/** The screens change account only once that is on disk, so that no restart undoes what they showed. */
const ConnectionProvider = ({ persistor, children }) => {
  const store = useStore();
  const accountKey = useSelector(selectAccountKey);
  const [connection, setConnection] = useState(() => connectionOf(store));
  const connectedKey = useRef(accountKey);
  useEffect(() => {
    persistor.flush().then(() => {
      const key = selectAccountKey(store.getState());
      if (key !== accountKey || key === connectedKey.current) return;
      connectedKey.current = key;
      setConnection(connectionOf(store));
    });
  }, [store, persistor, accountKey]);
  useEffect(() => shareSession(store), [store]);
  useEffect(() => connection?.start(), [connection]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
};

/** Gives the app its settings and session, and keeps the signed-in account's records in sync. */
const DataProvider = ({ children }) => {
  const [{ store, persistor }] = useState(createStore);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <ConnectionProvider persistor={persistor}>{children}</ConnectionProvider>
      </PersistGate>
    </Provider>
  );
};

export default DataProvider;
