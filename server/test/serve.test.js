import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { withDatabase } from '../db/backups.js';
import { DEMO_PASSWORD } from '../demo/accounts.js';
import version from '../version.js';
import client from './support/client.js';
import { runCommand, serveInProcess } from './support/command.js';
import { sampleInstallation, sessionAt, someLeaf } from './support/installation.js';
import { POSTGRES, scratchData } from './support/scratchData.js';

const assertExplained = ({ code, output }, pattern) => {
  assert.equal(code, 1);
  assert.match(output, pattern);
  assert.doesNotMatch(output, /\n\s+at /);
};

test('--help lists the commands, and --version gives the version', async () => {
  const { output } = await runCommand({}, '--help');
  for (const command of ['serve', 'backup', 'restore', 'move-to-postgres', 'suspend', 'audit']) {
    assert.match(output, new RegExp(`^  ${command} `, 'm'));
  }
  assert.equal((await runCommand({}, '--version')).output.trim(), version);
});

test('a busy port and each bad setting get a sentence, with no stack and no password', async (t) => {
  const data = await scratchData(t);
  const { url } = await serveInProcess(t, data);
  assertExplained(await runCommand(data, 'serve', '--port', new URL(url).port), /is in use/);
  assertExplained(await runCommand(data, 'serve', '--port', '80a'), /0 to 65535/);

  const notPostgres = `mysql://tea:hunter2@127.0.0.1/tea`;
  for (const env of [
    { DATABASE_URL: notPostgres },
    { WEATHER_URL: 'sunny' },
    { TRUSTED_PROXIES: 'all' },
  ]) {
    const result = await runCommand({ ...data, env }, 'serve');
    assertExplained(result, new RegExp(`${Object.keys(env)[0]} must be`));
    assert.doesNotMatch(result.output, /hunter2/);
  }

  const file = join(data.folder, 'a-file');
  await writeFile(file, '');
  assertExplained(await runCommand({ folder: file }, 'serve'), /a-file cannot be used/);
  if (POSTGRES)
    assertExplained(
      await runCommand({ ...data, url: `${data.url}_absent` }, 'serve'),
      /Check DATABASE_URL/,
    );
});

test('data from a newer version is left alone', async (t) => {
  const data = await sampleInstallation(t);
  const later = { name: '999-later', timestamp: new Date().toISOString() };
  await withDatabase(data.location, (db) =>
    db.insertInto('kysely_migration').values(later).execute(),
  );
  assertExplained(await runCommand(data, 'serve'), /newer Tea Grower/);
});

test('the demo and real data refuse each other’s folders', async (t) => {
  const real = await sampleInstallation(t, false);
  assertExplained(await runCommand(real, 'serve', '--demo'), /holds real data/);
  const demo = await scratchData(t, false);
  await (await serveInProcess(t, demo, '--demo')).stop('SIGTERM');
  assertExplained(await runCommand(demo, 'serve'), /holds the demo/);
});

test('SIGTERM stops it cleanly, and a failure is logged without secrets', async (t) => {
  const data = await sampleInstallation(t);
  const { url, stop } = await serveInProcess(t, data);
  const session = await sessionAt(url, 'collector');
  const collector = client(url, session);
  const [grower] = await collector.list('/growers');
  await withDatabase(data.location, (db) =>
    db.schema.alterTable('leafEntries').renameTo('broken').execute(),
  );
  assert.equal(await collector.refusal('POST', '/weighings', someLeaf(grower.id)), 'server_failed');

  const { code, output } = await stop('SIGTERM');
  assert.equal(code, 0);
  assert.match(output, /A request failed/);
  for (const secret of [DEMO_PASSWORD, session.accessToken, session.refreshToken, '$argon2']) {
    assert.ok(!output.includes(secret));
  }
});
