import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packChanges, unpackRows } from '../../domain/wire.js';
import client from './support/client.js';
import { serveInProcess } from './support/command.js';
import { sampleInstallation, sessionAt, someLeaf } from './support/installation.js';

const WRITERS = 20;
const BATCHES = 8;
const BATCH_SIZE = 5;
const MOST_TRIES = 20;

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('two servers on one database lose, skip and double nothing, though one is killed', async (t) => {
  const data = await sampleInstallation(t);
  const servers = await Promise.all([serveInProcess(t, data), serveInProcess(t, data)]);
  const [collector, grower, factory] = await Promise.all(
    ['collector', 'grower', 'factory'].map((account) => sessionAt(servers[0].url, account)),
  );

  /** Syncs as a phone does: whatever is not plainly acknowledged goes again, to the other server. */
  const sync = async (session, turn, request) => {
    for (let tries = 0; tries < MOST_TRIES; tries += 1) {
      const { url } = servers[(turn + tries) % servers.length];
      const answer = await client(url, session)
        .call('POST', '/sync', { clock: Date.now(), ...request })
        .catch(() => null);
      if (answer?.status === 200 && !answer.body.unsaved) return answer.body;
    }
    throw new Error('No server took the batch');
  };

  const sent = [];
  const write = async (writer) => {
    for (let batch = 0; batch < BATCHES; batch += 1) {
      const fields = someLeaf(grower.user.growerId);
      const changes = times(BATCH_SIZE, (index) => ({
        kind: 'weighings',
        op: 'create',
        id: `load-${writer}-${batch}-${index}`,
        fields,
      }));
      const request = { changes: packChanges(changes), limit: 1 };
      // Both servers get the same batch at once, as when a phone gives up on a slow answer.
      await Promise.all([sync(collector, writer, request), sync(collector, writer + 1, request)]);
      sent.push(...changes.map(({ id }) => id));
      if (sent.length === (WRITERS * BATCHES * BATCH_SIZE) / 2) await servers[0].stop('SIGKILL');
    }
  };

  let writing = true;
  const pulled = [];
  const follow = async (turn, cursor) => {
    const wasWriting = writing;
    const reply = await sync(factory, turn, { cursor, limit: 50 });
    pulled.push(...unpackRows(reply.records?.weighings ?? []).map(({ id }) => id));
    if (wasWriting || reply.more) await follow(turn + 1, reply.cursor ?? cursor);
  };

  const written = Promise.all(times(WRITERS, write)).finally(() => {
    writing = false;
  });
  await Promise.all([written, follow(0)]);

  const ours = (ids) => ids.filter((id) => id?.startsWith('load-')).sort();
  const entries = await client(servers[1].url, grower).list('/leaf-entries');
  assert.equal(sent.length, WRITERS * BATCHES * BATCH_SIZE);
  assert.deepEqual(ours(pulled), ours(sent));
  assert.deepEqual(ours(entries.map(({ weighingId }) => weighingId)), ours(sent));
});
