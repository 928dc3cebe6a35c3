import { setImmediate as nextTurn } from 'node:timers/promises';
import { applySingly, applyTogether } from './applyBatch.js';

// Enough to share a commit's cost, and few enough that other writers wait only a moment.
const CHANGES_IN_GROUP = 1500;

/** An account's second batch may repeat its first, so it waits until the first's outcomes are saved. */
const takeGroup = (waiting) => {
  const userIds = new Set();
  let size = 0;
  for (const { userId, changes } of waiting) {
    size += changes.length;
    if (userIds.has(userId) || (userIds.size > 0 && size > CHANGES_IN_GROUP)) break;
    userIds.add(userId);
  }
  return waiting.splice(0, userIds.size);
};

/**
 * Makes a function that applies a batch, { userId, changes, delivery, log }, and after its commit
 * resolves with what was `unsaved` and the transaction, `tx`. Batches that have had to wait share one
 * transaction. If that breaks, each gets its own, and if that breaks, so does each of its changes.
 */
export default (store) => {
  const waiting = [];
  const committed = [];
  let isWriting = false;

  // A turn apart, so that the database is not kept waiting while all their replies are built.
  const releaseCommitted = async () => {
    for (const { resolve, result } of committed.splice(0)) {
      resolve(result);
      await nextTurn();
    }
  };

  const writeGroup = async (group) => {
    try {
      const results = await store.write(async (tx) => {
        const applied = await applyTogether(tx, group);
        // The group before is answered only now that the database has this one's rows to work on.
        releaseCommitted();
        return applied;
      });
      committed.push(...group.map(({ resolve }, index) => ({ resolve, result: results[index] })));
    } catch {
      releaseCommitted();
      if (group.length > 1) for (const batch of group) await writeGroup([batch]);
      else await applySingly(store, group[0]).then(group[0].resolve, group[0].reject);
    }
  };

  const writeAll = async () => {
    isWriting = true;
    while (waiting.length > 0) await writeGroup(takeGroup(waiting));
    isWriting = false;
    releaseCommitted();
  };

  return (batch) =>
    new Promise((resolve, reject) => {
      waiting.push({ ...batch, resolve, reject });
      if (!isWriting) writeAll();
    });
};
