import { useEffect, useMemo, useState } from 'react';
import { Provider, useSelector, useStore } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import connect from './connect';
import ConnectionContext from './ConnectionContext';
import { selectAccountKey } from './sessionSlice';
import shareSession from './shareSession';
import createStore from './store';

const ConnectionProvider = ({ children }) => {
  const store = useStore();
  const accountKey = useSelector(selectAccountKey);
  const connection = useMemo(() => accountKey && connect(store), [store, accountKey]);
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
        <ConnectionProvider>{children}</ConnectionProvider>
      </PersistGate>
    </Provider>
  );
};

export default DataProvider;
