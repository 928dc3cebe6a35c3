import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '../../domain/photos.js';
import { MAX_UNUSED } from '../photos/storage.js';
import { aLand, PICTURE, pictureNumber, upload } from './support/inspecting.js';
import startServer from './support/startServer.js';

const server = await startServer({ onDisk: true });
after(server.close);
const [grower, inspector, stranger] = await Promise.all(
  ['grower', 'inspector', 'growerB'].map(server.as),
);

const outcomeOf = async (...call) => {
  const { status, body } = await upload(...call);
  return [status, body.code ?? body.url];
};

test('a photo is its uploader’s alone until a record names it, then follows that record', async () => {
  const { url } = (await upload(grower)).body;
  const { body, headers } = await grower.call('GET', url);
  assert.deepEqual([body, headers.get('content-type')], [PICTURE, 'image/png']);
  assert.equal(await inspector.refusal('GET', url), 'not_found');

  const { id: landId } = await grower.create('/lands', aLand());
  const payload = { scheme: 'infilling', landId, amountLkr: 900, photoUrls: [url] };
  await grower.create('/requests', { kind: 'subsidy', payload });
  assert.deepEqual(await inspector.get(url), PICTURE);
  assert.equal(await stranger.refusal('GET', url), 'not_found');
  assert.equal(await server.anonymous.refusal('GET', url), 'signed_out');
});

test('an upload can be repeated, but its id cannot be reused', async () => {
  const id = '?id=photo-0001';
  assert.deepEqual(await outcomeOf(grower, PICTURE, id), [201, '/photos/photo-0001']);
  assert.deepEqual(await outcomeOf(grower, PICTURE, id), [200, '/photos/photo-0001']);
  assert.deepEqual(await outcomeOf(grower, pictureNumber(1), id), [409, 'id_conflict']);
  assert.deepEqual(await outcomeOf(stranger, PICTURE, id), [409, 'id_conflict']);
  assert.deepEqual(await outcomeOf(grower, PICTURE, '?id=a/b'), [400, 'id_invalid']);
  const [, url] = await outcomeOf(grower, pictureNumber(2));
  assert.deepEqual(await outcomeOf(grower, pictureNumber(2)), [200, url]);
});

test('only a picture within the limits is taken, whatever it is called', async () => {
  const vast = Buffer.from(PICTURE);
  vast.writeUInt32BE(1_000_000, 16);
  for (const bytes of [
    '',
    '<html></html>',
    '<svg width="9" height="9"></svg>',
    PICTURE.subarray(0, 10),
    vast,
  ]) {
    assert.deepEqual(await outcomeOf(grower, bytes), [400, 'photo_not_image']);
  }
  const sized = (length) => Buffer.concat([PICTURE], length);
  assert.equal((await upload(grower, sized(MAX_PHOTO_BYTES))).status, 201);
  assert.deepEqual(await outcomeOf(grower, sized(MAX_PHOTO_BYTES + 1)), [413, 'photo_too_big']);
  assert.equal(await grower.refusal('POST', '/photos', {}), 'required');
});

test('photos that no record names are limited, and cleared away when old', async () => {
  const hoarder = await server.register();
  for (let number = 0; number < MAX_UNUSED; number += 1)
    await upload(hoarder, pictureNumber(number));
  assert.deepEqual(await outcomeOf(hoarder), [429, 'photos_unused']);
  await server.store.db.updateTable('photos').set({ uploadedAt: '2020-01-01' }).execute();
  assert.equal((await upload(hoarder)).status, 201);

  await upload(inspector);
  const [report] = await inspector.list('/inspections');
  assert.deepEqual(await inspector.get(report.photoUrls[0]), PICTURE);
});
