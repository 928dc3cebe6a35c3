import compareText from './compareText.js';
import { addMonths, monthOfDay } from './calendar.js';
import { sumOf } from './decimal.js';

/** How an entry stands in the book: 'verified', 'unconfirmed', 'own' or 'voided'. */
export const standingOf = ({ source, voided, review }) => {
  if (source === 'self') return 'own';
  if (voided) return 'voided';
  return review ? 'unconfirmed' : 'verified';
};

/** Kilograms by standing. The three are never added together, and voids are in none. */
export const bookTotals = (entries) => {
  const kgOf = (standing) =>
    sumOf(entries, (entry) => (standingOf(entry) === standing ? entry.kg : 0));
  return { verified: kgOf('verified'), unconfirmed: kgOf('unconfirmed'), own: kgOf('own') };
};

export const monthOfEntry = (entry) => monthOfDay(entry.date);

export const entriesIn = (entries, month) =>
  entries.filter((entry) => monthOfEntry(entry) === month);

/** Newest day first. Within a day a void comes last, under what replaced it. */
export const newestEntryFirst = (entries) =>
  [...entries].sort(
    (a, b) => compareText(b.date, a.date) || a.voided - b.voided || compareText(b.id, a.id),
  );

/** The totals of `count` months up to `lastMonth`, oldest first. */
export const monthlyTotals = (entries, lastMonth, count) =>
  Array.from({ length: count }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - count);
    return { month, ...bookTotals(entriesIn(entries, month)) };
  });
