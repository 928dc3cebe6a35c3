import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, today } from '../../../domain/calendar.js';
import { aLand, aReport, pictureNumber } from '../../../server/test/support/inspecting.js';
import startServer from '../../../server/test/support/startServer.js';
import { withLock } from '../../src/services/tabs.js';
import { JOURNAL_DAYS } from '../../src/sync/journal.js';
import createPhotos from '../../src/sync/photos/createPhotos.js';
import { restoreBackup, takeBackup } from './support/backups.js';
import createPhone from './support/createPhone.js';
import { down, losingReplies, silent, working } from './support/links.js';
import { syncWell } from './support/startFactory.js';

/** A phone with the real photo queue, and a submitted land on the server. */
const start = async (t, account) => {
  const server = await startServer();
  t.after(server.close);
  const grower = await server.as('grower');
  const land = await grower.create('/lands', aLand({ verification: 'submitted' }));
  const { accessToken, refreshToken, user } = await server.as(account);
  const session = { accessToken, refreshToken, user };
  const phone = await createPhone({ address: server.url, session });
  const pictures = new Map();
  const index = new Map();

  const relaunch = async () => {
    const launch = randomUUID();
    phone.uploads = createPhotos({
      api: { upload: (...call) => phone.api.upload(...call) },
      files: {
        keep: (id, bytes) => pictures.set(id, new Blob([bytes])),
        partOf: (id) => pictures.get(id),
        remove: (id) => pictures.delete(id),
      },
      storage: { getItem: (key) => index.get(key), setItem: (key, text) => index.set(key, text) },
      lock: (name, task) => withLock(`${launch}/${name}`, task),
      newId: randomUUID,
      now: () => Date.now() + phone.clockErrorMs,
    });
    await phone.restart();
    phone.uploads.start(phone.engine, () => {});
  };
  await relaunch();
  await syncWell(phone);

  const addPhotos = (all) => Promise.all(all.map(phone.uploads.add));
  return {
    server,
    phone,
    grower,
    land,
    pictures,
    relaunch,
    addPhotos,
    writeReport: async (all) =>
      phone.changes.create(
        'inspections',
        aReport({ refId: land.id, photoUrls: await addPhotos(all) }),
      ),
    verification: async () => (await grower.get(`/lands/${land.id}`)).verification,
    // As the scheduler does: a sync starts the uploads, and their end starts another sync.
    sendAll: async () => {
      await phone.sync();
      await phone.uploads.send();
      await phone.sync();
      await phone.uploads.send();
    },
  };
};

const SIX = [1, 2, 3, 4, 5, 6].map(pictureNumber);

for (const [fault, link] of Object.entries({ drops: down, 'loses the reply': losingReplies })) {
  test(`a report written offline arrives whole though the link ${fault} at the fourth photo`, async (t) => {
    const { phone, grower, relaunch, writeReport, verification, sendAll } = await start(
      t,
      'inspector',
    );
    phone.link = down;
    const { id } = await writeReport(SIX);
    await sendAll();

    let uploaded = [];
    const watching = (failFrom) => (request, send) => {
      if (request.url !== '/photos') return send(request);
      uploaded.push(request.params.id);
      return (uploaded.length < failFrom ? working : link)(request, send);
    };
    phone.link = watching(4);
    await sendAll();
    assert.equal(new Set(uploaded).size, 4);
    assert.equal(await verification(), 'submitted');
    assert.equal((await phone.find('inspections', id)).sync.state, 'waiting');

    await relaunch();
    uploaded = [];
    phone.link = watching(Infinity);
    await sendAll();
    assert.equal(uploaded.length, 3);
    assert.equal(await verification(), 'verified');
    const { photoUrls } = await grower.get(`/inspections/${id}`);
    assert.deepEqual(await Promise.all(photoUrls.map((url) => grower.get(url))), SIX);
  });
}

test('a stalled upload holds up no other change, and is given up after 15 seconds', async (t) => {
  const { phone, grower, land, addPhotos, sendAll } = await start(t, 'grower');
  const photoUrls = await addPhotos(SIX.slice(0, 1));
  const payload = { scheme: 'replanting', landId: land.id, amountLkr: 900, photoUrls };
  const request = await phone.changes.create('requests', { kind: 'subsidy', payload });
  const entry = await phone.changes.create('leafEntries', { date: today(), kg: 7, grade: 'A' });

  t.mock.timers.enable({ apis: ['setTimeout'] });
  phone.link = (sent, send) => (sent.url === '/photos' ? silent(sent) : send(sent));
  await syncWell(phone);
  const stalled = phone.uploads.send();
  t.mock.timers.tick(15_000);
  await stalled;
  t.mock.timers.reset();
  assert.equal((await grower.get(`/leaf-entries/${entry.id}`)).kg, 7);
  assert.equal(await grower.refusal('GET', `/requests/${request.id}`), 'not_found');

  phone.link = working;
  await sendAll();
  assert.deepEqual((await grower.get(`/requests/${request.id}`)).payload.photoUrls, photoUrls);
});

test('a photo that the server refuses is told on its report, which can then be corrected', async (t) => {
  const { phone, writeReport, verification, sendAll } = await start(t, 'inspector');
  const { id, photoUrls } = await writeReport([SIX[0], Buffer.from('damaged')]);
  await sendAll();
  assert.equal((await phone.find('inspections', id)).sync.problem.code, 'photo_unknown');

  await phone.changes.update('inspections', id, { photoUrls: photoUrls.slice(0, 1) });
  await sendAll();
  assert.equal(await verification(), 'verified');
});

test('after a restore a report is sent again with its photos, which later leave the phone', async (t) => {
  const { server, phone, grower, pictures, writeReport, sendAll } = await start(t, 'inspector');
  const backup = await takeBackup(server.store);
  const { photoUrls } = await writeReport(SIX.slice(0, 2));
  await sendAll();
  await restoreBackup(server.store, backup);
  await sendAll();
  assert.deepEqual(await grower.get(photoUrls[1]), SIX[1]);
  assert.equal(pictures.size, 2);

  phone.clockErrorMs = (JOURNAL_DAYS + 1) * DAY_MS;
  await phone.uploads.send();
  assert.equal(pictures.size, 0);
});
