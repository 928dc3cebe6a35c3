import {
  anyObject,
  choice,
  day,
  derived,
  district,
  group,
  identifier,
  instant,
  kilograms,
  latitude,
  list,
  longitude,
  rupees,
  text,
} from '../fields.js';
import { parseFields } from '../parseFields.js';
import { photoUrls } from '../photos.js';
import { checkMove, isOpenRequest, movedTo, STATUSES } from '../requestStatus.js';

const SCHEMES = ['replanting', 'new_planting', 'infilling', 'irrigation', 'fertilizer'];

/** The fields of each kind's `payload`. */
export const payloadFields = {
  collection: {
    date: day({ future: true }),
    estimatedKg: kilograms(),
    landId: identifier({ optional: true }),
  },
  subsidy: {
    scheme: choice(SCHEMES),
    landId: identifier(),
    amountLkr: rupees(),
    photoUrls: photoUrls(),
  },
  service: { serviceId: identifier(), date: day({ future: true }) },
};

const asSent = (request, { user, madeAt }) => {
  const createdAt = request.createdAt ?? madeAt;
  return {
    ...movedTo(request, 'sent', user, createdAt),
    createdAt,
    payload: parseFields(payloadFields[request.kind], request.payload),
    growerId: user.growerId,
    growerName: user.name,
    growerPhone: user.phone,
  };
};

export default {
  name: 'requests',
  fields: {
    kind: choice(Object.keys(payloadFields), { fixed: true }),
    payload: anyObject({ fixed: true }),
    status: choice(STATUSES, { initial: 'sent' }),
    createdAt: instant({ optional: true, fixed: true }),
    // Where to collect: the phone's position, unless a mapped land is named.
    lat: latitude({ optional: true, fixed: true }),
    lng: longitude({ optional: true, fixed: true }),
    ...derived({
      growerId: identifier(),
      // The centre of a collection, or the provider of a service.
      targetId: identifier(),
      factoryId: identifier(),
      district: district(),
      timeline: list(group({ status: choice(STATUSES), at: instant(), by: text() }), { max: 10 }),
      // For the other side, who cannot look them up.
      growerName: text(),
      growerPhone: text(),
      targetName: text(),
      landName: text(),
      serviceName: text(),
    }),
  },

  // Only collections are many enough to put away.
  shelf: (request) => request.payload.date ?? request.createdAt.slice(0, 10),
  isOpen: (request) => request.kind !== 'collection' || isOpenRequest(request),

  derive: (request, context) => {
    const { user, before, madeAt } = context;
    if (!before) return asSent(request, context);
    if (request.status === before.status) return {};
    checkMove(user, before, request.status);
    return movedTo(before, request.status, user, madeAt);
  },
};
