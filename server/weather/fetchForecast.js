import * as z from 'zod';
import { FORECAST_DAYS } from '../../domain/weather.js';

/** Our name for each figure, and its name in the Open-Meteo format. */
const VARIABLES = {
  rainMm: 'precipitation_sum',
  maxTempC: 'temperature_2m_max',
  minTempC: 'temperature_2m_min',
  windKmh: 'wind_speed_10m_max',
};

const figures = z.array(z.number().nullable());
const answer = z.object({
  daily: z.object({
    time: z.array(z.iso.date()).min(1),
    ...Object.fromEntries(Object.values(VARIABLES).map((name) => [name, figures])),
  }),
});

/** The days of a forecast from a server that speaks the Open-Meteo format. Any figure may be null. */
export default async (address, { lat, lng }, timeoutMs) => {
  const url = new URL(address);
  const query = {
    latitude: lat,
    longitude: lng,
    daily: Object.values(VARIABLES).join(),
    timezone: 'Asia/Colombo',
    forecast_days: FORECAST_DAYS,
  };
  Object.entries(query).forEach(([name, value]) => url.searchParams.set(name, value));

  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  const text = await response.text();
  if (!response.ok) throw new Error(`It answered ${response.status}: ${text.slice(0, 200)}`);
  const { daily } = answer.parse(JSON.parse(text));
  return daily.time.slice(0, FORECAST_DAYS).map((date, index) => ({
    date,
    ...Object.fromEntries(
      Object.entries(VARIABLES).map(([ours, theirs]) => [ours, daily[theirs][index] ?? null]),
    ),
  }));
};
