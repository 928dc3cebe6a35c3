/** A decimal as a whole number of its smallest unit: 47.5 at two places is 4750. */
export const toUnits = (value, places) => Math.round(value * 10 ** places);

export const fromUnits = (units, places) => units / 10 ** places;

export const fitsPlaces = (value, places) => fromUnits(toUnits(value, places), places) === value;

/** Divides whole numbers, with halves rounded away from zero. */
export const divideHalfUp = (dividend, divisor) => {
  const size = Math.abs(dividend);
  const remainder = size % divisor;
  const quotient = (size - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
  return dividend < 0 ? 0 - quotient : quotient;
};

/** Adds kilograms or rupees, which both have at most two places, without float error. */
export const sumOf = (items, valueOf = (item) => item) =>
  fromUnits(
    items.reduce((total, item) => total + toUnits(valueOf(item), 2), 0),
    2,
  );

export const minus = (value, other) => sumOf([value, -other]);

const TYPED_NUMBER =
  /^-?(?:(?:\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.\d*)?|\.\d+)$/;

/**
 * Reads a number as a person types it. Commas may only group thousands or lakhs, so `2,500` is 2500
 * and `47,5` is NaN. Blank text is null.
 */
export const parseTypedNumber = (typed) => {
  const trimmed = typed.trim();
  if (trimmed === '') return null;
  return TYPED_NUMBER.test(trimmed) ? Number(trimmed.replaceAll(',', '')) : NaN;
};
