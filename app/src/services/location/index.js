import Problem from '@tea-grower/domain/Problem';
import { AppState } from 'react-native';
import geolocation from './geolocation';

// The defaults are network location, a fix of any age, ten minutes and a 100 m step.
const OPTIONS = { enableHighAccuracy: true, maximumAge: 0, timeout: 30_000, distanceFilter: 0 };
const PERMISSION_DENIED = 1;
const GOOD_ACCURACY_M = 100;
const FRESH_MS = 120_000;

const watchers = new Set();
let watchId = null;
let appState = null;
let problem = null;
let goodFix = null;

const onPosition = ({ coords: { latitude: lat, longitude: lng, accuracy } }) => {
  if (lat === 0 && lng === 0) return;
  // Timed by the phone's clock, which may be far from the satellites'.
  const fix = { lat, lng, accuracy, at: Date.now() };
  problem = null;
  if (accuracy <= GOOD_ACCURACY_M) goodFix = fix;
  for (const watcher of watchers) watcher.onFix?.(fix);
};

const onError = ({ code }) => {
  problem = new Problem(code === PERMISSION_DENIED ? 'location_denied' : 'location_unavailable');
  for (const watcher of watchers) watcher.onProblem?.(problem);
};

const start = () => {
  problem = null;
  watchId = geolocation.watchPosition(onPosition, onError, OPTIONS);
};

// Android drops a watch begun with location off, so it begins again on return from the settings.
const onAppState = (state) => {
  if (state !== 'active' || problem?.code !== 'location_unavailable') return;
  geolocation.clearWatch(watchId);
  start();
};

/**
 * Keeps the one position watch running until the returned function is called. `onFix` gets every
 * fix as { lat, lng, accuracy, at }, with accuracy in metres. `onProblem` gets a Problem.
 */
export const watchLocation = ({ onFix, onProblem } = {}) => {
  const watcher = { onFix, onProblem };
  watchers.add(watcher);
  if (watchers.size === 1) {
    appState = AppState.addEventListener('change', onAppState);
    start();
  } else if (problem) onProblem?.(problem);
  return () => {
    if (!watchers.delete(watcher) || watchers.size > 0) return;
    appState.remove();
    geolocation.clearWatch(watchId);
  };
};

/** The latest recent and accurate { lat, lng } that the watch has seen, or null. Never waits. */
export const latestPosition = () =>
  goodFix && Math.abs(Date.now() - goodFix.at) <= FRESH_MS
    ? { lat: Number(goodFix.lat.toFixed(5)), lng: Number(goodFix.lng.toFixed(5)) }
    : null;
