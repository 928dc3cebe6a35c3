import { MINUTE_MS, addDays, dayOf, monthOfDay } from './calendar.js';
import compareText from './compareText.js';
import { countsAsLeaf } from './records/weighings.js';

// What recent weighings say about the next one. docs/weighing.md gives these rules in words.

const HABIT_DAYS = 21;
const HABIT_DELIVERIES = 8;
const LEAST_DELIVERIES = 3;
const FAR_RATIO = 2.5;
const FAR_KG = 5;
const HEAVY_BAG_KG = 100;
const REPEAT_MS = 10 * MINUTE_MS;
const REPEAT_KG = 0.5;

/** The periods that habits and the month so far are drawn from: this month and the last 3 weeks. */
export const recentPeriods = (day) => {
  const month = monthOfDay(day);
  const days = Array.from({ length: HABIT_DAYS }, (_, index) => addDays(day, -index - 1));
  return [month, ...days.filter((earlier) => monthOfDay(earlier) !== month)];
};

export const newestFirst = (one, other) => compareText(other.at, one.at);

/** A grower's counted weighings, newest first. */
export const deliveriesOf = (grower, weighings) => {
  const ids = [grower.id, ...grower.formerIds];
  return weighings
    .filter((one) => ids.includes(one.growerId) && countsAsLeaf(one))
    .sort(newestFirst);
};

/** The weigher's latest weighing up to `now`, or failing that a colleague's. */
export const latestWeighing = (weighings, weigherId, now) => {
  let own;
  let any;
  for (const weighing of weighings) {
    if (countsAsLeaf(weighing) && weighing.at <= now) {
      if (!any || weighing.at >= any.at) any = weighing;
      if (weighing.weigherId === weigherId && (!own || weighing.at >= own.at)) own = weighing;
    }
  }
  return own ?? any;
};

/** A blank form: the grower's bags as last time, and the rest as in the latest weighing. */
export const rememberedMeasure = (deliveries, latest) => ({
  grossKg: '',
  bagCount: `${deliveries[0]?.bagCount ?? 1}`,
  tarePerBagKg: `${latest?.tarePerBagKg ?? 0}`,
  deductionPct: `${latest?.deductionPct ?? 0}`,
  grade: latest?.grade ?? 'A',
  bagIds: [],
});

/** The middle gross weight of a grower's last few deliveries, or null while there are too few. */
const usualGrossKg = (deliveries) => {
  if (deliveries.length < LEAST_DELIVERIES) return null;
  const weights = deliveries.slice(0, HABIT_DELIVERIES).map(({ grossKg }) => grossKg);
  return weights.sort((one, other) => one - other)[Math.floor(weights.length / 2)];
};

const isFar = (kg, usualKg) =>
  Math.abs(kg - usualKg) >= FAR_KG && Math.max(kg / usualKg, usualKg / kg) >= FAR_RATIO;

/**
 * Reasons to ask before saving, each as { doubt, kg, at } or { doubt, count }. None forbids it.
 * `filledBags` counts this weighing's bags that already hold another weighing's leaf.
 */
export const doubtsAbout = ({ grossKg, bagCount, at, stage }, deliveries, filledBags = 0) => {
  const usualKg = usualGrossKg(deliveries);
  const twin = deliveries.find(
    (other) =>
      Math.abs(Date.parse(at) - Date.parse(other.at)) <= REPEAT_MS &&
      Math.abs(grossKg - other.grossKg) <= REPEAT_KG,
  );
  const isDirect = stage === 'factory_gate';
  const inField =
    isDirect &&
    deliveries.find((other) => other.stage === 'farm_gate' && dayOf(other.at) === dayOf(at));
  const isHeavy = grossKg > HEAVY_BAG_KG * Math.max(bagCount, 1);
  return [
    twin && { doubt: 'repeat', kg: twin.grossKg, at: twin.at },
    inField && { doubt: 'inField', kg: inField.grossKg, at: inField.at },
    isDirect && filledBags > 0 && { doubt: 'bagsFilled', count: filledBags },
    usualKg !== null && isFar(grossKg, usualKg) && { doubt: 'unusual', kg: usualKg },
    usualKg === null && isHeavy && { doubt: 'heavy', kg: grossKg },
  ].filter(Boolean);
};
