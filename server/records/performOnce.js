import Problem from '../../domain/Problem.js';
import { mayPassLater } from '../../domain/wire.js';
import { fingerprintOf, performChange } from './performChange.js';

/**
 * Makes a change that has a `key` at most once: a repeat gets the first outcome again, whatever has
 * happened to the record since. A queued change's refusal is kept too, or a late retry could
 * overtake the changes that followed it.
 */
export default async (tx, actor, change, delivery) => {
  if (!change.key) return performChange(tx, actor, change, delivery);

  const outcome = {
    userId: actor.id,
    key: change.key,
    fingerprint: fingerprintOf(tx.resources[change.kind], change),
  };
  const earlier = await tx.db
    .selectFrom('outcomes')
    .selectAll()
    .where((eb) => eb.and({ userId: actor.id, key: change.key }))
    .executeTakeFirst();
  if (earlier) {
    if (earlier.fingerprint !== outcome.fingerprint) throw new Problem('id_conflict');
    if (!earlier.refusal) return false;
    const { code, field, params } = JSON.parse(earlier.refusal);
    throw new Problem(code, { field, ...params });
  }

  try {
    const changed = await performChange(tx, actor, change, delivery);
    tx.append('outcomes', { ...outcome, refusal: null });
    return changed;
  } catch (error) {
    if (error instanceof Problem && !mayPassLater(error)) {
      error.outcome = { ...outcome, refusal: JSON.stringify(error) };
    }
    throw error;
  }
};
