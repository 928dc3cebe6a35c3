import buildApp from '../../buildApp.js';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import fillDemo from '../../demo/fillDemo.js';
import openStore from '../../store/openStore.js';
import { resources } from '../../subjects.js';
import client from './client.js';
import { addFaults, withFaults } from './faults.js';
import { scratchDatabase } from './scratchData.js';

/**
 * The real server on a free port, on a scratch database unless given a `location`, holding the
 * demo's sample unless `empty`. A scratch SQLite is in memory unless `onDisk`. Set fields of `faults`
 * (see faults.js) to make it misbehave.
 */
export default async ({ empty = false, location, onDisk, port = 0, settings } = {}) => {
  const faults = {};
  const scratch = location ? undefined : await scratchDatabase(onDisk);
  const store = await openStore(location ?? scratch, withFaults(resources, faults), {
    overlaps: true,
  });
  if (!empty) await fillDemo(store);
  const app = await buildApp(store, { demo: !empty, logger: { level: 'error' }, ...settings });
  addFaults(app, faults);
  const url = await app.listen({ port, host: '127.0.0.1' });

  const anonymous = client(url);
  const signIn = async (phone, password = DEMO_PASSWORD) =>
    client(url, await anonymous.post('/auth/login', { phone, password }));
  let registered = 0;

  return {
    url,
    app,
    store,
    faults,
    anonymous,
    signIn,
    /** A client signed in as one of DEMO_ACCOUNTS, such as 'collector' or 'factoryB'. */
    as: (account) => signIn(DEMO_ACCOUNTS[account].phone),
    /** A client for a new account, which is a grower in the sample's district unless told otherwise. */
    register: async (fields) => {
      registered += 1;
      const phone = `07130${String(registered).padStart(5, '0')}`;
      const account = {
        name: 'New Person',
        phone,
        password: DEMO_PASSWORD,
        role: 'grower',
        district: 'Ratnapura',
      };
      return client(url, await anonymous.post('/auth/register', { ...account, ...fields }));
    },
    close: async () => {
      app.server.closeAllConnections();
      await app.close();
      await store.close();
      await scratch?.remove?.();
    },
  };
};
