/** An amount, which is null while its price is pending. */
export const amountText = (t, amountLkr) =>
  amountLkr === null ? t('money.pending') : t.rupees(amountLkr);

export const bookText = (t, { leafBookNo }) =>
  leafBookNo && t('money.book', { number: leafBookNo });

export const growerTextsOf = ({ growerName, leafBookNo }) => [growerName, leafBookNo];

export const details = (...parts) => parts.filter(Boolean).join(' · ');
