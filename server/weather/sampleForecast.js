import { addDays, today } from '../../domain/calendar.js';

const DAYS = [
  { rainMm: 4.2, maxTempC: 30.5, minTempC: 22.8, windKmh: 9 },
  { rainMm: 0, maxTempC: 31.6, minTempC: 22.1, windKmh: 11 },
  { rainMm: 12.6, maxTempC: 29.4, minTempC: 23, windKmh: 14 },
  { rainMm: 38, maxTempC: 27.2, minTempC: 22.6, windKmh: 22 },
  { rainMm: 17.5, maxTempC: 28.3, minTempC: 22.4, windKmh: 16 },
  { rainMm: 2.1, maxTempC: 30.1, minTempC: 21.9, windKmh: 10 },
  { rainMm: 0, maxTempC: 31.8, minTempC: 21.7, windKmh: 8 },
];

/** The demo's made-up week, which the app labels as a sample. */
export default () => ({
  days: DAYS.map((day, index) => ({ date: addDays(today(), index), ...day })),
  fetchedAt: new Date().toISOString(),
  source: null,
  sample: true,
});
