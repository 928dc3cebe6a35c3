import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { addMonths, thisMonth } from '../../domain/calendar.js';
import { withDatabase } from '../db/backups.js';
import client from './support/client.js';
import { runCommand, serveInProcess } from './support/command.js';
import { sampleInstallation, sessionAt, someLeaf } from './support/installation.js';
import { POSTGRES, scratchData } from './support/scratchData.js';

const succeeds = async (...command) => {
  const { code, output } = await runCommand(...command);
  assert.equal(code, 0, output);
  return output;
};

const contentsOf = (location) =>
  withDatabase(location, async (db) => {
    const contents = {};
    for (const { name } of await db.introspection.getTables()) {
      const rows = await db.selectFrom(name).selectAll().execute();
      contents[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return contents;
  });

test('a backup of a running server holds every row', async (t) => {
  const data = await sampleInstallation(t);
  await serveInProcess(t, data);
  const file = join(data.folder, 'nightly.sqlite');
  await succeeds(data, 'backup', file);
  assert.deepEqual(await contentsOf({ file }), await contentsOf(data.location));
  assert.match((await runCommand(data, 'backup', file)).output, /already exists/);
});

test('after a restore, phones are told, and a month paid since the backup is not paid again', async (t) => {
  const data = await sampleInstallation(t);
  const file = join(data.folder, 'nightly.sqlite');
  const month = addMonths(thisMonth(), -1);
  const first = await serveInProcess(t, data);
  const session = await sessionAt(first.url, 'factory');
  await succeeds(data, 'backup', file);

  const before = client(first.url, session);
  const lost = await before.create('/weighings', someLeaf((await before.list('/growers'))[0].id));
  await before.post('/payouts', { month });
  const { cursor } = await before.post('/sync', { clock: Date.now() });
  await first.stop('SIGTERM');
  await succeeds(data, 'restore', file);

  const after = client((await serveInProcess(t, data)).url, session);
  assert.equal(await after.refusal('GET', `/weighings/${lost.id}`), 'not_found');
  assert.equal(await after.refusal('POST', '/payouts', { month }), 'payouts_blocked');
  assert.equal((await after.post('/sync', { clock: Date.now(), cursor })).restored, true);

  const kept = (await readdir(data.folder)).find((name) => name.startsWith('before-restore'));
  assert.match(
    (await contentsOf({ file: join(data.folder, kept) })).weighings.join(),
    new RegExp(lost.id),
  );
  assert.match(await succeeds(data, 'audit'), /"action":"server.restore","by":"operator"/);
});

test('a cut-off backup is refused, and nothing changes', async (t) => {
  const data = await sampleInstallation(t);
  const file = join(data.folder, 'cut.sqlite');
  await succeeds(data, 'backup', file);
  const whole = await readFile(file);
  const contents = await contentsOf(data.location);
  for (const bytes of [
    whole.subarray(0, whole.length / 2),
    Buffer.alloc(0),
    Buffer.from('Name,Book No'),
  ]) {
    await writeFile(file, bytes);
    assert.match((await runCommand(data, 'restore', file)).output, /not a whole Tea Grower backup/);
  }
  assert.deepEqual(await contentsOf(data.location), contents);
});

// This takes both databases, so it belongs to the suite's run on PostgreSQL.
if (POSTGRES) {
  test('moving to PostgreSQL keeps every row, sign-in and cursor, and closes the old file', async (t) => {
    const old = await sampleInstallation(t, false);
    const moved = { ...(await scratchData(t)), folder: old.folder };
    const first = await serveInProcess(t, old);
    const session = await sessionAt(first.url, 'collector');
    const before = client(first.url, session);
    const leaf = someLeaf((await before.list('/growers'))[0].id);
    const { cursor } = await before.post('/sync', { clock: Date.now() });

    await succeeds(moved, 'move-to-postgres');
    assert.deepEqual(await contentsOf(moved.location), await contentsOf(old.location));
    assert.equal(await before.refusal('POST', '/weighings', leaf), 'server_failed');
    assert.match((await runCommand(old, 'serve')).output, /moved to PostgreSQL/);
    assert.match((await runCommand(moved, 'move-to-postgres')).output, /already holds accounts/);

    const after = client((await serveInProcess(t, moved)).url, session);
    const reply = await after.post('/sync', { clock: Date.now(), cursor });
    assert.deepEqual(
      [reply.restored, reply.records, reply.deleted],
      [undefined, undefined, undefined],
    );
    assert.equal((await after.create('/weighings', leaf)).netKg, 20);
  });
}
