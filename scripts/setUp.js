/* This runs before anything is installed, so it imports only Node's own modules. */
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fromRoot } from './root.js';
import { orExit, runNode, runNpm } from './run.js';

const WEB_SOURCES = [
  'app/App.js',
  'app/src',
  'app/web',
  'app/vite.config.js',
  'domain',
  'package-lock.json',
];
const LAST_BUILT = 'app/dist/serviceWorker.js';
const LAST_INSTALLED = 'node_modules/.package-lock.json';

/** When a file, or anything in a folder, last changed. Zero if it does not exist. */
const changedAt = (file) => {
  if (!existsSync(file)) return 0;
  const stats = statSync(file);
  const inside = stats.isDirectory() ? readdirSync(file) : [];
  return Math.max(stats.mtimeMs, ...inside.map((name) => changedAt(path.join(file, name))));
};

const packagesIn = (lockFile) => JSON.parse(readFileSync(fromRoot(lockFile), 'utf8')).packages;

const isInstalled = () => {
  if (!existsSync(fromRoot(LAST_INSTALLED))) return false;
  const installed = packagesIn(LAST_INSTALLED);
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([folder, { optional }]) => folder.includes('node_modules') && !optional)
    .every(([folder, { version }]) => folder in installed && installed[folder].version === version);
};

export const installIfNeeded = async () => {
  if (isInstalled()) return;
  console.log('Installing the libraries. The first time, this can take a few minutes.');
  await orExit(
    runNpm([
      'install',
      '--include=dev',
      '--no-save',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
    ]),
    'The install failed. Without a ready-made SQLite for this computer, it needs python3, make and g++.',
  );
};

export const buildIfStale = async () => {
  const builtAt = changedAt(fromRoot(LAST_BUILT));
  if (WEB_SOURCES.every((source) => changedAt(fromRoot(source)) <= builtAt)) return;
  console.log('Building the web app.');
  await orExit(
    runNode(['node_modules/vite/bin/vite.js', 'build', '--config', 'app/vite.config.js']),
    'The web app could not be built.',
  );
};
