import { inBookOrder } from '../bookNumbers.js';
import compareText from '../compareText.js';
import { minus, sumOf } from '../decimal.js';
import { earningsFromWeighings } from './earnings.js';

const NO_LEAF = { kg: 0, waitingKg: 0, amountLkr: 0 };

const byTime = (a, b) => compareText(a.at, b.at) || compareText(a.id, b.id);

/**
 * One factory's month, a line for each grower in book order: the earnings, and in `settledKg` and
 * `settledLkr` what the month's runs have covered. `growerOf(id)` gives a grower as they are now,
 * if known; one who has left the factory keeps the name and book of their last weighing.
 */
export const ledgerOf = ({ weighings, prices, payouts, growerOf }) => {
  const earnings = new Map(
    earningsFromWeighings(weighings, prices).map((line) => [line.growerId, line]),
  );
  const lastSeen = new Map(payouts.map((payout) => [payout.growerId, payout]));
  const settled = new Map();
  for (const payout of payouts) {
    settled.set(payout.growerId, [...(settled.get(payout.growerId) ?? []), payout]);
  }
  for (const weighing of weighings) {
    const last = lastSeen.get(weighing.growerId);
    const isLater =
      !last?.at || (Number(last.voided) - weighing.voided || byTime(weighing, last)) > 0;
    if (isLater) lastSeen.set(weighing.growerId, weighing);
  }

  const lineOf = (growerId) => {
    const { factoryId, centerId, centerName, growerName, leafBookNo } = lastSeen.get(growerId);
    const { kg, waitingKg, amountLkr } = earnings.get(growerId) ?? NO_LEAF;
    const grower = growerOf(growerId);
    const runs = settled.get(growerId) ?? [];
    return {
      growerId,
      factoryId,
      centerId,
      centerName,
      growerName: grower?.name ?? growerName,
      leafBookNo: grower?.factoryId === factoryId ? grower.leafBookNo : leafBookNo,
      kg,
      waitingKg,
      amountLkr,
      settledKg: sumOf(runs, (payout) => payout.kg),
      settledLkr: sumOf(runs, (payout) => payout.amountLkr),
    };
  };
  return inBookOrder([...new Set([...earnings.keys(), ...settled.keys()])].map(lineOf));
};

/**
 * The next run of a priced month: what each line has earned beyond the earlier runs. `overpaid`
 * maps a grower to what earlier negative payouts left to set against this payment.
 */
export const nextPayouts = (ledger, overpaid) =>
  ledger
    .map(({ waitingKg, settledKg, settledLkr, ...line }) => {
      const amountLkr = minus(line.amountLkr, settledLkr);
      const payLkr = Math.max(0, minus(amountLkr, overpaid.get(line.growerId) ?? 0));
      return { ...line, kg: minus(line.kg, settledKg), amountLkr, payLkr };
    })
    .filter(({ kg, amountLkr }) => kg !== 0 || amountLkr !== 0);

export const totalPayouts = (payouts) => ({
  growerCount: new Set(payouts.map(({ growerId }) => growerId)).size,
  kg: sumOf(payouts, ({ kg }) => kg),
  amountLkr: sumOf(payouts, ({ amountLkr }) => amountLkr),
  payLkr: sumOf(payouts, ({ payLkr }) => payLkr),
});
