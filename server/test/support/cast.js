import { randomInt } from 'node:crypto';
import createAccount from '../../accounts/createAccount.js';
import { startSession } from '../../accounts/sessions.js';
import signedIn from '../../accounts/signedIn.js';
import { DEMO_ACCOUNTS } from '../../demo/accounts.js';
import client from './client.js';

let phoneCount = randomInt(5_000_000);

export const freshPhone = () => {
  phoneCount += 1;
  return `070${String(phoneCount).padStart(7, '0')}`;
};

/**
 * Every sort of caller, signed in to a server that holds the sample: its own accounts, and more.
 * `hire(role, standing, beside)` adds an account in the factory and district of a sample account.
 */
export default async ({ url, app, store }) => {
  const sampleUser = (name) => store.read().findOne('users', { phone: DEMO_ACCOUNTS[name].phone });

  // With no password check, which is slow on purpose.
  const signIn = async ({ id }) =>
    client(url, await signedIn(app, await store.write((tx) => startSession(tx, id))));

  const hire = async (role, standing, beside = 'factory') => {
    const { factoryId, district, passwordHash } = await sampleUser(beside);
    const person = { name: `A ${role}`, phone: freshPhone(), language: 'en', passwordHash };
    const details = { ...person, role, factoryId, district };
    const grants = { status: 'active', ...standing };
    return signIn(await store.write((tx) => createAccount(tx, store.secret, details, grants)));
  };

  const callers = {};
  for (const name of Object.keys(DEMO_ACCOUNTS))
    callers[name] = await signIn(await sampleUser(name));
  Object.assign(callers, {
    // A factory user with no rights.
    clerk: await hire('factory'),
    // Another grower of the same centre.
    neighbour: await hire('grower'),
    // The staff of another centre of the same factory.
    farCollector: await hire('collector'),
    farDealer: await hire('dealer'),
    // Approved, but given no centre.
    idleCollector: await hire('collector'),
    inspectorB: await hire('inspector', {}, 'factoryB'),
    providerB: await hire('provider', {}, 'factoryB'),
    pendingFactory: await hire('factory', { status: 'pending' }),
    pendingInspector: await hire('inspector', { status: 'pending' }),
    suspendedAdmin: await hire('factory', { status: 'suspended', isAdmin: true, canPay: true }),
    suspendedCollector: await hire('collector', { status: 'suspended' }),
    suspendedGrower: await hire('grower', { status: 'suspended' }),
    // Holds the tokens of a sign-in that has ended.
    signedOut: await signIn(callers.factory.user),
    anonymous: client(url),
  });

  const { factory, grower, signedOut, farCollector, farDealer, suspendedCollector } = callers;
  await signedOut.post('/auth/logout', { refreshToken: signedOut.refreshToken });
  const { centerId, factoryId, dealerId } = await grower.get(`/growers/${grower.user.growerId}`);
  const { collectorIds } = await factory.get(`/centers/${centerId}`);
  await factory.put(`/centers/${centerId}`, {
    collectorIds: [...collectorIds, suspendedCollector.user.id],
  });
  await store.write((tx) =>
    tx.update('growers', callers.neighbour.user.growerId, { centerId, factoryId, dealerId }),
  );
  const farCenter = await factory.create('/centers', {
    name: 'Far away',
    dealerId: farDealer.user.id,
    collectorIds: [farCollector.user.id],
  });

  return { callers, hire, signIn, store, url, centerId, farCenterId: farCenter.id };
};
