import { setImmediate as nextTurn } from 'node:timers/promises';
import readAhead from '../store/readAhead.js';
import { applySingly, applyTogether, preloadFor } from './applyBatch.js';

// Enough to share a commit's cost, and few enough that other writers wait only a moment.
const CHANGES_IN_GROUP = 1200;

// A reply waits until the database has the next group in hand, but not behind a slow writer.
const LONGEST_HOLD_MS = 250;

/** An account's second batch may repeat its first, so it waits until the first's outcomes are saved. */
const nextGroup = (waiting) => {
  const userIds = new Set();
  let size = 0;
  for (const { userId, changes } of waiting) {
    size += changes.length;
    if (userIds.has(userId) || (userIds.size > 0 && size > CHANGES_IN_GROUP)) break;
    userIds.add(userId);
  }
  return waiting.slice(0, userIds.size);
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

  /** `giveRecords` is from the call before, and this one resolves with that for the next. */
  const writeGroup = async (group, giveRecords) => {
    try {
      const { results, reading } = await store.write(async (tx) => {
        giveRecords?.(tx);
        const applied = await applyTogether(tx, group);
        // The database now has work in hand, so this is the time for the groups before and after.
        tx.startFlush();
        releaseCommitted();
        const load = (reader) => preloadFor(reader, nextGroup(waiting));
        return { results: applied, reading: readAhead(store, tx, load) };
      });
      committed.push(...group.map(({ resolve }, index) => ({ resolve, result: results[index] })));
      setTimeout(releaseCommitted, LONGEST_HOLD_MS).unref();
      return reading;
    } catch (error) {
      group[0].log.warn({ err: error }, 'A transaction of queued changes is being split');
      releaseCommitted();
      if (group.length > 1) for (const batch of group) await writeGroup([batch]);
      // Not awaited: other batches take turns with its many small transactions.
      else applySingly(store, group[0]).then(group[0].resolve, group[0].reject);
      return undefined;
    }
  };

  const writeAll = async () => {
    isWriting = true;
    let giveRecords;
    while (waiting.length > 0)
      giveRecords = await writeGroup(waiting.splice(0, nextGroup(waiting).length), giveRecords);
    isWriting = false;
    releaseCommitted();
  };

  return (batch) =>
    new Promise((resolve, reject) => {
      waiting.push({ ...batch, resolve, reject });
      if (!isWriting) writeAll();
    });
};
