import { dependsOn, idsAtStake } from '@tea-grower/domain/wire';

/*
 * A queue entry is a change ({ kind, op, id, key, madeAt, fields }) with:
 *   seq      its place in the order     record, spawned  what it made, as shown when it was saved
 *   outcome  null, 'refused' or 'failed', with the `problem` and the number of `tries`
 *   unsure   it was sent again after a refusal, and no answer has come
 *   resent   it was acknowledged once, by a server that has since been restored
 */

export const UNTRIED = { outcome: null, problem: null, tries: 0, unsure: false };

const TRIES_BEFORE_ATTENTION = 3;

/** The server forgets these refusals, because the missing record may yet come from another phone. */
export const mayPassLater = ({ code }) => code === 'reference_unknown' || code === 'not_found';

export const isRefused = (entry) => entry.outcome === 'refused';

export const isFinallyRefused = (entry) => isRefused(entry) && !mayPassLater(entry.problem);

export const needsAttention = (entry) =>
  isRefused(entry) || (entry.outcome === 'failed' && entry.tries >= TRIES_BEFORE_ATTENTION);

export const inOrder = (entries) =>
  [...entries].sort((a, b) => Number(b.resent) - Number(a.resent) || a.seq - b.seq);

/**
 * Tracks, along the queue, what must wait for the entries that are not going through. A change waits
 * for a record that the server lacks, and for earlier changes to its own record. So a grower's
 * refused edit does not hold up their weighings.
 */
export const createBlockers = () => {
  const missing = new Set();
  const unsettled = new Set();
  return {
    holds: (entry) => unsettled.has(entry.id) || dependsOn(entry, missing),
    add: (entry) => {
      const [id, ...spawnedIds] = idsAtStake(entry);
      spawnedIds.forEach((spawnedId) => missing.add(spawnedId));
      if (entry.op === 'create') missing.add(id);
      else if (entry.op === 'update' || !isFinallyRefused(entry)) unsettled.add(id);
    },
  };
};

/** The entries that can be sent now, in order, leaving out those that `mustWait`. */
export const sendable = (entries, mustWait) => {
  const blockers = createBlockers();
  return entries.filter((entry) => {
    const waits = isFinallyRefused(entry) || mustWait(entry) || blockers.holds(entry);
    if (waits) blockers.add(entry);
    return !waits;
  });
};
