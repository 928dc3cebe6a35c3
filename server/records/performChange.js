import { applyChange, inputFieldsOf, parseChange, referencesOf } from '../../domain/changes.js';
import cachedBy from '../../domain/cachedBy.js';
import Problem from '../../domain/Problem.js';
import { canonicalJson } from '../../domain/sameValue.js';
import { digest } from '../ids.js';

export const operationsOf = cachedBy((resource) => ({
  create: resource.create,
  update: resource.update,
  delete: resource.delete,
  ...resource.actions,
}));

const inputNamesOf = cachedBy((fields) =>
  Object.keys(fields)
    .filter((name) => !fields[name].derived)
    .sort(),
);

/**
 * Tells a repeat of a change from another change under the same id or key. It is stored, so it must
 * come out the same in later releases: fields that were not sent play no part.
 */
export const fingerprintOf = (resource, { op, id, fields }) => {
  let text = `${resource.name} ${op} ${id}`;
  for (const name of inputNamesOf(inputFieldsOf(resource.kind, op))) {
    if ((fields[name] ?? null) !== null) text += ` ${name}=${canonicalJson(fields[name])}`;
  }
  return digest(text);
};

const findTarget = async (tx, actor, resource, rule, { op, id }) => {
  const target = await tx.follow(resource.name, id);
  const isReachable =
    target && (resource.isVisible(target, actor) || rule.reaches?.(target, actor));
  if (!isReachable || (target.deleted && op !== 'delete')) throw new Problem('not_found');
  return target;
};

const findReferences = async (tx, actor, fields, values) => {
  const refs = {};
  for (const { field, kind, id, unseen } of referencesOf(fields, values)) {
    const record = await tx.follow(kind, id);
    const isUsable =
      record && (unseen || (!record.deleted && tx.resources[kind].isVisible(record, actor)));
    if (!isUsable) throw new Problem('reference_unknown', { field });
    refs[field] = record;
  }
  return refs;
};

const workOut = async (context, { kind }, change) => {
  const { tx, actor, before, madeAt } = context;
  if (change.op === 'delete') return { record: { ...before, deleted: true } };
  const values = parseChange(kind, change, before, tx.now);
  const refs = await findReferences(tx, actor, inputFieldsOf(kind, change.op), values);
  for (const [field, { id }] of Object.entries(refs)) values[field] = id;
  const outcome = applyChange(kind, change, values, before, {
    user: actor,
    now: tx.now,
    madeAt,
    refs,
  });
  return { values, refs, ...outcome };
};

/**
 * Makes one change as an account, or throws a Problem. REST, sync and the demo all come through
 * here. `delivery` says how a queued change arrived: { queued, clockWrong, resent }.
 * Returns whether it changed anything: a repeated create or delete does not.
 */
export const performChange = async (tx, actor, change, delivery = {}) => {
  const resource = tx.resources[change.kind];
  const origin = { createdBy: actor.id, fingerprint: fingerprintOf(resource, change) };
  const isCreate = change.op === 'create';

  const earlier = isCreate && (await tx.getStored(change.kind, change.id));
  if (earlier && earlier.createdBy === actor.id && earlier.fingerprint === origin.fingerprint)
    return false;

  const rule = operationsOf(resource)[change.op];
  if (!rule?.roles?.includes(actor.role)) throw new Problem('forbidden');
  if (earlier) throw new Problem('id_conflict');

  const before = isCreate ? undefined : await findTarget(tx, actor, resource, rule, change);
  if (before?.deleted) return false;

  const context = { tx, actor, before, madeAt: change.madeAt ?? tx.now, ...delivery };
  Object.assign(context, await workOut(context, resource, change));
  if (rule.allow && !rule.allow(context)) throw new Problem('forbidden');
  if (context.spawned && (await tx.getStored(change.kind, context.spawned.id)))
    throw new Problem('id_conflict');
  const prepared = await rule.prepare?.(context);
  // Adding to a record that lacks some columns is far slower.
  const record = Object.assign(resource.complete(context.record), prepared, isCreate && origin);

  context.record = isCreate
    ? tx.insert(change.kind, record)
    : await tx.update(change.kind, before.id, record);
  if (context.spawned) context.spawned = tx.insert(change.kind, { ...context.spawned, ...origin });
  if (rule.audited) tx.audit(actor, `${change.kind}.${change.op}`, context.record, context.values);
  await rule.after?.(context);
  return true;
};
