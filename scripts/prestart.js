import { buildIfStale, installIfNeeded } from './setUp.js';

await installIfNeeded();
await buildIfStale();
