export default {
  months: 'January,February,March,April,May,June,July,August,September,October,November,December',
  shortMonths: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
  weekdays: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
  shortWeekdays: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  morning: 'am',
  afternoon: 'pm',
  patterns: {
    day: 'D MMM YYYY',
    shortDay: 'D MMM',
    month: 'MMMM YYYY',
    shortMonth: 'MMM',
    weekday: 'dddd',
    time: 'h:mm\u00A0a',
    dateTime: 'D MMM YYYY, h:mm\u00A0a',
  },
};
