import assert from 'node:assert/strict';
import client from '../../../../server/test/support/client.js';
import startServer from '../../../../server/test/support/startServer.js';
import assertAgrees from './assertAgrees.js';
import createPhone from './createPhone.js';
import fillFactory, { CENTERS, growerId } from './fillFactory.js';

export const weighing = (fields) => ({
  growerId: growerId(0),
  centerId: CENTERS.home,
  grossKg: 20,
  bagCount: 1,
  tarePerBagKg: 1,
  ...fields,
});

export const weigh = (phone, fields) => phone.changes.create('weighings', weighing(fields));

/** Saves weighings of 2 kg, 3 kg and so on, so that each can be told from the rest. */
export const weighMany = async (phone, count, fieldsAt = () => {}) => {
  const saved = [];
  for (let index = 0; index < count; index += 1) {
    saved.push(await weigh(phone, { grossKg: index + 2, ...fieldsAt(index) }));
  }
  return saved;
};

export const replace = (phone, { id }, fields) =>
  phone.changes.act('weighings', id, 'void', {
    reason: 'Mistake',
    replacement: weighing({ id: phone.changes.newId(), grossKg: 25 }),
    ...fields,
  });

/** Each standing leaf entry's grower, kg and review. */
export const inBooks = async (factory) =>
  (await factory.stored('leafEntries', { voided: false })).map((entry) => [
    entry.growerId,
    entry.kg,
    entry.review,
  ]);

export const syncWell = async (phone) => assert.ifError(await phone.sync({ retryAll: true }));

/** The real server with one small factory, closed when the test `t` ends. */
export default async (t, { location, ...contents } = {}) => {
  const server = await startServer({ empty: true, location, settings: { logger: false } });
  t.after(server.close);
  const sessions = await fillFactory(server.app, contents);
  const newPhone = (account, options) =>
    createPhone({ address: server.url, session: sessions[account], ...options });
  return {
    ...server,
    sessions,
    newPhone,
    rest: (account) => client(server.url, sessions[account]),
    stored: (kind, where = {}) => server.store.read().find(kind, where),

    /** A phone that has had its first download. */
    phoneOf: async (account, options) => {
      const phone = await newPhone(account, options);
      await syncWell(phone);
      return phone;
    },

    /** Syncs, and asserts that nothing is left unsent and that the phone agrees with the server. */
    settle: async (phone) => {
      await syncWell(phone);
      const { waiting, attention } = phone.status();
      assert.deepEqual({ waiting, attention }, { waiting: 0, attention: 0 });
      await assertAgrees(server.store, phone);
    },
  };
};
