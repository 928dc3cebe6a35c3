import { choice, day, derived, flag, identifier, kilograms, note, text } from '../fields.js';
import { GRADES } from '../weight.js';

export default {
  name: 'leafEntries',
  fields: {
    date: day(),
    kg: kilograms(),
    grade: choice(GRADES),
    note: note(),
    ...derived({
      growerId: identifier(),
      source: choice(['self', 'weighing'], { initial: 'self' }),
      // The rest are copied from the weighing.
      weighingId: identifier(),
      factoryId: identifier(),
      review: text(),
      voided: flag(),
      voidReason: text(),
    }),
  },
  derive: (entry, { user }) => ({ growerId: user.growerId }),
};
