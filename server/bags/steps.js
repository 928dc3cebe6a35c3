import { advance, isLatest, stateAfter, stepOfWeighing } from '../../domain/bagSteps.js';

/** Works a bag's state out afresh. Nothing before its last filling or emptying matters. */
export const readState = async (tx, { id: bagId, factoryId }) => {
  const steps = (await tx.query())
    .selectFrom('bagSteps')
    .where((eb) => eb.and({ bagId, factoryId }));
  const start = await steps
    .select('at')
    .where('type', '!=', 'check')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return stateAfter(
    await steps
      .selectAll()
      .where('at', '>=', start?.at ?? '')
      .execute(),
  );
};

/** The bags that a record names. Unknown bags and another factory's are passed over. */
export const bagsOf = async (tx, { bagIds, factoryId }) => {
  await tx.preload('bags', bagIds);
  const bags = await Promise.all([...new Set(bagIds)].map((id) => tx.get('bags', id)));
  return bags.filter((bag) => bag?.factoryId === factoryId);
};

const noteStep = (tx, { bagIds, factoryId }, step) => {
  for (const bagId of new Set(bagIds)) tx.append('bagSteps', { ...step, bagId, factoryId });
};

/** Moves a record's bags on by a new step, which may belong before steps that came earlier. */
export const addStep = async (tx, record, step) => {
  noteStep(tx, record, step);
  for (const bag of await bagsOf(tx, record)) {
    const state = isLatest(bag, step) ? advance(bag, step) : await readState(tx, bag);
    await tx.update('bags', bag.id, state);
  }
};

/** Links a new weighing to its bags. It never refuses, and with no bags it makes no query. */
export const linkBags = (tx, weighing) =>
  weighing.bagIds.length > 0 && addStep(tx, weighing, stepOfWeighing(weighing));

/** Puts a weighing's bags right after it was voided, or its time corrected. */
export const relinkBags = async (tx, weighing) => {
  if (weighing.bagIds.length === 0) return;
  const step = stepOfWeighing(weighing);
  await (
    await tx.query()
  )
    .deleteFrom('bagSteps')
    .where((eb) => eb.and({ recordId: step.recordId, type: step.type }))
    .execute();
  if (!weighing.voided) noteStep(tx, weighing, step);
  for (const bag of await bagsOf(tx, weighing)) {
    await tx.update('bags', bag.id, await readState(tx, bag));
  }
};
