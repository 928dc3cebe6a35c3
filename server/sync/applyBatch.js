import { setImmediate as nextTurn } from 'node:timers/promises';
import cachedBy from '../../domain/cachedBy.js';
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

/** For some resources and a batch, the records that it names, as { kind, recordId }. */
const namedBy = cachedBy((resources) =>
  cachedBy(({ userId, changes }) => {
    const named = [{ kind: 'users', recordId: userId }];
    for (const change of changes.filter((one) => isWellFormed(resources, one))) {
      const fields = inputFieldsOf(resources[change.kind].kind, change.op);
      for (const { kind, id } of [change, ...referencesOf(fields, change.fields)]) {
        if (ANY_ID.test(id)) named.push({ kind, recordId: id });
      }
    }
    return named;
  }),
);

export const preloadFor = async (reader, batches) =>
  reader.preloadEach(batches.flatMap(namedBy(reader.resources)));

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

// The database writes each run of this many changes while the next is being checked. The first is
// short, as it has nothing to do until then.
const CHANGES_AHEAD = 100;
const FIRST_RUN = 20;

const applyOrRefuse = async (tx, attempt, change, index) => {
  const { writeCount } = tx;
  try {
    await attempt.perform(tx, change, index);
  } catch (error) {
    if (!(error instanceof Problem) || tx.writeCount !== writeCount) throw error;
    attempt.refuse(tx, change, index, error);
  }
};

/** Applies batches in order, and lists what each left `unsaved`. Throws if a change breaks `tx`. */
export const applyTogether = async (tx, batches) => {
  await preloadFor(tx, batches);
  const results = [];
  let count = 0;
  for (const { userId, changes, delivery } of batches) {
    const attempt = startAttempt(userId, delivery);
    for (const [index, change] of changes.entries()) {
      await applyOrRefuse(tx, attempt, change, index);
      count += 1;
      if (count % CHANGES_AHEAD === FIRST_RUN) {
        tx.startFlush({ checkKeys: true });
        await nextTurn();
      }
    }
    results.push({ unsaved: attempt.unsaved, tx });
  }
  return results;
};

/** Gives each change of a batch a transaction of its own, so that one that fails stops no other. */
export const applySingly = async (store, { userId, changes, delivery, log }) => {
  const attempt = startAttempt(userId, delivery);
  for (const [index, change] of changes.entries()) {
    try {
      await store.write((tx) => attempt.perform(tx, change, index));
    } catch (error) {
      // No change is blamed if the database is locked, or is down so that this write throws too.
      if (error.code === 'SQLITE_BUSY') throw error;
      await store.write((tx) => {
        if (error instanceof Problem) return attempt.refuse(tx, change, index, error);
        log.error({ err: error, kind: change.kind, id: change.id }, 'A queued change failed');
        return attempt.leave(change, index, { state: 'failed', code: 'server_failed' });
      });
    }
  }
  return { unsaved: attempt.unsaved };
};
