import { divideHalfUp, fromUnits, toUnits } from './decimal.js';

export const GRADES = ['A', 'B', 'C'];

const WHOLE_PCT = toUnits(100, 2);

/**
 * Each step from gross to net, in kg. Net is rounded half up to 0.1 kg, and the deduction takes up
 * that rounding, so the lines of a receipt always add up.
 */
export const weightSteps = ({ grossKg, bagCount, tarePerBagKg, deductionPct }) => {
  const tare = bagCount * toUnits(tarePerBagKg, 2);
  const leaf = toUnits(grossKg, 2) - tare;
  const netTenths = divideHalfUp(leaf * (WHOLE_PCT - toUnits(deductionPct, 2)), WHOLE_PCT * 10);
  return {
    tareKg: fromUnits(tare, 2),
    leafKg: fromUnits(leaf, 2),
    deductionKg: fromUnits(leaf - netTenths * 10, 2),
    netKg: fromUnits(netTenths, 1),
  };
};
