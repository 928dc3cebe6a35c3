import { DAY_MS, dayOf } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';
import { isBuyer, worksAt } from '../../domain/roles.js';
import { CLOCK_TOLERANCE_MS } from '../../domain/wire.js';

// How long a phone may go on without hearing that its collector, or a grower, has moved.
const NEWS_DELAY_MS = 7 * DAY_MS;

// A queued weighing older than this more likely has a wrong date than a long wait.
const LONGEST_WAIT_MS = 45 * DAY_MS;

/**
 * The centre that a weighing belongs to: one where the grower and the weigher both are, or once
 * were. `partedAt` is when the first of them left it.
 */
const findMeetingPlace = async ({ tx, actor, record, refs: { growerId: grower } }) => {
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
  throw new Problem('grower_not_yours', { field: 'growerId' });
};

/** Leaf that was really taken is not refused for its date or its weigher: the office looks at it. */
const reasonToReview = ({ tx, actor, record, queued, clockWrong, resent }, partedAt) => {
  const age = Date.parse(tx.now) - Date.parse(record.at);
  if (!queued && dayOf(record.at) > dayOf(tx.now)) {
    throw new Problem('date_in_future', { field: 'at' });
  }
  if (actor.status === 'suspended') return 'suspended';
  if (queued && (clockWrong || age < -CLOCK_TOLERANCE_MS || (age > LONGEST_WAIT_MS && !resent)))
    return 'clock';
  return partedAt && Date.parse(record.at) - Date.parse(partedAt) > NEWS_DELAY_MS
    ? 'reassigned'
    : null;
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
    // A grower who has moved on has another factory's book by now.
    leafBookNo: refs.growerId.factoryId === actor.factoryId ? record.leafBookNo : null,
    review: reasonToReview(context, partedAt),
  };
};
