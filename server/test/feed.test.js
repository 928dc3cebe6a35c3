import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packChanges, unpackRows } from '../../domain/wire.js';
import { countEntries, feedRowsOf, readEntries, removeEntry } from '../store/feed.js';
import { someLeaf } from './support/installation.js';
import serverFor from './support/serverFor.js';

const KINDS = ['weighings', 'leafEntries'];
const CHANNELS = ['grower:one', 'center:one'];

test('however entries share rows and are removed, a channel reads as the plain list of them', async (t) => {
  const { db } = (await serverFor(t, { empty: true })).store;
  const kinds = fc.array(fc.constantFrom(...KINDS, ...Array(6).fill('weighings')), {
    minLength: 1,
    maxLength: 50,
    size: 'max',
  });
  const reads = fc.record({
    after: fc.nat(100),
    count: fc.integer({ min: 1, max: 120 }),
    kind: fc.constantFrom(undefined, ...KINDS),
  });
  const readsAsList = fc.asyncProperty(
    fc.constantFrom(...CHANNELS),
    fc.array(kinds, { minLength: 1, maxLength: 4 }),
    fc.array(fc.nat(), { maxLength: 20 }),
    fc.array(reads, { minLength: 1 }),
    async (channel, transactions, removals, asked) => {
      await db.deleteFrom('feed').execute();
      const list = [];
      for (const some of transactions) {
        const entries = some.map((kind, index) => {
          const seq = list.length + index + 1;
          return { seq, kind, recordId: `record-${seq}` };
        });
        list.push(...entries);
        await db.insertRows(db, [{ table: 'feed', rows: feedRowsOf(channel, entries) }]);
      }
      const upTo = list.length;
      for (const place of removals.slice(0, list.length))
        await removeEntry(db, [channel], list.splice(place % list.length, 1)[0]);

      assert.equal(await countEntries(db, { channel, after: 0, upTo }), list.length);
      for (const { after, count, kind } of asked) {
        assert.deepEqual(
          await readEntries(db, { channel, after, upTo, kind }, count),
          list
            .filter((entry) => entry.seq > after && entry.kind === (kind ?? entry.kind))
            .slice(0, count),
        );
      }
    },
  );
  await fc.assert(readsAsList, { seed: 1, numRuns: 100 });
});

test('a batch’s weighings are each pulled once in small pages, though some are voided meanwhile', async (t) => {
  const server = await serverFor(t);
  const [collector, dealer, grower] = await Promise.all(
    ['collector', 'dealer', 'grower'].map(server.as),
  );
  const sync = (caller, request) => caller.post('/sync', { clock: Date.now(), ...request });
  const readers = await Promise.all(
    [dealer, grower].map(async (caller) => ({ caller, ...(await sync(caller)), seen: [] })),
  );
  const pull = async (reader, pages) => {
    const reply = await sync(reader.caller, { cursor: reader.cursor, limit: 7 });
    Object.assign(reader, { cursor: reply.cursor });
    reader.seen.push(...unpackRows(reply.records?.weighings ?? []));
    if (reply.more && pages > 1) await pull(reader, pages - 1);
  };

  const fields = someLeaf(grower.user.growerId);
  const ids = Array.from({ length: 60 }, (_, index) => `paged-${1000 + index}`);
  const changes = packChanges(ids.map((id) => ({ kind: 'weighings', op: 'create', id, fields })));
  await sync(collector, { changes });
  for (const reader of readers) await pull(reader, 1);
  // One that has been read, one inside a row, and the last of a row.
  const voided = [ids[0], ids[10], ids[15]];
  for (const id of voided) await dealer.post(`/weighings/${id}/void`, { reason: 'Wet leaf' });

  for (const reader of readers) {
    await pull(reader, Infinity);
    assert.deepEqual(
      reader.seen.map((weighing) => [weighing.id, weighing.voided]),
      [
        ...ids.filter((id) => !voided.slice(1).includes(id)).map((id) => [id, false]),
        ...voided.map((id) => [id, true]),
      ],
    );
  }
});
