import { anyObject, district, identifier, list, text } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import growers from '../../domain/records/growers.js';
import { OFFICE_ROLES } from '../../domain/roles.js';
import { bookKey } from '../../domain/search.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

const checkPlace = async ({ tx, record, before }) => {
  if (!before && !record.centerId) throw new Problem('required', { field: 'centerId' });
  if (!record.district) throw new Problem('required', { field: 'district' });
  if (!record.leafBookNo || !record.factoryId) return;
  const holder = await tx.findOne('growers', {
    factoryId: record.factoryId,
    bookKey: bookKey(record.leafBookNo),
  });
  if (holder && holder.id !== record.id) {
    throw new Problem('book_number_taken', { field: 'leafBookNo', number: record.leafBookNo });
  }
};

const save = { roles: OFFICE_ROLES, prepare: checkPlace };

export default defineResource(growers, {
  internal: {
    bookKey: text({ optional: true }),
    // When the grower left each former centre: leaf weighed there before the news arrived still counts.
    departures: anyObject({ initial: {} }),
    // Every factory supplied, now or before, whose prices the grower's old weighings need.
    factoryIds: list(identifier(), { max: 100 }),
    landDistricts: list(district(), { max: 25 }),
    // Set on a record that was removed because it became one with another.
    mergedInto: identifier({ optional: true }),
  },
  stamp: (grower, before, now) => ({
    bookKey: grower.leafBookNo && bookKey(grower.leafBookNo),
    factoryIds: [...new Set([...(grower.factoryIds ?? []), grower.factoryId])].filter(Boolean),
    ...(before?.centerId &&
      before.centerId !== grower.centerId && {
        departures: { ...grower.departures, [before.centerId]: now },
      }),
  }),
  audience: ({ id, centerId, factoryId }) => [
    channel.grower(id),
    channel.center(centerId),
    channel.factory(factoryId),
  ],
  create: save,
  update: save,
});
