import { monthOf, spanOfMonth } from './calendar.js';
import { minus, sumOf } from './decimal.js';
import { countsAsLeaf } from './records/weighings.js';

// No I, L, O or U, which are misread.
const SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LARGEST_40_BIT_PRIME = 2 ** 40 - 87;

/** A short number to say or write, like `7K3F-9Q2M`. It follows from the id, so it needs no server. */
export const receiptNumber = (weighingId) => {
  const hash = [...weighingId].reduce(
    (sum, character) => (sum * 8191 + character.charCodeAt(0)) % LARGEST_40_BIT_PRIME,
    0,
  );
  const symbols = [...hash.toString(32).padStart(8, '0')].map((one) => SYMBOLS[parseInt(one, 32)]);
  return `${symbols.slice(0, 4).join('')}-${symbols.slice(4).join('')}`;
};

/** The grower's net kg for that factory, from the start of the month up to this weighing. */
export const monthSoFarKg = ({ growerId, factoryId, at }, weighings) => {
  const { from } = spanOfMonth(monthOf(at));
  const counted = weighings.filter(
    (other) =>
      other.growerId === growerId &&
      other.factoryId === factoryId &&
      other.at >= from &&
      other.at <= at &&
      countsAsLeaf(other),
  );
  return sumOf(counted, ({ netKg }) => netKg);
};

/** A day sheet's totals. Voided weighings and lorry checks are left out. */
export const totalsOf = (weighings) => {
  const counted = weighings.filter(countsAsLeaf);
  const grossKg = sumOf(counted, (weighing) => weighing.grossKg);
  const tareKg = sumOf(counted, (weighing) => weighing.bagCount * weighing.tarePerBagKg);
  const netKg = sumOf(counted, (weighing) => weighing.netKg);
  return {
    count: counted.length,
    growerCount: new Set(counted.map((weighing) => weighing.growerId)).size,
    bagCount: sumOf(counted, (weighing) => weighing.bagCount),
    grossKg,
    tareKg,
    deductionKg: minus(minus(grossKg, tareKg), netKg),
    netKg,
  };
};
