import { minus, sumOf } from '../decimal.js';
import { EXPENSE_CATEGORIES } from '../records/expenses.js';
import { earningsFromLeafBook, totalEarnings } from './earnings.js';

export const totalAmount = (records) => sumOf(records, ({ amountLkr }) => amountLkr);

/**
 * A grower's figures for a month (YYYY-MM) or a year (YYYY). Profit and balance due are null while
 * a price is pending; `soFar` has them for the leaf that is priced.
 */
export const reportFor = (period, { leafEntries, prices, expenses, income }) => {
  const inPeriod = (records) => records.filter(({ date }) => date.startsWith(period));
  const leaf = totalEarnings(earningsFromLeafBook(inPeriod(leafEntries), prices));
  const spent = inPeriod(expenses);
  const [otherLkr, receivedLkr] = ['other', 'received'].map((wanted) =>
    totalAmount(inPeriod(income).filter(({ type }) => type === wanted)),
  );
  const expensesLkr = totalAmount(spent);
  const soFar = {
    profitLkr: sumOf([leaf.pricedLkr, otherLkr, -expensesLkr]),
    balanceDueLkr: minus(leaf.pricedLkr, receivedLkr),
  };
  return {
    leaf,
    otherLkr,
    receivedLkr,
    expensesLkr,
    byCategory: EXPENSE_CATEGORIES.map((category) => ({
      category,
      amountLkr: totalAmount(spent.filter((expense) => expense.category === category)),
    })).filter(({ amountLkr }) => amountLkr > 0),
    ...(leaf.amountLkr === null ? { profitLkr: null, balanceDueLkr: null } : soFar),
    soFar,
  };
};
