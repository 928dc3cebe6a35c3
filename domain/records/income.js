import { choice, day, derived, identifier, note, rupees, text } from '../fields.js';

export default {
  name: 'income',
  fields: {
    date: day(),
    // Money `received` settles leaf income, so it is not income a second time.
    type: choice(['other', 'received']),
    amountLkr: rupees(),
    source: text({ initial: '' }),
    note: note(),
    ...derived({ growerId: identifier() }),
  },
  derive: (entry, { user }) => ({ growerId: user.growerId }),
};
