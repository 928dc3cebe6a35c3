import cachedBy from './cachedBy.js';
import { entriesOf, initialOf, parseFields } from './parseFields.js';
import Problem from './Problem.js';
import { changedFields } from './sameValue.js';

/*
 * What a change does to a record. The phone runs this to check and show a change before it is sent,
 * and the server runs it again to make it so. `op` is 'create', 'update' or one of the kind's actions.
 * Between `parseChange` and `applyChange` the caller looks up `referencesOf`, in its own store.
 *
 * `context` is { user, now, madeAt, refs }: the author, the time, the time when the author acted,
 * and the referred records by field name.
 */

const actionOf = (kind, op) =>
  kind.actions && Object.hasOwn(kind.actions, op) ? kind.actions[op] : undefined;

/** The fields that an operation takes. */
export const inputFieldsOf = (kind, op) => actionOf(kind, op)?.fields ?? kind.fields;

const parseUpdate = (kind, before, input, now) => {
  const asked = changedFields(before, input);
  const isLocked = (name) => kind.fields[name].fixed || kind.fields[name].derived;
  const values = changedFields(before, parseFields(kind.fields, asked, { now, partial: true }));
  const locked = Object.keys(kind.fields).find(
    (name) => isLocked(name) && (kind.fields[name].derived ? asked : values)[name] !== undefined,
  );
  if (locked) throw new Problem('field_fixed', { field: locked });
  return values;
};

/** The clean input of a change. For an update, only the fields that differ from `before`. */
export const parseChange = (kind, { op, fields }, before, now) =>
  op === 'update'
    ? parseUpdate(kind, before, fields, now)
    : parseFields(inputFieldsOf(kind, op), fields, { now });

const referringFieldsOf = cachedBy((fields) =>
  entriesOf(fields).filter(([, type]) => type.refersTo),
);

/** The records that some values point to, as { field, kind, id, unseen }. */
export const referencesOf = (fields, values) =>
  referringFieldsOf(fields)
    .filter(([name]) => typeof values[name] === 'string')
    .map(([name, { refersTo, unseen }]) => ({
      field: name,
      kind: refersTo,
      id: values[name],
      unseen,
    }));

// Copies of one blank share its layout, which makes them far quicker to copy again.
const layoutOf = cachedBy((fields) => {
  const initials = entriesOf(fields).map(([name, type]) => [name, initialOf(type)]);
  const blank = Object.fromEntries([['id', null], ...initials]);
  return { blank, names: Object.keys(blank) };
});

/** A record of a kind with every field present: those not given have their initial value. */
export const withInitials = (fields, values) => {
  const { blank, names } = layoutOf(fields);
  const record = { ...blank };
  for (const name of names) {
    const value = values[name];
    if (value !== undefined && value !== null) record[name] = value;
  }
  return record;
};

/**
 * The record as the change leaves it, and the new record that an action makes beside it, if any.
 * Throws a Problem if the kind's rules refuse either.
 */
export const applyChange = (kind, { op, id }, values, before, context) => {
  // Each draft is a new object, so it is finished in place.
  const settle = (draft, earlier) => {
    const known = { before: earlier, ...context };
    const record = Object.assign(draft, kind.derive?.(draft, known));
    kind.check?.(record, known);
    return record;
  };
  if (op === 'create')
    return { record: settle(Object.assign(withInitials(kind.fields, values), { id })) };
  if (op === 'update') return { record: settle({ ...before, ...values }, before) };
  const action = actionOf(kind, op);
  const spawned = action.spawn?.(before, values, context);
  return {
    record: { ...before, ...action.apply(before, values, context) },
    spawned: spawned ? settle(withInitials(kind.fields, spawned)) : undefined,
  };
};
