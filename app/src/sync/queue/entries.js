import { createBlockers, idsAtStake, mayPassLater } from '@tea-grower/domain/wire';

/*
 * A queue entry is a change ({ kind, op, id, key, madeAt, doubted, fields }) with:
 *   seq      its place in the order     record, spawned  what it made, as shown when it was saved
 *   outcome  null, 'refused' or 'failed', with the `problem` and the number of `tries`
 *   unsure   it was sent again after a refusal, and no answer has come
 *   resent   it was acknowledged once, by a server that has since been restored
 */

export const UNTRIED = { outcome: null, problem: null, tries: 0, unsure: false };

const TRIES_BEFORE_ATTENTION = 3;

export const isRefused = (entry) => entry.outcome === 'refused';

export const isFinallyRefused = (entry) => isRefused(entry) && !mayPassLater(entry.problem);

export const needsAttention = (entry) =>
  isRefused(entry) || (entry.outcome === 'failed' && entry.tries >= TRIES_BEFORE_ATTENTION);

export const inOrder = (entries) =>
  [...entries].sort((a, b) => Number(b.resent) - Number(a.resent) || a.seq - b.seq);

/** The entries that can be sent now, in order, leaving out those that `mustWait`. */
export const sendable = (entries, mustWait) => {
  const blockers = createBlockers();
  return entries.filter((entry) => {
    const waits = isFinallyRefused(entry) || mustWait(entry) || blockers.holds(entry);
    if (waits) blockers.add(entry, isFinallyRefused(entry));
    return !waits;
  });
};

/** The ids of the records that an entry adds: its own, or a void's replacement. */
export const idsMadeBy = (entry) => idsAtStake(entry).slice(entry.op === 'create' ? 0 : 1);

/**
 * An entry, then what cannot stand without it: the later changes to the records that it would make.
 * Changes that merely name those records are not among them.
 */
export const discardedWith = (entry, entries) => {
  const unmade = new Set();
  return entries.filter((other) => {
    if (other.key !== entry.key && !unmade.has(other.id)) return false;
    idsMadeBy(other).forEach((id) => unmade.add(id));
    return true;
  });
};
