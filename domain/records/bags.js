import { choice, derived, identifier, instant, ref, text } from '../fields.js';
import { receiptNumber } from '../receipt.js';

export const BAG_STATUSES = ['empty', 'filled', 'received'];

/** What people call a bag: what is written on it, or else a number that follows from its id. */
export const bagName = ({ id, label }) => label ?? receiptNumber(id);

export default {
  name: 'bags',
  fields: {
    label: text({ max: 20, optional: true }),
    nfcUid: text({ max: 40, optional: true }),
    // A bag with no centre is shared by all the factory's staff.
    centerId: ref('centers', { optional: true }),
    ...derived({
      factoryId: identifier(),
      // The rest follow from the bag's steps: see bagSteps.js.
      status: choice(BAG_STATUSES, { initial: 'empty' }),
      weighingId: identifier(),
      statusAt: instant(),
      lastStepId: identifier(),
    }),
  },
  derive: (bag, { user, before }) =>
    !before && { factoryId: user.factoryId, centerId: bag.centerId ?? user.centerIds[0] ?? null },
};
