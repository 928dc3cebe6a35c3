import { day, derived, identifier, kilograms, latitude, longitude, text } from '../fields.js';
import Problem from '../Problem.js';
import { isGrower } from '../roles.js';

export default {
  name: 'availability',
  fields: {
    date: day({ future: true, fixed: true }),
    kg: kilograms(),
    landId: identifier({ optional: true, fixed: true }),
    acknowledgedBy: identifier({ optional: true }),
    ...derived({
      growerId: identifier(),
      growerName: text(),
      centerId: identifier(),
      factoryId: identifier(),
      lat: latitude(),
      lng: longitude(),
    }),
  },

  shelf: (notice) => notice.date,

  derive: (notice, { user, before }) => {
    if (!before) return { growerId: user.growerId, growerName: user.name, acknowledgedBy: null };
    // The collector has not seen a changed weight.
    if (isGrower(user))
      return { acknowledgedBy: notice.kg === before.kg ? before.acknowledgedBy : null };
    if (notice.kg !== before.kg) throw new Problem('field_fixed', { field: 'kg' });
    return {
      acknowledgedBy:
        notice.acknowledgedBy === before.acknowledgedBy ? before.acknowledgedBy : user.id,
    };
  },
};
