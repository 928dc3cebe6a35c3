import { LruMap } from 'toad-cache';
import { MINUTE_MS, today } from '../../domain/calendar.js';
import { latitude, longitude } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import { ROLES } from '../../domain/roles.js';
import { cellOf } from '../../domain/weather.js';
import fetchForecast from './fetchForecast.js';
import sampleForecast from './sampleForecast.js';

// The island has about 2,200 cells.
const LIMITS = { cells: 2500, freshMs: 60 * MINUTE_MS, timeoutMs: 8000 };

const POSITION = { lat: latitude(), lng: longitude() };

const routes = async (app) => {
  const { weatherUrl: url, weatherLimits, demo } = app.settings;
  const { cells, freshMs, timeoutMs } = { ...LIMITS, ...weatherLimits };
  // It holds promises, so that neighbours who ask at once share one call.
  const forecasts = new LruMap(cells, freshMs);

  const ask = async (cell, key) => {
    try {
      const days = await fetchForecast(url, cell, timeoutMs);
      const source = new URL(url).hostname;
      return { days, fetchedAt: new Date().toISOString(), source, sample: false };
    } catch (error) {
      forecasts.delete(key);
      app.log.warn(`The weather source failed. ${error.cause?.message ?? error.message}`);
      throw new Problem('weather_failed');
    }
  };

  const config = { access: ROLES, query: POSITION, summary: 'Seven days of rain, heat and wind' };
  app.get('/weather', { config }, async ({ input }) => {
    const cell = cellOf(input);
    if (!url && demo) return sampleForecast();
    if (!url) throw new Problem('weather_not_set_up');
    const key = [today(), cell.lat, cell.lng].join();
    const known = forecasts.get(key);
    if (known) return known;
    const forecast = ask(cell, key);
    forecasts.set(key, forecast);
    return forecast;
  });
};

export default { routes };
