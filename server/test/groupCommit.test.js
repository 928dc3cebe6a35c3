import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { today } from '../../domain/calendar.js';
import { packChanges, unpackRows } from '../../domain/wire.js';
import { someLeaf } from './support/installation.js';
import { POSTGRES } from './support/scratchData.js';
import serverFor from './support/serverFor.js';

const ACCOUNTS = ['grower', 'collector', 'dealer', 'factory', 'growerB', 'collectorB'];

const start = async (t) => {
  const server = await serverFor(t, { settings: { logger: false } });
  const callers = await Promise.all(ACCOUNTS.map(async (name) => [name, await server.as(name)]));
  return { server, ...Object.fromEntries(callers) };
};

const weighingsFor = (grower, prefix, count) =>
  Array.from({ length: count }, (_, index) => ({
    kind: 'weighings',
    op: 'create',
    id: `${prefix}-${10_000 + index}`,
    fields: someLeaf(grower.user.growerId),
  }));

const idsOf = (records) => records.map(({ id }) => id).sort();

const send = (caller, changes) =>
  caller.call('POST', '/sync', { clock: Date.now(), changes: packChanges(changes) });

/** The weighings in a grower's leaf book that these tests made. */
const enteredFor = async (grower) =>
  (await grower.list('/leaf-entries'))
    .map(({ weighingId }) => weighingId)
    .filter((id) => /^[a-z]+-1\d{4}$/.test(id))
    .sort();

/** Holds the writers' turn, with `work` done but not committed, until the result is called. */
const holdTurn = (store, work) =>
  new Promise((held) => {
    const writing = store.write(async (tx) => {
      await work?.(tx);
      await new Promise((release) => {
        held(() => {
          release();
          return writing;
        });
      });
    });
  });

/**
 * Sends each [caller, changes] while the writer is busy. The first is then written alone, and the
 * rest have had to wait. Gives the `replies`, and how many `transactions` they took.
 */
const sendWhileBusy = async ({ store, app }, batches) => {
  const release = await holdTurn(store);
  const { write } = store;
  let transactions = 0;
  Object.assign(store, {
    write: (work) => {
      transactions += 1;
      return write(work);
    },
  });
  const answers = [];
  for (const [caller, changes] of batches) {
    answers.push(send(caller, changes));
    const [request] = await once(app.server, 'request');
    await once(request, 'end');
    await nextTurn();
  }
  await release();
  const replies = (await Promise.all(answers)).map(({ status, body }) => {
    assert.equal(status, 200);
    return body;
  });
  return { replies, transactions };
};

const unsavedOf = (replies) =>
  replies.map(({ unsaved = [] }) => unsaved.map(({ index, code }) => `${index} ${code}`));

test('batches that wait share a transaction, and each gets its own results', async (t) => {
  const { server, grower, growerB, factory, collector, collectorB, dealer } = await start(t);
  const first = weighingsFor(grower, 'first', 1);
  const ours = weighingsFor(grower, 'ours', 130);
  const theirs = weighingsFor(growerB, 'theirs', 130);
  const [notTheirs] = weighingsFor(grower, 'stolen', 1);

  const { replies, transactions } = await sendWhileBusy(server, [
    [factory, first],
    [collector, ours],
    [collectorB, [notTheirs, ...theirs]],
    [dealer, [ours[129]]],
  ]);
  assert.equal(transactions, 2);
  assert.deepEqual(unsavedOf(replies), [[], [], ['0 grower_not_yours'], ['0 id_conflict']]);
  assert.deepEqual(idsOf(unpackRows(replies[1].saved.weighings)), idsOf(ours));
  assert.deepEqual(idsOf(unpackRows(replies[2].saved.weighings)), idsOf(theirs));
  assert.doesNotMatch(JSON.stringify(replies[2]), /ours-1/);
  assert.ok(idsOf(unpackRows(replies[3].records.weighings)).includes(ours[0].id));
  assert.deepEqual(await enteredFor(grower), idsOf([...first, ...ours]));
  assert.deepEqual(await enteredFor(growerB), idsOf(theirs));
});

test('a refusal that comes after a query costs the shared transaction nothing', async (t) => {
  const { server, grower, factory, collector, dealer } = await start(t);
  const { centerId, leafBookNo } = await grower.get(`/growers/${grower.user.growerId}`);
  const fields = { name: 'Twin', centerId, leafBookNo };

  const { replies, transactions } = await sendWhileBusy(server, [
    [factory, weighingsFor(grower, 'first', 1)],
    [collector, weighingsFor(grower, 'ours', 5)],
    [dealer, [{ kind: 'growers', op: 'create', id: 'twin-0001', fields }]],
  ]);
  assert.deepEqual([transactions, unsavedOf(replies)], [2, [[], [], ['0 book_number_taken']]]);
});

test('a batch that must go change by change holds up no other', async (t) => {
  const { server, grower, collector, dealer } = await start(t);
  const broken = weighingsFor(grower, 'broken', 40);
  const [other] = weighingsFor(grower, 'other', 1);
  const order = [];
  server.faults.beforeCreate = (kind, { id }) => {
    order.push(id);
    assert.notEqual(id, broken[0].id);
  };

  await sendWhileBusy(server, [
    [collector, broken],
    [dealer, [other]],
  ]);
  assert.ok(order.indexOf(other.id) < order.indexOf(broken.at(-1).id));
  assert.deepEqual(await enteredFor(grower), idsOf([...broken.slice(1), other]));
});

const BREAKAGES = {
  throws: () => assert.fail('Broken'),
  'the database refuses': (record) => Object.assign(record, { collectorId: 'nobody' }),
};

for (const [how, breakIt] of Object.entries(BREAKAGES)) {
  test(`a change that ${how} in a shared transaction costs no other its place`, async (t) => {
    const { server, grower, factory, collector, dealer } = await start(t);
    const [first, good, mixed] = Object.entries({ first: 1, good: 130, mixed: 130 }).map(
      ([prefix, count]) => weighingsFor(grower, prefix, count),
    );
    server.faults.beforeCreate = (kind, record) => record.id === mixed[5].id && breakIt(record);

    const { replies } = await sendWhileBusy(server, [
      [factory, first],
      [collector, good],
      [dealer, mixed],
    ]);
    assert.deepEqual(unsavedOf(replies), [[], [], ['5 server_failed']]);
    assert.deepEqual(
      await enteredFor(grower),
      idsOf([...first, ...good, ...mixed.toSpliced(5, 1)]),
    );
  });
}

test('a batch sent again while it still waits gets the same outcomes', async (t) => {
  const { server, grower, factory } = await start(t);
  const { id } = await grower.create('/leaf-entries', { date: today(), kg: 5, grade: 'A' });
  const change = { kind: 'leafEntries', id, madeAt: new Date().toISOString() };
  const edit = { ...change, op: 'update', key: 'edit-0001', fields: { kg: 6 } };
  const removal = { ...change, op: 'delete', key: 'delete-0001', fields: {} };

  const { replies } = await sendWhileBusy(server, [
    [factory, weighingsFor(grower, 'first', 1)],
    [grower, [edit, removal]],
    [grower, [edit]],
  ]);
  assert.deepEqual(unsavedOf(replies), [[], [], []]);
});

test('a weighing completes a request that was made earlier in its transaction', async (t) => {
  const { server, grower, factory, collector, dealer } = await start(t);
  const fields = { kind: 'collection', payload: { date: today(), estimatedKg: 20 } };

  const { replies, transactions } = await sendWhileBusy(server, [
    [factory, weighingsFor(grower, 'first', 1)],
    [collector, weighingsFor(grower, 'before', 1)],
    [grower, [{ kind: 'requests', op: 'create', id: 'request-01', fields }]],
    [dealer, weighingsFor(grower, 'after', 1)],
  ]);
  assert.deepEqual([transactions, unsavedOf(replies).flat()], [2, []]);
  const { status, timeline } = await grower.get('/requests/request-01');
  assert.deepEqual([status, timeline.at(-1).by], ['done', dealer.user.name]);
});

test('a read neither waits for a write nor sees it before its commit', async (t) => {
  const { server, grower } = await start(t);
  const { growerId, name } = grower.user;
  const nameNow = async () => (await grower.get(`/growers/${growerId}`)).name;

  const release = await holdTurn(server.store, async (tx) => {
    await tx.update('growers', growerId, { name: 'Renamed' });
    await tx.flush();
  });
  const meanwhile = await nameNow().finally(release);
  assert.deepEqual([meanwhile, await nameNow()], [name, 'Renamed']);
});

test(
  'on a full disk, only what is whole is acknowledged',
  { skip: Boolean(POSTGRES) },
  async (t) => {
    const { server, grower, collector } = await start(t);
    const { db } = server.store;
    const limitPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(db);
    const changes = weighingsFor(grower, 'full', 300);

    await limitPages((await sql`pragma page_count`.execute(db)).rows[0].page_count + 20);
    const { unsaved } = (await send(collector, changes)).body;
    const saved = changes.filter((_, at) => !unsaved.some(({ index }) => index === at));
    assert.ok(saved.length > 0 && unsaved.every(({ state }) => state === 'failed'));
    assert.deepEqual(await enteredFor(grower), idsOf(saved));

    await limitPages(1_000_000);
    assert.equal((await send(collector, changes)).body.unsaved, undefined);
    assert.deepEqual(await enteredFor(grower), idsOf(changes));
  },
);

test(
  'a batch whose connection is cut while rows are on their way is saved once',
  { skip: !POSTGRES },
  async (t) => {
    const { server, grower, collector } = await start(t);
    const changes = weighingsFor(grower, 'cut', 300);
    const { write, db } = server.store;
    let wasCut = false;
    server.store.write = (work) => {
      server.store.write = write;
      return write(async (tx) => {
        const [{ pid }] = (await sql`select pg_backend_pid() as pid`.execute(tx.db)).rows;
        const result = await work(tx);
        await sql`select pg_terminate_backend(${pid}, 5000)`.execute(db);
        wasCut = true;
        return result;
      });
    };

    const { status, body } = await send(collector, changes);
    assert.deepEqual([wasCut, status, body.unsaved], [true, 200, undefined]);
    assert.deepEqual(await enteredFor(grower), idsOf(changes));
  },
);

const voidOf = (id, key) => {
  const madeAt = new Date().toISOString();
  return { kind: 'weighings', op: 'void', id, key, madeAt, fields: { reason: 'Wet leaf' } };
};

test('a batch that was read ahead sees what the transaction before it did', async (t) => {
  const { server, grower, factory, dealer } = await start(t);
  const { id } = await dealer.create('/weighings', someLeaf(grower.user.growerId));
  const repeated = weighingsFor(grower, 'twice', 1);

  const { replies, transactions } = await sendWhileBusy(server, [
    [factory, [voidOf(id, 'void-0001'), ...repeated]],
    [dealer, [voidOf(id, 'void-0002')]],
    [factory, repeated],
  ]);
  assert.deepEqual([transactions, unsavedOf(replies)], [2, [[], ['0 already_voided'], []]]);
});

test('a batch that was read ahead sees a write that came before its turn', async (t) => {
  const { server, grower, factory, dealer } = await start(t);
  const { store } = server;
  const { growerId } = grower.user;
  const { write } = store;
  let turns = 0;
  store.write = async (work) => {
    turns += 1;
    // After the turn that is held and the first batch's, the second batch has been read.
    if (turns === 3) await write((tx) => tx.update('growers', growerId, { name: 'Renamed' }));
    return write(work);
  };

  const { replies } = await sendWhileBusy(server, [
    [factory, [voidOf('no-such-weighing', 'void-0001')]],
    [dealer, weighingsFor(grower, 'later', 1)],
  ]);
  assert.equal(unpackRows(replies[1].saved.weighings)[0].growerName, 'Renamed');
});
