import {
  derived,
  district,
  group,
  identifier,
  latitude,
  list,
  longitude,
  ref,
  text,
} from '../fields.js';
import Problem from '../Problem.js';

export const worksFor = ({ dealerId, collectorIds }, { id }) =>
  dealerId === id || collectorIds.includes(id);

/** The fields that put someone at a centre or take them off it. A dealer runs one that has none. */
export const staffingWith = ({ dealerId, collectorIds }, { id, role }, isThere) => {
  const others = collectorIds.filter((other) => other !== id);
  if (!isThere) return { dealerId: dealerId === id ? null : dealerId, collectorIds: others };
  return role === 'dealer' && !dealerId ? { dealerId: id } : { collectorIds: [...others, id] };
};

export default {
  name: 'centers',
  fields: {
    name: text(),
    district: district({ optional: true }),
    lat: latitude({ optional: true }),
    lng: longitude({ optional: true }),
    dealerId: ref('users', { optional: true }),
    collectorIds: list(identifier(), { max: 100 }),
    ...derived({
      factoryId: identifier(),
      factoryName: text(),
      // The dealer and collectors, for the centre's growers, who cannot see accounts.
      contacts: list(group({ id: identifier(), name: text(), phone: text(), role: text() }), {
        max: 101,
      }),
    }),
  },
  derive: (center, { user, before }) => ({
    factoryId: center.factoryId ?? user.factoryId,
    district: center.district ?? user.district,
    dealerId: !before && user.role === 'dealer' ? user.id : center.dealerId,
    collectorIds: [...new Set(center.collectorIds)],
  }),
  check: ({ lat, lng }) => {
    if ((lat === null) !== (lng === null)) {
      throw new Problem('required', { field: lat === null ? 'lat' : 'lng' });
    }
  },
};
