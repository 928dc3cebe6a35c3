import assert from 'node:assert/strict';
import { loadActor } from '../../../../server/accounts/actor.js';
import { RECORDS } from '../../../src/sync/storage/layout.js';

const inOrder = (rows) => rows.sort((a, b) => (`${a.kind}/${a.id}` < `${b.kind}/${b.id}` ? -1 : 1));

const keyed = (kind, record) => ({ kind, id: record.id, record });

/** Every record on the server, read from its tables and not through the feed that phones follow. */
export const readTables = async (store) => {
  const reader = store.read();
  const tables = [];
  for (const resource of Object.values(store.resources)) {
    tables.push([resource, await reader.find(resource.name, {})]);
  }
  return { reader, tables };
};

/** Asserts that a phone holds exactly the records that its account may see, each once. */
export default async (store, { engine: { replica } }, known) => {
  const { reader, tables } = known ?? (await readTables(store));
  const actor = await loadActor(reader, replica.user.id);
  const expected = tables.flatMap(([{ name, isVisible, show }, records]) =>
    records.filter((one) => isVisible(one, actor)).map((one) => keyed(name, show(one, actor))),
  );
  const held = await replica.transact(async () => {
    const names = replica.disk.names(RECORDS);
    await replica.disk.load(names);
    return names.flatMap((name) =>
      [...replica.rowsOf(name).values()].map((record) => keyed(name.split('/')[1], record)),
    );
  });
  assert.deepEqual(
    inOrder(held),
    inOrder(expected),
    `${actor.name}'s phone differs from the server`,
  );
};
