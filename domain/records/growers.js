import { derived, district, identifier, list, phone, ref, text } from '../fields.js';

export default {
  name: 'growers',
  fields: {
    name: text(),
    phone: phone({ optional: true }),
    district: district({ optional: true }),
    centerId: ref('centers', { optional: true }),
    leafBookNo: text({ max: 20, optional: true }),
    nfcTagUid: text({ max: 40, optional: true }),
    ...derived({
      userId: identifier(),
      factoryId: identifier(),
      dealerId: identifier(),
      // Ids of records merged into this one: old cards and queued weighings still carry them.
      formerIds: list(identifier(), { max: 100 }),
    }),
  },
  derive: (grower, { refs: { centerId: center } }) => {
    if (!grower.centerId) return { factoryId: null, dealerId: null };
    return (
      center && {
        factoryId: center.factoryId,
        dealerId: center.dealerId,
        district: grower.district ?? center.district,
      }
    );
  },
};
