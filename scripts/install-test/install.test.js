import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../server/demo/accounts.js';
import client from '../../server/test/support/client.js';
import { fromRoot } from '../root.js';

const scratch = mkdtempSync(`${tmpdir()}/tea-grower-`);
const { version, dependencies } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));

const env = { ...process.env, HUSKY: '0', npm_config_better_sqlite3_local_prebuilds: scratch };
delete env.DATABASE_URL;

const run = (cwd, program, ...args) =>
  promisify(execFile)(program, args, { cwd, env, maxBuffer: 100_000_000 });

// Each install is offered this clone's SQLite binary, which would take minutes to compile again.
before(() => {
  const target = `node-v${process.versions.modules}-${process.platform}-${process.arch}`;
  const archive = `${scratch}/better-sqlite3-v${dependencies['better-sqlite3']}-${target}.tar.gz`;
  const built = fromRoot('node_modules/better-sqlite3');
  return run(built, 'tar', '-czf', archive, 'build/Release/better_sqlite3.node');
});
after(() => rmSync(scratch, { recursive: true }));

const installInto = async (name, source) => {
  const folder = `${scratch}/${name}`;
  mkdirSync(folder);
  // Without it, npm would install into any project that it finds above the folder.
  writeFileSync(`${folder}/package.json`, '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  return folder;
};

const serveDemo = async (t, cwd) => {
  const args = ['--no', '--', 'tea-grower', 'serve', '--demo', '--port', '0'];
  const npx = spawn('npx', args, {
    cwd,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(async () => {
    if (npx.exitCode !== null) return;
    process.kill(-npx.pid);
    await once(npx, 'close');
  });
  for await (const line of createInterface(npx.stdout)) {
    const url = line.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    if (url) return url;
  }
  throw new Error('The server stopped without saying where to go.');
};

const assertWorks = async (t, folder) => {
  assert.ok(!existsSync(`${folder}/node_modules/react-native`));
  const { stdout } = await run(folder, 'npx', '--no', '--', 'tea-grower', '--version');
  assert.equal(stdout.trim(), version);

  const url = await serveDemo(t, folder);
  const page = await (await fetch(url)).text();
  const script = await fetch(url + page.match(/src="(\/assets\/[^"]+\.js)"/)[1]);
  assert.match(await script.text(), /Tea Grower/);

  const signIn = async ({ phone }) =>
    client(url, await client(url).post('/auth/login', { phone, password: DEMO_PASSWORD }));
  const collector = await signIn(DEMO_ACCOUNTS.collector);
  const grower = await signIn(DEMO_ACCOUNTS.grower);
  const { id } = await collector.create('/weighings', {
    growerId: grower.user.growerId,
    grossKg: 52,
    bagCount: 2,
    tarePerBagKg: 1,
    deductionPct: 5,
  });
  const entries = await grower.list('/leaf-entries');
  assert.equal(entries.find(({ weighingId }) => weighingId === id)?.kg, 47.5);
};

test('the tarball installs, serves the web app and takes a weighing', async (t) => {
  await run(fromRoot(), 'npm', 'pack', '--pack-destination', scratch);
  await assertWorks(t, await installInto('from-tarball', `${scratch}/tea-grower-${version}.tgz`));
});

test('the last commit installs by git URL, serves the web app and takes a weighing', async (t) => {
  const { stdout: commit } = await run(fromRoot(), 'git', 'rev-parse', 'HEAD');
  const source = `git+${pathToFileURL(fromRoot('.git'))}#${commit.trim()}`;
  await assertWorks(t, await installInto('from-git', source));
});
