import { dayOf, notAfter } from '../calendar.js';
import { derived, identifier, instant, list, text } from '../fields.js';

export const MOST_EMPTIED = 500;

export default {
  name: 'bagEmptyings',
  fields: {
    bagIds: list(identifier(), { min: 1, max: MOST_EMPTIED }),
    at: instant({ optional: true }),
    ...derived({
      factoryId: identifier(),
      centerIds: list(identifier(), { max: MOST_EMPTIED }),
      authorId: identifier(),
      authorName: text(),
    }),
  },
  shelf: (emptying) => dayOf(emptying.at),
  derive: ({ at }, { user, now }) => ({
    // An emptying dated ahead would outrank every weighing until then.
    at: notAfter(at ?? now, now),
    factoryId: user.factoryId,
    authorId: user.id,
    authorName: user.name,
  }),
};
