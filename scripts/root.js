import { fileURLToPath } from 'node:url';

/** The full path of something in the repository. */
export const fromRoot = (relative = '') =>
  fileURLToPath(new URL(`../${relative}`, import.meta.url));
