import { bookTotals, standingOf } from '@tea-grower/domain/leafBook';
import { receiptNumber } from '@tea-grower/domain/receipt';

/** The totals that stand beside the verified one, as `{ label, value }`, where there are any. */
export const sideTotals = (t, totals) =>
  ['unconfirmed', 'own']
    .filter((standing) => totals[standing] > 0)
    .map((standing) => ({
      label: t(`leafBook.totals.${standing}`),
      value: t.kg(totals[standing]),
    }));

export const verifiedTotal = (t, totals) => ({
  label: t('leafBook.totals.verified'),
  value: t.kg(totals.verified),
});

export const inWords = (t, lines, separator = ' · ') =>
  lines.map((line) => t('leafBook.labelled', line)).join(separator);

const lineOf = (t, entry) =>
  [
    t.shortDay(entry.date),
    t.kg(entry.kg),
    t('leafBook.grade', entry),
    t(`leafBook.standing.${standingOf(entry)}`),
    entry.weighingId && receiptNumber(entry.weighingId),
    entry.voided && t('leafBook.reason', { reason: entry.voidReason }),
  ]
    .filter(Boolean)
    .join(' · ');

/** A month's statement as `{ title, text }`. The grower's notes are private, and stay out of it. */
export const statementOf = (t, { grower, month, entries }) => {
  const title = t('leafBook.statementOf', { month: t.month(month) });
  const totals = bookTotals(entries);
  const book = grower.leafBookNo && t('leafBook.bookNo', { number: grower.leafBookNo });
  const paragraphs = [
    [title, grower.name, book].filter(Boolean).join('\n'),
    entries.map((entry) => lineOf(t, entry)).join('\n'),
    inWords(t, [verifiedTotal(t, totals), ...sideTotals(t, totals)], '\n'),
  ];
  return { title, text: paragraphs.join('\n\n') };
};
