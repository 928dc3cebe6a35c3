import { once } from 'node:events';
import { createServer } from 'node:http';
import { addDays, today } from '../../../domain/calendar.js';

export const goodForecast = () => ({
  daily: {
    time: Array.from({ length: 7 }, (_, index) => addDays(today(), index)),
    precipitation_sum: [17.3, 0, null, 41, 2, 0, 5],
    temperature_2m_max: [29.6, 31, null, 27, 28, 30, 30],
    temperature_2m_min: [21.2, 22, null, 21, 21, 22, 22],
    wind_speed_10m_max: [12.4, 9, null, 25, 11, 8, 10],
  },
});

/** A local double of a forecast server, for one test. Replace its `answer(response)` to misbehave. */
export default async (test) => {
  const source = { asked: [], answer: (response) => response.end(JSON.stringify(goodForecast())) };
  const server = createServer((request, response) => {
    source.asked.push(Object.fromEntries(new URL(request.url, source.url).searchParams));
    source.answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  test.after(() => server.close().closeAllConnections());
  source.url = `http://127.0.0.1:${server.address().port}/v1/forecast`;
  return source;
};
