import { dayOf } from '@tea-grower/domain/calendar';

/** The params of a screen about a query's weighing, such as its receipt. */
export const weighingOf = ({ weighingId, weighedAt }) => ({ weighingId, day: dayOf(weighedAt) });
