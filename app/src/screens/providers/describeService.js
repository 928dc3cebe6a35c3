import { WEEKDAYS } from '@tea-grower/domain/records/services';

// The calendar's weekdays begin on Sunday.
export const weekdayName = (t, weekday) =>
  t.shortWeekdays[(WEEKDAYS.indexOf(weekday) + 1) % WEEKDAYS.length];

export const daysText = (t, { days }) => days.map((weekday) => weekdayName(t, weekday)).join(', ');

export const priceText = (t, { priceLkr, unit }) =>
  t('providers.pricePer', { price: t.rupees(priceLkr), unit });

export const ratingText = (t, { ratingAverage, ratingCount }) =>
  ratingCount > 0
    ? t('providers.average', { stars: ratingAverage.toFixed(1), count: ratingCount })
    : t('providers.unrated');
