import {
  count,
  decimal,
  derived,
  identifier,
  instant,
  month,
  rupees,
  signedTotal,
} from '../fields.js';

/** What an admin states about a paid run that a restore has lost. */
export const paidRunFields = {
  month: month(),
  pricePerKg: rupees(),
  paidLkr: decimal({ places: 2, max: 1e13 }),
};

export default {
  name: 'payoutRuns',
  fields: derived({
    factoryId: identifier(),
    month: month(),
    // Counts from 1 in each month.
    number: count({ max: 10_000 }),
    at: instant(),
    pricePerKg: rupees(),
    growerCount: count({ max: 1_000_000 }),
    kg: signedTotal(),
    amountLkr: signedTotal(),
    payLkr: signedTotal(),
    // Set on a run that a restore lost, and that was then put back as already paid.
    recoveredAt: instant(),
  }),
};
