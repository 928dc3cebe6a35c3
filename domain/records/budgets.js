import { derived, identifier, month, rupees } from '../fields.js';

export default {
  name: 'budgets',
  fields: {
    month: month({ fixed: true }),
    amountLkr: rupees(),
    ...derived({ dealerId: identifier() }),
  },
  derive: (budget, { user }) => ({ dealerId: user.id }),
};
