import { today } from '../../domain/calendar.js';

// For each store: the day and epoch that it is in, and the accounts noted since they began.
const notedByStore = new WeakMap();

/**
 * Notes that an account's phone has nothing left to send. Payouts ask only whether that was since
 * a month's end or a restore, so one write for each day and epoch is enough.
 */
export default async (store, userId, epoch) => {
  const period = `${today()}/${epoch}`;
  if (notedByStore.get(store)?.period !== period) {
    notedByStore.set(store, { period, userIds: new Set() });
  }
  const { userIds } = notedByStore.get(store);
  if (userIds.has(userId)) return;
  const at = new Date().toISOString();
  await store.db
    .insertInto('emptiedQueues')
    .values({ userId, at })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ at }))
    .execute();
  userIds.add(userId);
};
