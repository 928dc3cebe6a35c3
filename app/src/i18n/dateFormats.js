import { COLOMBO_OFFSET_MINUTES, dayOf } from '@tea-grower/domain/calendar';
import moment from 'moment';

const DAY_LENGTH = 'YYYY-MM-DD'.length;

/**
 * Date formatters for one language. A day or month is shown as it is, and an instant in Colombo's
 * time. The names and patterns come from our own strings: moment's Tamil prints Tamil digits.
 */
export default (language, t) => {
  const locale = `tea-${language}`;
  const names = (key) => t(key).split(',');
  moment.defineLocale(locale, {
    months: names('calendar.months'),
    monthsShort: names('calendar.shortMonths'),
    weekdays: names('calendar.weekdays'),
    weekdaysShort: names('calendar.shortWeekdays'),
    meridiem: (hour) => t(hour < 12 ? 'calendar.morning' : 'calendar.afternoon'),
  });
  // Defining a locale also makes it the global one.
  moment.locale('en');

  const ofDay = (key) => {
    const pattern = t(key);
    return (when) => {
      const day = when.length <= DAY_LENGTH ? when : dayOf(when);
      return moment.utc(Date.parse(day)).locale(locale).format(pattern);
    };
  };
  const ofInstant = (key) => {
    const pattern = t(key);
    return (instant) =>
      moment
        .utc(new Date(instant))
        .utcOffset(COLOMBO_OFFSET_MINUTES)
        .locale(locale)
        .format(pattern);
  };
  const calendar = moment.localeData(locale);
  return {
    day: ofDay('calendar.patterns.day'),
    shortDay: ofDay('calendar.patterns.shortDay'),
    month: ofDay('calendar.patterns.month'),
    shortMonth: ofDay('calendar.patterns.shortMonth'),
    weekday: ofDay('calendar.patterns.weekday'),
    time: ofInstant('calendar.patterns.time'),
    dateTime: ofInstant('calendar.patterns.dateTime'),
    /** Names of the days of the week, from Sunday. */
    weekdays: calendar.weekdays(),
    shortWeekdays: calendar.weekdaysShort(),
  };
};
