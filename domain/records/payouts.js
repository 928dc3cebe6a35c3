import { count, derived, identifier, month, rupees, signedTotal, text } from '../fields.js';

export default {
  name: 'payouts',
  fields: derived({
    growerId: identifier(),
    factoryId: identifier(),
    // Where the grower's last leaf of the month was weighed.
    centerId: identifier(),
    month: month(),
    run: count({ max: 10_000 }),
    pricePerKg: rupees(),
    // What was earned beyond the month's earlier runs. Both are negative after a void.
    kg: signedTotal(),
    amountLkr: signedTotal(),
    // What is handed over: the amount, less anything overpaid before. Never negative.
    payLkr: signedTotal(),
    growerName: text(),
    leafBookNo: text(),
    centerName: text(),
  }),
  shelf: (payout) => payout.month,
};
