import compareText from './compareText.js';

/*
 * A bag's state follows from its steps, taken in the order in which they happened. So it is the
 * same whichever phone reaches the server first. A step is { type, at, recordId }.
 */

// Steps made at the same instant are taken in this order.
const STATUS_AFTER = { fill: 'filled', deliver: 'received', check: 'received', empty: 'empty' };
const TYPES = Object.keys(STATUS_AFTER);

export const UNUSED = { status: 'empty', weighingId: null, statusAt: null, lastStepId: null };

const typeOf = ({ check, stage }) => {
  if (check) return 'check';
  return stage === 'factory_gate' ? 'deliver' : 'fill';
};

export const stepOfWeighing = (weighing) => ({
  type: typeOf(weighing),
  at: weighing.at,
  recordId: weighing.id,
});

export const stepOfEmptying = ({ id, at }) => ({ type: 'empty', at, recordId: id });

const compareSteps = (a, b) =>
  compareText(a.at, b.at) ||
  TYPES.indexOf(a.type) - TYPES.indexOf(b.type) ||
  compareText(a.recordId, b.recordId);

/** The state after one more step. A check receives the leaf that is already in the bag. */
export const advance = (state, { type, at, recordId }) => ({
  status: STATUS_AFTER[type],
  weighingId: { fill: recordId, deliver: recordId, check: state.weighingId, empty: null }[type],
  statusAt: at,
  lastStepId: recordId,
});

export const isLatest = (state, step) => state.statusAt === null || step.at > state.statusAt;

export const stateAfter = (steps) => [...steps].sort(compareSteps).reduce(advance, UNUSED);

/** Each bag's steps in some weighings and emptyings, oldest first, each with its `record`. */
export const stepsByBag = (weighings, emptyings) => {
  const byBag = new Map();
  const add = (stepOf) => (record) => {
    for (const bagId of new Set(record.bagIds)) {
      if (!byBag.has(bagId)) byBag.set(bagId, []);
      byBag.get(bagId).push({ ...stepOf(record), record });
    }
  };
  weighings.forEach(add(stepOfWeighing));
  emptyings.forEach(add(stepOfEmptying));
  byBag.forEach((steps) => steps.sort(compareSteps));
  return byBag;
};

const undo = (bag, { type }) => ({
  ...UNUSED,
  ...(type === 'check' && bag.weighingId && { status: 'filled', weighingId: bag.weighingId }),
});

/** A bag as the server last sent it, moved on by steps that this phone has still to send. */
export const withUnsentSteps = (bag, steps = []) => {
  const undone = steps.find(({ record }) => record.voided && record.id === bag.lastStepId);
  return steps
    .filter(({ record }) => !record.voided)
    .reduce(
      (state, step) => (isLatest(state, step) ? { ...state, ...advance(state, step) } : state),
      undone ? { ...bag, ...undo(bag, undone) } : bag,
    );
};
