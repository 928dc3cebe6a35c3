import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { today } from '../../domain/calendar.js';
import { MAX_BATCH } from '../../domain/wire.js';
import startServer from './support/startServer.js';

let server;
let grower;
before(async () => {
  server = await startServer();
  grower = await server.as('grower');
});
after(() => server.close());

const postBytes = async (path, body, headers) => {
  const response = await server.app.inject({
    method: 'POST',
    url: path,
    body,
    headers: {
      authorization: `Bearer ${grower.accessToken}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  return [response.statusCode, response.json().code];
};

const GZIP = { 'content-encoding': 'gzip' };
const padded = (bytes) => JSON.stringify({ clock: Date.now(), padding: ' '.repeat(bytes) });

test('a body is limited, and so is what it unpacks to', async () => {
  assert.deepEqual(await postBytes('/sync', gzipSync(padded(1_000_000)), GZIP), [200, undefined]);
  assert.deepEqual(await postBytes('/sync', padded(3_000_000)), [413, 'too_big']);
  assert.deepEqual(await postBytes('/sync', gzipSync(padded(50_000_000)), GZIP), [413, 'too_big']);
});

test('a body that cannot be read is a bad request', async () => {
  for (const [body, headers] of [
    ['{"clock":'],
    ['[]'],
    ['7'],
    ['not gzip', GZIP],
    ['<a/>', { 'content-type': 'text/xml' }],
  ]) {
    assert.deepEqual(await postBytes('/sync', body, headers), [400, 'bad_request'], body);
  }
});

test('nesting, batch length and text length are limited', async () => {
  const nested = `{"clock":1,"deep":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  assert.deepEqual(await postBytes('/sync', nested), [413, 'too_big']);

  const run = { count: MAX_BATCH, same: {}, each: {} };
  assert.equal(await grower.refusal('POST', '/sync', { clock: 1, changes: [run, run] }), 'too_big');

  const entry = { date: today(), kg: 1, grade: 'A', note: 'x'.repeat(501) };
  assert.equal(await grower.refusal('POST', '/leaf-entries', entry), 'text_too_long');
});

test('a small batch cannot unpack to a large one', async () => {
  const same = Object.fromEntries(Array.from({ length: 5000 }, (_, index) => [`field${index}`, 1]));
  const changes = [{ count: MAX_BATCH, same, each: {} }];
  assert.equal(await grower.refusal('POST', '/sync', { clock: 1, changes }), 'too_big');
});

test('an account that calls too often waits, and its neighbour at the same address does not', async (t) => {
  const strict = await startServer({ settings: { callsPerMinute: 5 } });
  t.after(strict.close);
  const [hasty, neighbour] = await Promise.all(['grower', 'collector'].map(strict.as));
  for (let call = 0; call < 5; call += 1) await hasty.get('/auth/me');
  const { status, body, headers } = await hasty.call('GET', '/auth/me');
  assert.deepEqual([status, body.code, headers.has('retry-after')], [429, 'too_often', true]);
  assert.equal((await neighbour.get('/auth/me')).role, 'collector');
});
