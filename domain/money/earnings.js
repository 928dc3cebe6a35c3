import { monthOf, monthOfDay } from '../calendar.js';
import { divideHalfUp, fromUnits, sumOf, toUnits } from '../decimal.js';
import { countsAsLeaf } from '../records/weighings.js';

/*
 * The one calculation of what leaf earns, behind the grower's report, the ledger and the payouts.
 * It rounds once for each grower, factory and month.
 */

/** Kilograms times a price, to the cent, half up. */
export const valueOfLeaf = (kg, pricePerKg) => {
  const hundredths = toUnits(kg, 2);
  const cents = toUnits(pricePerKg, 2);
  const part = hundredths % 100;
  // Whole kilograms apart, so that no product is larger than the answer and none passes 2^53.
  return fromUnits(((hundredths - part) / 100) * cents + divideHalfUp(part * cents, 100), 2);
};

const earningsOf = (deliveries, prices) => {
  const priceOf = new Map(prices.map((one) => [`${one.factoryId}/${one.month}`, one.pricePerKg]));
  const accounts = new Map();
  for (const { growerId, factoryId, month, kg, review } of deliveries) {
    const key = `${growerId}/${factoryId}/${month}`;
    if (!accounts.has(key))
      accounts.set(key, { growerId, factoryId, month, sure: [], waiting: [] });
    accounts.get(key)[review ? 'waiting' : 'sure'].push(kg);
  }
  return [...accounts.values()].map(({ growerId, factoryId, month, sure, waiting }) => {
    const kg = sumOf(sure);
    const pricePerKg = priceOf.get(`${factoryId}/${month}`) ?? null;
    const isPending = pricePerKg === null && kg > 0;
    const amountLkr = isPending ? null : valueOfLeaf(kg, pricePerKg ?? 0);
    return { growerId, factoryId, month, kg, waitingKg: sumOf(waiting), pricePerKg, amountLkr };
  });
};

/**
 * A line for each grower, factory and month: { growerId, factoryId, month, kg, waitingKg,
 * pricePerKg, amountLkr }. The amount is null while the price is pending. `waitingKg` is leaf that
 * the office has yet to accept, which earns nothing until then.
 */
export const earningsFromWeighings = (weighings, prices) =>
  earningsOf(
    weighings.filter(countsAsLeaf).map(({ growerId, factoryId, at, netKg, review }) => ({
      growerId,
      factoryId,
      month: monthOf(at),
      kg: netKg,
      review,
    })),
    prices,
  );

/** The same lines from a leaf book. The grower's own entries earn nothing. */
export const earningsFromLeafBook = (entries, prices) =>
  earningsOf(
    entries
      .filter(({ source, voided }) => source === 'weighing' && !voided)
      .map((entry) => ({ ...entry, month: monthOfDay(entry.date) })),
    prices,
  );

/** Adds up lines. `amountLkr` is null if any is pending, and `pricedLkr` is the part that is known. */
export const totalEarnings = (lines) => {
  const pending = lines.filter(({ amountLkr }) => amountLkr === null);
  const pricedLkr = sumOf(lines, ({ amountLkr }) => amountLkr ?? 0);
  return {
    kg: sumOf(lines, ({ kg }) => kg),
    waitingKg: sumOf(lines, ({ waitingKg }) => waitingKg),
    amountLkr: pending.length > 0 ? null : pricedLkr,
    pricedLkr,
    pendingMonths: [...new Set(pending.map(({ month }) => month))].sort(),
  };
};
