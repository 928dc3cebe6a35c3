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
};
