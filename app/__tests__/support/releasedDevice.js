import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { files } from './native/files';
import { storage } from './native/storage';
import startServer from './startServer';

// A release's `device.json.gz` is all that the app left on a phone: its stores, and its files.

export const FIXTURES = join(require.resolve('../../../package.json'), '../fixtures');

// Stores are named after their server, so its address must outlast a test's port.
export const ADDRESS = 'https://leaf.test';

export const PICTURE = readFileSync(require.resolve('../../../server/photos/sample.png'));

const scratch = mkdtempSync(join(tmpdir(), 'tea-grower-'));
const realFetch = fetch;

afterAll(() => rmSync(scratch, { recursive: true, force: true, maxRetries: 5 }));

const read = (release, name) => gunzipSync(readFileSync(join(FIXTURES, release, `${name}.gz`)));

/** Today's server on a release's database, which the app reaches at ADDRESS. */
export const serveRelease = async (release) => {
  const file = join(scratch, `${release}.sqlite`);
  writeFileSync(file, read(release, 'server.sqlite'));
  const server = await startServer({ empty: true, location: { file } });
  global.fetch = (url, options) => realFetch(String(url).replace(ADDRESS, server.url), options);
  return server;
};

export const keepDevice = (release) => {
  const device = {
    stores: [...storage.databases].map(([name, values]) => [name, [...values]]),
    files: [...files.written].map(([path, bytes]) => [path, bytes.toString('base64')]),
  };
  const file = join(FIXTURES, release, 'device.json.gz');
  writeFileSync(file, gzipSync(JSON.stringify(device)), { flag: 'wx' });
};

export const loadDevice = (release) => {
  const device = JSON.parse(read(release, 'device.json'));
  device.stores.forEach(([name, values]) => storage.databases.set(name, new Map(values)));
  device.files.forEach(([path, base64]) => files.written.set(path, Buffer.from(base64, 'base64')));
};
