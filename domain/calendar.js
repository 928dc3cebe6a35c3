// Days and months are Colombo's on every device. Sri Lanka keeps +05:30 all year.
export const COLOMBO_OFFSET_MINUTES = 330;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const OFFSET_MS = COLOMBO_OFFSET_MINUTES * MINUTE_MS;

// Writing a date out is slow, and a list's neighbours are mostly of one day.
let latest = {};

/** The day (YYYY-MM-DD) of an instant given as ISO text, milliseconds or a Date. */
export const dayOf = (instant) => {
  const start = Math.floor((new Date(instant).getTime() + OFFSET_MS) / DAY_MS) * DAY_MS;
  if (start !== latest.start) latest = { start, day: new Date(start).toISOString().slice(0, 10) };
  return latest.day;
};

export const monthOfDay = (day) => day.slice(0, 7);

export const monthOf = (instant) => monthOfDay(dayOf(instant));

export const today = () => dayOf(Date.now());

export const thisMonth = () => monthOf(Date.now());

/** The instant at which a day begins, as ISO text. */
export const startOfDay = (day) => new Date(Date.parse(day) - OFFSET_MS).toISOString();

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const addMonths = (month, count) => {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
};

/** A month's instants: `from` is inside it and `until` is not. */
export const spanOfMonth = (month) => ({
  from: startOfDay(`${month}-01`),
  until: startOfDay(`${addMonths(month, 1)}-01`),
});

/** An instant, or `now` if it lies ahead. Both are ISO text in UTC. */
export const notAfter = (instant, now) => (instant < now ? instant : now);

export const daysBetween = (earlier, later) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

/** The same time of day as an instant, on another day. */
export const movedToDay = (instant, day) =>
  new Date(Date.parse(instant) + daysBetween(dayOf(instant), day) * DAY_MS).toISOString();
