import { dayOf } from '../calendar.js';
import { sumOf } from '../decimal.js';
import {
  CLIENT_ID,
  choice,
  count,
  decimal,
  derived,
  anyObject,
  flag,
  identifier,
  instant,
  kilograms,
  latitude,
  list,
  longitude,
  ref,
  text,
} from '../fields.js';
import { parseFields } from '../parseFields.js';
import Problem from '../Problem.js';
import { isOffice } from '../roles.js';
import { GRADES, weightSteps } from '../weight.js';

/** What is read off the scale, and so what a replacement may correct. */
export const measureFields = {
  grossKg: kilograms(),
  // The scale's readings when a delivery took several. They add up to grossKg.
  readingsKg: list(kilograms(), { max: 100 }),
  bagCount: count({ min: 0, max: 1000 }),
  tarePerBagKg: kilograms({ min: 0, max: 10 }),
  deductionPct: decimal({ places: 2, min: 0, max: 30, initial: 0 }),
  grade: choice(GRADES, { initial: 'A' }),
  bagIds: list(identifier(), { max: 500 }),
};

const replacementFields = { ...measureFields, id: identifier() };

/** Whether a weighing adds to a grower's leaf. A check reweighs leaf that is already counted. */
export const countsAsLeaf = (weighing) => !weighing.voided && !weighing.check;

export const isOwnThatDay = (user, weighing, madeAt) =>
  weighing.weigherId === user.id && dayOf(madeAt) === dayOf(weighing.at);

/** Collectors void their own on the day of weighing, judged by when they did it. */
export const mayVoid = (user, weighing, madeAt) => {
  if (weighing.check) return user.role === 'factory';
  return isOffice(user) || isOwnThatDay(user, weighing, madeAt);
};

/** A dealer vouches neither for their own weighing nor for the factory's check. */
export const mayAccept = (user, weighing) =>
  user.role === 'factory' ||
  (user.role === 'dealer' && !weighing.check && weighing.weigherId !== user.id);

export const stageOf = (user) => (user.role === 'factory' ? 'factory_gate' : 'farm_gate');

const replacementOf = (original, { replacement, growerId }) => {
  if (!replacement) return null;
  const corrected = parseFields(replacementFields, replacement);
  if (!CLIENT_ID.test(corrected.id)) throw new Problem('id_invalid', { field: 'replacement' });
  return {
    ...original,
    ...corrected,
    growerId: growerId ?? original.growerId,
    replacesId: original.id,
  };
};

export default {
  name: 'weighings',
  fields: {
    growerId: ref('growers', { optional: true, unseen: true }),
    centerId: ref('centers', { optional: true, unseen: true }),
    // Whose lorry a check is of. In any other weighing, whoever took the leaf, though the office
    // may have corrected it.
    collectorId: ref('users', { optional: true, unseen: true }),
    at: instant({ optional: true }),
    stage: choice(['farm_gate', 'factory_gate'], { optional: true }),
    check: flag(),
    ...measureFields,
    lat: latitude({ optional: true }),
    lng: longitude({ optional: true }),
    ...derived({
      netKg: kilograms(),
      factoryId: identifier(),
      weigherId: identifier(),
      // Names as they stood, so that a receipt reads the same wherever people move.
      weigherName: text(),
      growerName: text(),
      leafBookNo: text(),
      centerName: text(),
      factoryName: text(),
      // Why the office must accept or void this weighing before it is paid.
      review: choice(['clock', 'suspended', 'reassigned']),
      voided: flag(),
      voidReason: text(),
      voidedAt: instant(),
      replacesId: identifier(),
      replacedById: identifier(),
    }),
  },

  shelf: (weighing) => dayOf(weighing.at),
  isOpen: (weighing) => weighing.review !== null,

  derive: (weighing, { user, madeAt, refs }) => {
    const grower = refs.growerId;
    const hasFix = weighing.lat !== null && weighing.lng !== null && (weighing.lat || weighing.lng);
    return {
      netKg: weightSteps(weighing).netKg,
      weigherId: user.id,
      weigherName: user.name,
      ...(grower && {
        growerId: grower.id,
        growerName: grower.name,
        leafBookNo: grower.leafBookNo,
      }),
      ...(!hasFix && { lat: null, lng: null }),
      ...(!weighing.replacesId && {
        at: weighing.at ?? madeAt,
        stage: weighing.stage ?? stageOf(user),
        factoryId: user.factoryId,
        centerId: weighing.check ? null : (weighing.centerId ?? grower?.centerId ?? null),
        collectorId: weighing.check ? weighing.collectorId : user.id,
      }),
    };
  },

  check: ({ check, stage, growerId, collectorId, readingsKg, grossKg, netKg }) => {
    if (check && (growerId || stage !== 'factory_gate')) throw new Problem('check_invalid');
    if (check && !collectorId) throw new Problem('required', { field: 'collectorId' });
    if (!check && !growerId) throw new Problem('required', { field: 'growerId' });
    if (readingsKg.length > 0 && sumOf(readingsKg) !== grossKg) {
      throw new Problem('readings_differ', { field: 'grossKg' });
    }
    if (netKg <= 0) throw new Problem('net_not_positive', { field: 'grossKg' });
  },

  actions: {
    void: {
      fields: {
        reason: text({ max: 200 }),
        replacement: anyObject({ optional: true }),
        // The replacement's grower, when the mistake was in who delivered.
        growerId: ref('growers', { optional: true, unseen: true }),
      },
      spawn: replacementOf,
      apply: (weighing, { reason, replacement }, { user, madeAt }) => {
        if (weighing.voided) throw new Problem('already_voided');
        if (!mayVoid(user, weighing, madeAt)) throw new Problem('void_not_yours');
        return {
          voided: true,
          voidReason: reason,
          voidedAt: madeAt,
          replacedById: replacement?.id ?? null,
          review: null,
        };
      },
    },
    accept: {
      // The true time, when the phone's clock was wrong.
      fields: { at: instant({ optional: true }) },
      apply: (weighing, { at }, { now }) => {
        if (!weighing.review) throw new Problem('nothing_to_review');
        const confirmedAt = at ?? weighing.at;
        if (dayOf(confirmedAt) > dayOf(now)) throw new Problem('date_in_future', { field: 'at' });
        return { review: null, at: confirmedAt };
      },
    },
  },
};
