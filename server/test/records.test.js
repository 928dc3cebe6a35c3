import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { today } from '../../domain/calendar.js';
import kinds from '../../domain/records/index.js';
import { packChanges, unpackRows } from '../../domain/wire.js';
import startServer from './support/startServer.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

const entry = (fields) => ({ date: today(), kg: 12.5, grade: 'A', ...fields });

test('every declared kind has a resource, and a table with exactly its columns', async () => {
  assert.deepEqual(Object.keys(server.store.resources).sort(), Object.keys(kinds).sort());
  const tables = await server.store.db.introspection.getTables();
  for (const { name, columns } of Object.values(server.store.resources)) {
    const stored = tables.find((table) => table.name === name).columns.map((column) => column.name);
    assert.deepEqual(stored.sort(), ['id', ...Object.keys(columns)].sort(), name);
  }
});

test('OpenAPI describes each kind from its declaration', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const { schema } = paths['/leaf-entries'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['date', 'kg', 'grade']);
  assert.equal(paths['/weighings/{id}'].put, undefined);
});

test('a list carries creates, edits and deletions, and a repeated create changes nothing', async () => {
  const grower = await server.register();
  const sent = entry({ id: randomUUID() });
  const path = `/leaf-entries/${sent.id}`;
  await grower.post('/leaf-entries', sent);
  const first = await grower.changes('/leaf-entries');

  await grower.put(path, { kg: 13 });
  await grower.put(path, { note: 'Rain' });
  await grower.post('/leaf-entries', sent);
  const second = await grower.changes('/leaf-entries', first.cursor);
  assert.deepEqual(
    second.items.map(({ kg, note }) => [kg, note]),
    [[13, 'Rain']],
  );

  await grower.delete(path);
  await grower.delete(path);
  await grower.post('/leaf-entries', sent);
  const third = await grower.changes('/leaf-entries', second.cursor);
  assert.deepEqual([third.items, third.deleted], [[], [sent.id]]);
  assert.equal(await grower.refusal('PUT', path, { kg: 1 }), 'not_found');
});

test('a cursor works only for the account and list that it was made for', async () => {
  const [grower, other] = [await server.register(), await server.register()];
  const { cursor } = await grower.get('/leaf-entries');
  assert.equal(await other.refusal('GET', `/leaf-entries?since=${cursor}`), 'cursor_invalid');
  assert.equal(await grower.refusal('GET', `/weighings?since=${cursor}`), 'cursor_invalid');
});

test('a collector’s view follows their assignment, both ways', async () => {
  const [factory, collector] = await Promise.all(['factory', 'collector'].map(server.as));
  const path = `/centers/${collector.user.centerIds[0]}`;
  const held = await collector.changes('/growers');
  const ids = held.items.map(({ id }) => id).sort();

  await factory.put(path, { collectorIds: [] });
  const newcomer = await factory.create('/growers', {
    name: 'Later',
    centerId: collector.user.centerIds[0],
  });
  const away = await collector.changes('/growers', held.cursor);
  assert.deepEqual([away.items, away.deleted.sort()], [[], ids]);

  await factory.put(path, { collectorIds: [collector.user.id] });
  const back = await collector.changes('/growers', away.cursor);
  assert.deepEqual(back.items.map(({ id }) => id).sort(), [...ids, newcomer.id].sort());
});

test('a batch goes on past a refused change and a failing one, and holds what depends on them', async (t) => {
  const grower = await server.register();
  const create = (id, fields) => ({ kind: 'leafEntries', op: 'create', id, fields: entry(fields) });
  const edit = {
    kind: 'leafEntries',
    op: 'update',
    id: 'refused-1',
    key: 'edit-0001',
    madeAt: new Date().toISOString(),
    fields: { kg: 2 },
  };
  server.faults.beforeCreate = (kind, { id }) => assert.notEqual(id, 'failing-1');
  server.app.log.level = 'silent';
  t.after(() => delete server.faults.beforeCreate);

  const changes = [
    create('saved-001'),
    create('refused-1', { kg: 0 }),
    edit,
    create('failing-1'),
    create('saved-002'),
  ];
  const reply = await grower.post('/sync', { clock: Date.now(), changes: packChanges(changes) });
  assert.deepEqual(
    reply.unsaved.map(({ index, state }) => [index, state]),
    [
      [1, 'refused'],
      [2, 'held'],
      [3, 'failed'],
    ],
  );
  assert.deepEqual(
    unpackRows(reply.saved.leafEntries).map(({ id, kg }) => [id, kg]),
    [
      ['saved-001', undefined],
      ['saved-002', undefined],
    ],
  );
  assert.equal(reply.records.leafEntries, undefined);

  const idle = await grower.post('/sync', { clock: Date.now(), cursor: reply.cursor });
  assert.deepEqual(Object.keys(idle), ['app', 'now']);
});
