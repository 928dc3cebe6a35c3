import { choice, day, derived, identifier, note, ref, rupees } from '../fields.js';

export const EXPENSE_CATEGORIES = [
  'plucking',
  'fertilizer',
  'weed',
  'pruning',
  'pest_disease',
  'shade',
  'irrigation',
  'transport',
  'other',
];

export default {
  name: 'expenses',
  fields: {
    date: day(),
    category: choice(EXPENSE_CATEGORIES),
    amountLkr: rupees(),
    // It may have been deleted on another phone since it was chosen.
    landId: ref('lands', { optional: true, unseen: true }),
    note: note(),
    ...derived({ growerId: identifier() }),
  },
  derive: (expense, { user }) => ({ growerId: user.growerId }),
};
