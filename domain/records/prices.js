import { derived, flag, identifier, month, rupees } from '../fields.js';
import Problem from '../Problem.js';

export const requireUnlocked = (price) => {
  if (price.locked) throw new Problem('price_locked', { field: 'pricePerKg' });
};

export default {
  name: 'prices',
  fields: {
    month: month({ fixed: true }),
    pricePerKg: rupees(),
    ...derived({ factoryId: identifier(), locked: flag() }),
  },
  derive: (price, { user }) => ({ factoryId: price.factoryId ?? user.factoryId }),
  check: (price, { before }) => {
    if (before && before.pricePerKg !== price.pricePerKg) requireUnlocked(before);
  },
};
