import fc from 'fast-check';

/** The phones in a run. The grower has two, and the office a second tab too. */
export const PHONES = ['collector', 'relief', 'dealer', 'office', 'grower', 'grower'];

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const step = fc.record({
  // The busiest phones come up twice.
  phone: fc.constantFrom(0, 0, 1, 2, 2, 3, 3, 4, 5),
  deed: weighted({
    add: 10,
    edit: 6,
    undo: 3,
    register: 2,
    sync: 4,
    attend: 2,
    reorganise: 2,
    restart: 1,
    setClock: 1,
    expireToken: 1,
    poison: 1,
    backUp: 1,
    restore: 1,
  }),
  thenSync: fc.boolean(),
  fault: weighted({
    none: 10,
    replyLost: 4,
    requestLate: 1,
    portal: 1,
    serverError: 1,
    killedBeforeWrite: 2,
    killedAfterWrite: 2,
    storageFull: 1,
    editMeanwhile: 2,
    otherTab: 1,
  }),
  pageSize: fc.constantFrom(1000, 1000, 2, 5),
  // Chooses the record, the value, and the request or write at which the fault strikes.
  pick: fc.nat(999),
});

export default fc.array(step, { minLength: 1, maxLength: 50, size: 'max' });
