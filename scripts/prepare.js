/* npm runs this after installing in a clone, and before packing. It never runs from a tarball. */
import { existsSync } from 'node:fs';
import { fromRoot } from './root.js';
import { orExit, runNode } from './run.js';
import { buildIfStale } from './setUp.js';

// An install with --omit=dev has none of these tools.
if (existsSync(fromRoot('node_modules/vite'))) {
  await orExit(
    runNode(['node_modules/patch-package/index.js', '--error-on-fail']),
    'A patch in patches/ no longer fits its library.',
  );
  if (existsSync(fromRoot('.git'))) await runNode(['node_modules/husky/bin.js']);
  await buildIfStale();
}
