import { inputFieldsOf, referencesOf } from '../../domain/changes.js';
import { ANY_ID, CLIENT_ID, instant } from '../../domain/fields.js';
import { parseFields } from '../../domain/parseFields.js';
import Problem from '../../domain/Problem.js';
import { isBuyer } from '../../domain/roles.js';
import { createBlockers } from '../../domain/wire.js';
import { loadActor } from '../accounts/actor.js';
import { operationsOf } from '../records/performChange.js';
import performOnce from '../records/performOnce.js';

const isText = (value, pattern) => typeof value === 'string' && pattern.test(value);

const isWellFormed = (resources, { kind, op, id, key }) =>
  isText(kind, /^\w+$/) &&
  isText(op, /^[\w-]+$/) &&
  Object.hasOwn(resources, kind) &&
  Object.hasOwn(operationsOf(resources[kind]), op) &&
  (op === 'create' ? isText(id, CLIENT_ID) : isText(id, ANY_ID) && isText(key, CLIENT_ID));

const MADE_AT = { madeAt: instant() };

const checkedChange = (tx, change) => {
  if (!isWellFormed(tx.resources, change)) throw new Problem('bad_request');
  return change.op === 'create'
    ? { ...change, key: undefined, madeAt: undefined }
    : { ...change, ...parseFields(MADE_AT, change) };
};

const preloadFor = (tx, changes) => {
  const wanted = [];
  for (const change of changes.filter((one) => isWellFormed(tx.resources, one))) {
    const fields = inputFieldsOf(tx.resources[change.kind].kind, change.op);
    for (const { kind, id } of [change, ...referencesOf(fields, change.fields)]) {
      if (ANY_ID.test(id)) wanted.push({ kind, recordId: id });
    }
  }
  return tx.preloadEach(wanted);
};

/** Leaf that a suspended collector took before they knew is still the grower's, so it comes in. */
export const mayDeliver = (actor, { kind, op }) =>
  actor.status === 'active' ||
  (actor.status === 'suspended' &&
    isBuyer(actor) &&
    kind === 'weighings' &&
    ['create', 'void'].includes(op));

/** So do their corrections of that leaf, but not of any that the office is not going to look at. */
const mustAwaitReinstating = async (tx, actor, change) => {
  if (!mayDeliver(actor, change)) return true;
  if (actor.status === 'active' || change.op === 'create') return false;
  const weighing = isWellFormed(tx.resources, change) && (await tx.get('weighings', change.id));
  return !(weighing?.weigherId === actor.id && (weighing.review || weighing.voided));
};

/** One attempt at a batch, which notes the changes that were not saved. */
const startAttempt = (userId, delivery) => {
  const unsaved = [];
  const blockers = createBlockers();
  const leave = (change, index, outcome) => {
    unsaved.push({ index, ...outcome });
    blockers.add(change);
  };
  return {
    unsaved,
    leave,
    refuse: (tx, change, index, problem) => {
      if (problem.outcome) tx.append('outcomes', problem.outcome);
      leave(change, index, { state: 'refused', ...problem.toJSON() });
    },
    perform: async (tx, change, index) => {
      const actor = await loadActor(tx, userId);
      const clockWrong = delivery.clockWrong || change.doubted;
      if (blockers.holds(change) || (await mustAwaitReinstating(tx, actor, change))) {
        leave(change, index, { state: 'held' });
      } else await performOnce(tx, actor, checkedChange(tx, change), { ...delivery, clockWrong });
    },
  };
};

// The database writes each run of this many changes while the next is being checked.
const CHANGES_AHEAD = 50;

const applyTogether = (store, attempt, changes) =>
  store.write(async (tx) => {
    await preloadFor(tx, changes);
    for (const [index, change] of changes.entries()) {
      if (index % CHANGES_AHEAD === 0) await tx.startFlush();
      const { writeCount } = tx;
      try {
        await attempt.perform(tx, change, index);
      } catch (error) {
        if (!(error instanceof Problem) || tx.writeCount !== writeCount) throw error;
        attempt.refuse(tx, change, index, error);
      }
    }
    return { unsaved: attempt.unsaved, tx };
  });

const applySingly = async (store, attempt, changes, log) => {
  for (const [index, change] of changes.entries()) {
    try {
      await store.write((tx) => attempt.perform(tx, change, index));
    } catch (error) {
      // If the database itself is down this write throws too, and no change is blamed.
      await store.write((tx) => {
        if (error instanceof Problem) return attempt.refuse(tx, change, index, error);
        log.error({ err: error, kind: change.kind, id: change.id }, 'A queued change failed');
        return attempt.leave(change, index, { state: 'failed', code: 'server_failed' });
      });
    }
  }
  return { unsaved: attempt.unsaved };
};

/**
 * Applies queued changes in order, and lists those that were `unsaved`. The batch is one
 * transaction, `tx`; if a change breaks that, each gets its own, so that the rest still go through.
 */
export default async (store, userId, changes, delivery, log) => {
  if (changes.length === 0) return { unsaved: [] };
  try {
    return await applyTogether(store, startAttempt(userId, delivery), changes);
  } catch {
    return applySingly(store, startAttempt(userId, delivery), changes, log);
  }
};
