import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { fromRoot } from '../../../../scripts/root.js';

export const inApp = (relative = '') => fromRoot(`app/${relative}`);
export const read = (relative) => readFileSync(inApp(relative), 'utf8');

export const run = (program, args) =>
  promisify(execFile)(program, args, { cwd: inApp(), maxBuffer: 100_000_000 });

export const reactNative = (script, ...args) =>
  run(process.execPath, [fromRoot(`node_modules/react-native/${script}`), ...args]);

/** A folder that is removed when the test ends. */
export const scratchFolder = (test) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'tea-grower-'));
  test.after(() => rmSync(folder, { recursive: true }));
  return folder;
};

export const FONTS = readdirSync(inApp('src/assets/fonts')).filter((name) => name.endsWith('.ttf'));

export const LIBRARIES = Object.keys(JSON.parse(read('package.json')).dependencies);

/** The folders, such as the fonts and the map's tiles, that phones read from the app's own files. */
export const ASSET_FOLDERS = readdirSync(inApp('src/assets'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);
