import { addDays } from '../calendar.js';
import {
  choice,
  count,
  decimal,
  derived,
  district,
  identifier,
  list,
  note,
  rupees,
  text,
} from '../fields.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** A service's days are a guide to the grower: a request may still name another. */
export const isOfferedOn = ({ days }, day) =>
  days.includes(WEEKDAYS.at(new Date(day).getUTCDay() - 1));

export const firstDayOffered = (service, from) =>
  WEEKDAYS.map((_, index) => addDays(from, index)).find((day) => isOfferedOn(service, day));

/** Whether a service reaches any of a grower's lands, or their own district while they have none. */
export const covers = (service, grower, lands) =>
  (lands.length > 0 ? lands : [grower]).some((place) => service.areas.includes(place.district));

export default {
  name: 'services',
  fields: {
    name: text(),
    priceLkr: rupees(),
    unit: text({ max: 30 }),
    days: list(choice(WEEKDAYS), { min: 1, max: 7 }),
    areas: list(district(), { min: 1, max: 25 }),
    ...derived({
      providerId: identifier(),
      providerName: text(),
      providerPhone: text(),
      providerAbout: note(),
      // Over all of the provider's services.
      ratingAverage: decimal({ places: 1, max: 5 }),
      ratingCount: count({ min: 0, max: 1e9, initial: 0 }),
    }),
  },
  derive: (service, { user }) => ({
    providerId: user.id,
    days: WEEKDAYS.filter((weekday) => service.days.includes(weekday)),
    areas: [...new Set(service.areas)],
  }),
};
