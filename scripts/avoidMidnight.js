import timers from 'node:timers/promises';
import { addDays, MINUTE_MS, startOfDay, today } from '../domain/calendar.js';

// Longer than any one browser test, or any other suite's file, takes on a busy machine.
const MARGIN_MS = 5 * MINUTE_MS;

/**
 * Tests share "today" with a real server and browser, whose clocks they do not set. So one that is
 * about to begin just before Colombo's midnight begins just after it.
 */
export default async () => {
  const midnight = Date.parse(startOfDay(addDays(today(), 1)));
  if (midnight - Date.now() > MARGIN_MS) return;
  console.log('Waiting for midnight in Colombo to pass.');
  while (Date.now() < midnight) await timers.setTimeout(midnight - Date.now());
};
