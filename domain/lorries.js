import { stepsByBag } from './bagSteps.js';
import { addDays, dayOf, MINUTE_MS } from './calendar.js';
import { minus, sumOf } from './decimal.js';
import { countsAsLeaf } from './records/weighings.js';
import { weightSteps } from './weight.js';

// Field and gate are compared without the bags and before any deduction: that is the leaf as it
// lay on each scale. A deduction is a judgement, and would hide or invent a loss.
const loadOf = (weighings) => ({
  kg: sumOf(weighings, (weighing) => weightSteps(weighing).leafKg),
  bags: sumOf(weighings, (weighing) => weighing.bagCount),
});

/** The filling steps that no check followed, each with its `bagId`. */
const unscannedFills = (weighings) =>
  [...stepsByBag(weighings, [])].flatMap(([bagId, steps]) =>
    steps
      .filter(({ type }, index) => type === 'fill' && steps[index + 1]?.type !== 'check')
      .map((step) => ({ ...step, bagId })),
  );

const NIGHT_MS = 5 * 60 * MINUTE_MS;

const isNightCheck = ({ check, at }) => check && dayOf(Date.parse(at) - NIGHT_MS) !== dayOf(at);

/**
 * The day whose lorry a weighing belongs to. That is its own, except for a check in the small hours
 * of bags still awaited from the day before. `weighings` includes both days'.
 */
export const lorryDayOf = (weighing, weighings) => {
  const day = dayOf(weighing.at);
  if (!isNightCheck(weighing)) return day;
  const eve = addDays(day, -1);
  const earlier = weighings.filter(
    (one) => one.collectorId === weighing.collectorId && one.at <= weighing.at && !one.voided,
  );
  const hasSetOutAgain = earlier.some(({ check, at }) => !check && dayOf(at) === day);
  const bagsAwaited = sumOf(
    earlier.filter((one) => dayOf(one.at) === eve && !isNightCheck(one)),
    ({ check, bagCount }) => (check ? -bagCount : bagCount),
  );
  return !hasSetOutAgain && bagsAwaited >= Math.max(weighing.bagCount, 1) ? eve : day;
};

/**
 * A day's direct deliveries whose grower was weighed in the field too, as { direct, fieldKg }.
 * The clerk cannot be asked about a field weighing that is still on a collector's phone.
 */
export const deliveredBothWays = (dayWeighings) => {
  const counted = dayWeighings.filter(countsAsLeaf);
  const fieldKgOf = new Map();
  for (const { growerId, stage, netKg } of counted) {
    if (stage === 'farm_gate')
      fieldKgOf.set(growerId, sumOf([fieldKgOf.get(growerId) ?? 0, netKg]));
  }
  return counted
    .filter(({ stage, growerId }) => stage === 'factory_gate' && fieldKgOf.has(growerId))
    .map((direct) => ({ direct, fieldKg: fieldKgOf.get(direct.growerId) }));
};

/** One day's weighings as each collector's lorry: what the field sent, and what the gate received. */
export default (dayWeighings) => {
  const carried = dayWeighings.filter(
    ({ voided, check, stage }) => !voided && (check || stage === 'farm_gate'),
  );
  const unscanned = unscannedFills(carried);
  return [...new Set(carried.map(({ collectorId }) => collectorId))].map((collectorId) => {
    const own = carried.filter((weighing) => weighing.collectorId === collectorId);
    const checks = own.filter(({ check }) => check);
    const stops = own.filter(({ check }) => !check);
    const [field, gate] = [loadOf(stops), loadOf(checks)];
    return {
      collectorId,
      stops,
      checks,
      field,
      gate,
      differenceKg: stops.length > 0 && checks.length > 0 ? minus(gate.kg, field.kg) : null,
      bagsAway: Math.max(field.bags - gate.bags, 0),
      unscannedBagIds: unscanned
        .filter(({ record }) => record.collectorId === collectorId)
        .map(({ bagId }) => bagId),
    };
  });
};
