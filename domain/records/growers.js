import { normaliseUid } from '../codes.js';
import { choice, derived, district, identifier, list, phone, ref, text } from '../fields.js';
import LANGUAGES from '../languages.js';
import Problem from '../Problem.js';

/** What a grower's record takes from their account, once they have one. */
const OWN_DETAILS = ['name', 'phone', 'language', 'district'];

export const ownDetailsOf = (account) =>
  Object.fromEntries(OWN_DETAILS.map((name) => [name, account[name]]));

export const bookNumber = (options) => text({ max: 20, ...options });

const tagUid = (options) => {
  const type = text({ max: 40, ...options });
  return { ...type, schema: type.schema.overwrite((uid) => normaliseUid(uid) ?? uid) };
};

const NO_PLACE = { factoryId: null, dealerId: null, leafBookNo: null, nfcTagUid: null };

export default {
  name: 'growers',
  fields: {
    name: text(),
    phone: phone({ optional: true }),
    // Of the grower's receipts and card.
    language: choice(LANGUAGES, { optional: true }),
    district: district({ optional: true }),
    centerId: ref('centers', { optional: true }),
    leafBookNo: bookNumber({ optional: true }),
    nfcTagUid: tagUid({ optional: true }),
    ...derived({
      userId: identifier(),
      factoryId: identifier(),
      dealerId: identifier(),
      // Ids of records merged into this one: old cards and queued weighings still carry them.
      formerIds: list(identifier(), { max: 100 }),
    }),
  },
  derive: (grower, { user, refs: { centerId: center } }) => ({
    language: grower.language ?? user.language,
    ...(!grower.centerId && NO_PLACE),
    ...(center && {
      factoryId: center.factoryId,
      dealerId: center.dealerId,
      district: grower.district ?? center.district,
    }),
  }),
  check: (grower, { before }) => {
    const field = before?.userId && OWN_DETAILS.find((name) => grower[name] !== before[name]);
    if (field) throw new Problem('grower_owns_details', { field });
  },
  actions: {
    // Unlike an edit of `nfcTagUid`, this takes the tag from whoever holds it.
    'issue-tag': { fields: { nfcTagUid: tagUid() }, apply: (grower, values) => values },
  },
};
