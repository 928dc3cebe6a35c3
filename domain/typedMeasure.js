import { parseTypedNumber, sumOf } from './decimal.js';
import { parseFields } from './parseFields.js';
import Problem from './Problem.js';
import { measureFields } from './records/weighings.js';
import { weightSteps } from './weight.js';

// A measure as it stands in a form, where numbers are text and the gross may be `48.5+21`.

/** A weighing's measure as a form shows it. */
export const typedMeasureOf = (weighing) => ({
  grossKg: weighing.readingsKg.length > 0 ? weighing.readingsKg.join('+') : `${weighing.grossKg}`,
  bagCount: `${weighing.bagCount}`,
  tarePerBagKg: `${weighing.tarePerBagKg}`,
  deductionPct: `${weighing.deductionPct}`,
  grade: weighing.grade,
  bagIds: weighing.bagIds,
});

const parseMeasure = (typed) => {
  const readings = typed.grossKg
    .split('+')
    .map(parseTypedNumber)
    .filter((reading) => reading !== null);
  const isSum = readings.length > 1;
  return parseFields(measureFields, {
    grossKg: isSum ? sumOf(readings) : readings[0],
    readingsKg: isSum ? readings : [],
    bagCount: parseTypedNumber(typed.bagCount),
    tarePerBagKg: parseTypedNumber(typed.tarePerBagKg),
    deductionPct: parseTypedNumber(typed.deductionPct),
    grade: typed.grade,
    bagIds: typed.bagIds,
  });
};

/** Reads a form as { measure, steps, problems }, with problems by field and then no measure. */
export const readTypedMeasure = (typed) => {
  try {
    const measure = parseMeasure(typed);
    const steps = weightSteps(measure);
    if (steps.netKg <= 0) throw new Problem('net_not_positive', { field: 'grossKg' });
    return { measure, steps, problems: {} };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const fieldOf = ({ field }) => (field === 'readingsKg' ? 'grossKg' : field);
    return { problems: Object.fromEntries(error.all.map((one) => [fieldOf(one), one])) };
  }
};

/** The form with a scanned bag linked. There are at least as many bags as tags. */
export const withBag = (typed, bagId) => {
  const bagIds = [...new Set([...typed.bagIds, bagId])];
  const counted = parseTypedNumber(typed.bagCount) || 0;
  return { ...typed, bagIds, bagCount: `${Math.max(counted, bagIds.length)}` };
};
