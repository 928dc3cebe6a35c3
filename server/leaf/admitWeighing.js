import { DAY_MS, dayOf } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import { isBuyer, isOffice, worksAt } from '../../domain/roles.js';
import { CLOCK_TOLERANCE_MS } from '../../domain/wire.js';

// How long a phone may go on without hearing that its collector, or a grower, has moved.
const NEWS_DELAY_MS = 7 * DAY_MS;

// A queued weighing older than this more likely has a wrong date than a long wait.
const LONGEST_WAIT_MS = 45 * DAY_MS;

/**
 * The centre that a weighing belongs to: one where the grower and the weigher both are, or once
 * were. `partedAt` is when the first of them left it.
 */
const findMeetingPlace = async ({ tx, actor, record, resent, refs: { growerId: grower } }) => {
  for (const id of new Set([
    record.centerId,
    grower.centerId,
    ...Object.keys(grower.departures).reverse(),
  ])) {
    const center = await tx.getStored('centers', id);
    if (center?.factoryId === actor.factoryId) {
      const leavings = [
        ...(grower.centerId === id ? [] : [grower.departures[id]]),
        ...(worksAt(actor, center) ? [] : [center.departures[actor.id]]),
      ];
      if (leavings.every(Boolean)) return { center, partedAt: leavings.sort()[0] };
    }
  }
  // After a restore, the move that brought the two together may yet come from another phone.
  throw new Problem(resent ? 'reference_unknown' : 'grower_not_yours', { field: 'growerId' });
};

const reviewOfParting = ({ at }, partedAt) =>
  partedAt && Date.parse(at) - Date.parse(partedAt) > NEWS_DELAY_MS ? 'reassigned' : null;

// A grower who has moved on has another factory's book by now.
const bookNoAt = ({ factoryId }, grower) =>
  grower.factoryId === factoryId ? grower.leafBookNo : null;

/** Leaf that was really taken is not refused for its date or its weigher: the office looks at it. */
const reasonToReview = ({ tx, actor, record, queued, clockWrong, resent }, partedAt) => {
  const age = Date.parse(tx.now) - Date.parse(record.at);
  if (!queued && dayOf(record.at) > dayOf(tx.now)) {
    throw new Problem('date_in_future', { field: 'at' });
  }
  if (actor.status === 'suspended') return 'suspended';
  if (queued && (clockWrong || age < -CLOCK_TOLERANCE_MS || (age > LONGEST_WAIT_MS && !resent)))
    return 'clock';
  return reviewOfParting(record, partedAt);
};

/** Whether nothing but a wrong clock says that a weigher voids on the day of weighing. */
const restsOnWrongClock = ({ tx, actor, before, clockWrong }) =>
  clockWrong && !(isOffice(actor) && tx.resources.weighings.isVisible(before, actor));

/**
 * A void with no replacement leaves the office nothing to review, so a wrong clock must not license
 * it. Leaf that the office has yet to accept was dated by that same clock, and may be taken back.
 */
export const admitBareVoid = (context) => {
  const { tx, before, resent } = context;
  const isUnaccepted = before.review && !before.replacesId;
  const isInTime = resent || isUnaccepted || dayOf(before.at) === dayOf(tx.now);
  if (restsOnWrongClock(context) && !isInTime) throw new Problem('void_clock_wrong');
};

/** Decides whether a void's replacement comes in, and returns what the server changes in it. */
export const admitReplacement = async (context) => {
  const { before, spawned, refs } = context;
  const review = spawned.review ?? (restsOnWrongClock(context) ? 'clock' : null);
  if (spawned.growerId === before.growerId) return { review, leafBookNo: before.leafBookNo };
  const { partedAt } = await findMeetingPlace({ ...context, record: spawned });
  return {
    leafBookNo: bookNoAt(spawned, refs.growerId),
    review: review ?? reviewOfParting(spawned, partedAt),
  };
};

/** Decides whether a new weighing comes in, and returns the fields that the server adds to it. */
export default async (context) => {
  const { tx, actor, record, refs } = context;
  const { name: factoryName } = await tx.get('factories', actor.factoryId);
  if (record.check) {
    if (!isBuyer(refs.collectorId) || refs.collectorId.factoryId !== actor.factoryId) {
      throw new Problem('not_factory_staff', { field: 'collectorId' });
    }
    return { factoryName, review: reasonToReview(context) };
  }
  const { center, partedAt } = await findMeetingPlace(context);
  return {
    factoryName,
    centerId: center.id,
    centerName: center.name,
    leafBookNo: bookNoAt(record, refs.growerId),
    review: reasonToReview(context, partedAt),
  };
};
