import { MINUTE_MS } from './calendar.js';
import { sumOf } from './decimal.js';
import Problem from './Problem.js';
import { sameValue } from './sameValue.js';

// The format of POST /sync, which docs/sync.md describes.

/** Every reply carries this as `app`, which tells it from a captive portal's answer. */
export const APP_MARK = 'tea-grower';

export const MAX_BATCH = 500;
export const MAX_PAGE = 5000;

/** The page size of a request that names none. */
export const USUAL_PAGE = 2500;

/** A phone whose clock is off by more than this is told so, and its weighings are reviewed. */
export const CLOCK_TOLERANCE_MS = 60 * MINUTE_MS;

const isInstant = (value) =>
  typeof value === 'string' && /^\d{4}-.{18}Z$/.test(value) && new Date(value).toJSON() === value;

/** Instants as the milliseconds from each to the next, which are far fewer digits. */
const toSteps = (instants) => {
  const times = instants.map(Date.parse);
  return times.map((time, index) => time - (times[index - 1] ?? 0));
};

const fromSteps = (steps) => {
  let time = 0;
  return steps.map((step) => {
    time += step;
    return new Date(time).toJSON();
  });
};

const packRun = (rows) => {
  const run = { count: rows.length, same: {}, each: {} };
  for (const name of Object.keys(rows[0])) {
    const column = rows.map((row) => row[name]);
    if (column.every((value) => sameValue(value, column[0]))) [run.same[name]] = column;
    else if (column.every(isInstant)) run.steps = { ...run.steps, [name]: toSteps(column) };
    else run.each[name] = column;
  }
  return run;
};

const isSameShape = (names, others) =>
  names.length === others?.length && names.every((name, index) => name === others[index]);

/**
 * Turns rows into runs of columns, in order: like values side by side gzip far smaller. A run is
 * the neighbouring rows with the same field names.
 */
export const packRows = (rows) => {
  const runs = [];
  let shape;
  for (const row of rows) {
    const rowShape = Object.keys(row);
    if (!isSameShape(rowShape, shape)) runs.push([]);
    shape = rowShape;
    runs.at(-1).push(row);
  }
  return runs.map(packRun);
};

export const unpackRows = (runs) =>
  runs.flatMap(({ count, same, each, steps = {} }) => {
    const instants = Object.entries(steps).map(([name, column]) => [name, fromSteps(column)]);
    const columns = [...Object.entries(each), ...instants];
    // Copying a blank that has every name is many times quicker than adding names to a copy.
    const blank = Object.fromEntries([...Object.entries(same), ...columns]);
    return Array.from({ length: count }, (_, index) => {
      const row = { ...blank };
      for (const [name, column] of columns) row[name] = column[index];
      return row;
    });
  });

/**
 * A create is known by its record's id. Other changes carry their own `key`, and `madeAt`.
 * A change is `doubted` when the phone knows that its clock was wrong at the time.
 */
export const packChanges = (changes) =>
  packRows(
    changes.map(({ kind, op, id, key, madeAt, doubted, fields }) => ({
      ...fields,
      $kind: kind,
      $op: op,
      $id: id,
      ...(op !== 'create' && { $key: key, $madeAt: madeAt }),
      ...(doubted && { $doubted: true }),
    })),
  );

// What a run says once stands in each of its rows, so a small batch could unpack to a huge one.
const MAX_REPEATED_LENGTH = 2_000_000;

const repeatedLength = ({ count, same, each }) =>
  count * JSON.stringify([same, Object.keys(each)]).length;

export const unpackChanges = (runs) => {
  if (
    sumOf(runs, (run) => run.count) > MAX_BATCH ||
    sumOf(runs, repeatedLength) > MAX_REPEATED_LENGTH
  ) {
    throw new Problem('too_big');
  }
  return unpackRows(runs).map(({ $kind, $op, $id, $key, $madeAt, $doubted, ...fields }) => ({
    kind: $kind,
    op: $op,
    id: $id,
    key: $key,
    madeAt: $madeAt,
    ...($doubted === true && { doubted: true }),
    fields,
  }));
};

// The server takes in bags that it does not know yet, so leaf never waits for the bag it is in.
const textsIn = (value) => {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([name, inner]) => (name === 'bagIds' ? [] : textsIn(inner)))
    : [];
};

/** Whether a change is to, or mentions, any of a Set of record ids. */
export const dependsOn = (change, ids) =>
  ids.size > 0 && (ids.has(change.id) || textsIn(change.fields).some((text) => ids.has(text)));

/** The ids that later changes must wait for while this one is not through. */
export const idsAtStake = ({ op, id, fields }) =>
  op !== 'create' && typeof fields?.replacement?.id === 'string'
    ? [id, fields.replacement.id]
    : [id];

/**
 * Tracks, along a queue, what must wait for the changes that are not going through. A change waits
 * for a record that the server lacks, and for earlier changes to its own record. So a grower's
 * refused edit does not hold up their weighings.
 */
export const createBlockers = () => {
  const missing = new Set();
  const unsettled = new Set();
  return {
    holds: (change) => unsettled.has(change.id) || dependsOn(change, missing),
    /** An action that `isFinal`ly refused has had its turn, and its record's next change may go. */
    add: (change, isFinal) => {
      const [id, ...spawnedIds] = idsAtStake(change);
      spawnedIds.forEach((spawnedId) => missing.add(spawnedId));
      if (change.op === 'create') missing.add(id);
      else if (change.op === 'update' || !isFinal) unsettled.add(id);
    },
  };
};

/** The server forgets these refusals, because the missing record may yet come from another phone. */
export const mayPassLater = ({ code }) => code === 'reference_unknown' || code === 'not_found';
