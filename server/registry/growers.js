import { bookNumberTaken } from '../../domain/bookNumbers.js';
import { anyObject, district, identifier, list, text } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import growers from '../../domain/records/growers.js';
import { OFFICE_ROLES } from '../../domain/roles.js';
import { bookKey } from '../../domain/search.js';
import channel from '../store/channel.js';
import defineResource from '../store/defineResource.js';

/** Refuses a book number that another grower of the factory has, naming the next free one. */
export const requireFreeBookNo = async (tx, { id, factoryId, leafBookNo }) => {
  const holder = await tx.findOne('growers', { factoryId, bookKey: bookKey(leafBookNo) });
  if (holder && holder.id !== id) {
    throw bookNumberTaken(leafBookNo, await tx.find('growers', { factoryId }));
  }
};

const otherTagHolder = async (tx, { id, factoryId, nfcTagUid }) =>
  (await tx.find('growers', { factoryId, nfcTagUid })).find((holder) => holder.id !== id);

const checkPlace = async ({ tx, actor, record, before }) => {
  // With neither a centre nor an account, nobody could see the record again.
  if (!record.centerId && !record.userId) throw new Problem('required', { field: 'centerId' });
  if (!record.district) throw new Problem('required', { field: 'district' });
  if (record.leafBookNo) await requireFreeBookNo(tx, record);
  if (record.nfcTagUid && record.nfcTagUid !== before?.nfcTagUid) {
    const holder = await otherTagHolder(tx, record);
    if (holder && tx.resources.growers.isVisible(holder, actor)) {
      throw new Problem('tag_taken', { field: 'nfcTagUid', name: holder.name });
    }
    if (holder) throw new Problem('tag_taken_elsewhere', { field: 'nfcTagUid' });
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
  update: { ...save, audited: true },
  actions: {
    'issue-tag': {
      roles: OFFICE_ROLES,
      audited: true,
      // The tag is in the issuer's hand and has been rewritten, so its former holder loses it.
      after: async ({ tx, record }) => {
        const holder = await otherTagHolder(tx, record);
        if (holder) await tx.update('growers', holder.id, { nfcTagUid: null });
      },
    },
  },
});
