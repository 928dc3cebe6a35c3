import Problem from '@tea-grower/domain/Problem';
import { useCallback, useContext, useEffect, useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import parseAddress from '../api/parseAddress';
import { clientFor } from './connect';
import ConnectionContext from './ConnectionContext';
import { useApi, usePublicApi } from './hooks';
import { selectSession, signedIn, signedOut } from './sessionSlice';
import {
  languageChosen,
  selectDeviceKey,
  selectLanguage,
  selectServerAddress,
  serverChosen,
  serverDescribed,
} from './settingsSlice';

/**
 * `signIn({ phone, password })`, `register(fields)`, `changePassword(fields)`, `signOut()`,
 * `acceptSession(reply)` for other
 * routes that answer as login does, and `ended`, which is set when the server ended the session.
 */
export const useSession = () => {
  const store = useStore();
  const api = usePublicApi();
  const accountApi = useApi();
  const ended = useSelector(({ session }) => session.ended);

  return useMemo(() => {
    const acceptSession = (reply) => {
      if (!reply.accessToken) throw new Problem('no_connection');
      store.dispatch(signedIn({ ...reply, address: selectServerAddress(store.getState()) }));
      return reply.user;
    };
    const enter = (path) => async (fields) => {
      if (!selectServerAddress(store.getState())) {
        throw new Problem('address_invalid', { field: 'server' });
      }
      return acceptSession(await api.post(path, fields));
    };
    // Signing out needs no signal. The account's queue stays on the phone for its next sign-in.
    const signOut = () => {
      const session = selectSession(store.getState());
      if (!session) return;
      const { address, refreshToken } = session;
      store.dispatch(signedOut());
      clientFor(store, address)('post', '/auth/logout', { body: { refreshToken } }).catch(() => {});
    };
    const changePassword = async (fields) => {
      const { deviceKey } = await accountApi.post('/auth/password', fields);
      store.dispatch(signedIn({ ...selectSession(store.getState()), deviceKey }));
    };
    return {
      changePassword,
      signIn: (fields) =>
        enter('/auth/login')({
          ...fields,
          deviceKey: selectDeviceKey(store.getState(), fields.phone),
        }),
      register: enter('/auth/register'),
      acceptSession,
      signOut,
      ended,
    };
  }, [store, api, accountApi, ended]);
};

/** `[language, setLanguage]`. It is null until chosen. A signed-in choice goes to the account too. */
export const useLanguage = () => {
  const dispatch = useDispatch();
  const engine = useContext(ConnectionContext)?.engine;
  const setLanguage = useCallback(
    async (language) => {
      dispatch(languageChosen(language));
      // Every request names its language, so the account's copy can do without a failed save.
      await engine?.changes.update('users', engine.replica.user.id, { language }).catch(() => {});
    },
    [dispatch, engine],
  );
  return [useSelector(selectLanguage), setLanguage];
};

/** `[address, setAddress]`. The setter throws a Problem at the field `server`. */
export const useServerAddress = () => {
  const dispatch = useDispatch();
  const setAddress = useCallback(
    (typed) => dispatch(serverChosen(parseAddress(typed))),
    [dispatch],
  );
  return [useSelector(selectServerAddress), setAddress];
};

/** The server's `{ version, demo }` as last heard, or null. */
export const useServerInfo = () => {
  const store = useStore();
  const address = useSelector(selectServerAddress);
  useEffect(() => {
    if (!address) return;
    clientFor(store, address)('get', '/info').then(
      (info) => store.dispatch(serverDescribed({ address, info })),
      () => {},
    );
  }, [store, address]);
  return useSelector(({ settings }) => settings.serverInfo[address] ?? null);
};
