import { notAfter } from '../calendar.js';
import { divideHalfUp, fromUnits, sumOf } from '../decimal.js';
import { count, derived, identifier, instant, note, ref, text } from '../fields.js';
import Problem from '../Problem.js';

export const MAX_STARS = 5;

export const canBeRated = (request) => request.kind === 'service' && request.status === 'done';

/** To one decimal place, or null when there are no ratings. */
export const averageStars = (ratings) =>
  ratings.length > 0
    ? fromUnits(divideHalfUp(sumOf(ratings, ({ stars }) => stars) * 10, ratings.length), 1)
    : null;

export default {
  name: 'ratings',
  fields: {
    requestId: ref('requests'),
    stars: count({ min: 1, max: MAX_STARS }),
    comment: note(),
    at: instant({ optional: true }),
    ...derived({
      growerId: identifier(),
      growerName: text(),
      providerId: identifier(),
      serviceName: text(),
    }),
  },
  derive: (rating, { user, now, madeAt, refs: { requestId: request } }) => {
    if (!request || !canBeRated(request)) throw new Problem('rating_too_early');
    return {
      at: notAfter(rating.at ?? madeAt, now),
      growerId: user.growerId,
      growerName: user.name,
      providerId: request.targetId,
      serviceName: request.serviceName,
    };
  },
};
