import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../demo/accounts.js';
import fillDemo from '../../demo/fillDemo.js';
import openStore from '../../store/openStore.js';
import { resources } from '../../subjects.js';
import client from './client.js';
import { scratchData } from './scratchData.js';

/** Scratch data that holds the sample as if it were real, so that `serve` takes it on any database. */
export const sampleInstallation = async (t, onPostgres) => {
  const data = await scratchData(t, onPostgres);
  const store = await openStore(data.location, resources);
  await fillDemo(store);
  await store.db.updateTable('installation').set({ isDemo: 0 }).execute();
  await store.close();
  return data;
};

/** The tokens and user of one of DEMO_ACCOUNTS, which `client` takes to any server of the installation. */
export const sessionAt = (url, account) =>
  client(url).post('/auth/login', { phone: DEMO_ACCOUNTS[account].phone, password: DEMO_PASSWORD });

export const someLeaf = (growerId) => ({ growerId, grossKg: 21, bagCount: 1, tarePerBagKg: 1 });
