import { readdirSync } from 'node:fs';
import { findChromium } from './chromium.js';
import { fromRoot } from './root.js';
import { runNode, runNpm } from './run.js';
import { buildIfStale } from './setUp.js';

const AT_ONCE = 2;

/** Node 20 takes no patterns, and given a folder named `test` would run its helpers too. */
const testFilesIn = (folder) =>
  readdirSync(fromRoot(folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`)
    .sort();

const matching = (files, words) =>
  files.filter((file) => words.length === 0 || words.some((word) => file.includes(word)));

const nodeTests =
  (folder, env = { TEST_DATABASE_URL: '' }) =>
  async (words) => {
    const files = matching(testFilesIn(folder), words);
    if (files.length === 0) throw new Error(`No test file in ${folder} matches.`);
    const options = ['--test', `--test-concurrency=${AT_ONCE}`, '--test-reporter=spec'];
    return runNode(['--import=./scripts/beforeTestFile.js', ...options, ...files], env);
  };

const withWebApp = (run) => async (words) => {
  await buildIfStale();
  return run(words);
};

/**
 * Every suite, quickest first. `run` takes words that choose among its files, and resolves with an
 * exit code. `lacks` says why it cannot run on this computer, if so.
 */
export default {
  lint: { run: () => runNpm(['run', '--silent', 'lint']) },
  domain: { run: nodeTests('domain/test') },
  tools: { run: nodeTests('scripts/test') },
  wording: { run: nodeTests('app/test/wording') },
  server: { run: withWebApp(nodeTests('server/test')) },
  postgres: {
    run: withWebApp(nodeTests('server/test', {})),
    lacks: () => !process.env.TEST_DATABASE_URL && 'TEST_DATABASE_URL names no PostgreSQL server',
  },
  sync: { run: nodeTests('app/test/sync') },
  native: {
    run: (words) =>
      runNode(
        ['node_modules/jest/bin/jest.js', '-c', 'app/jest.config.js', `-w=${AT_ONCE}`, ...words],
        { TEST_DATABASE_URL: '' },
      ),
  },
  browser: {
    run: withWebApp(nodeTests('e2e')),
    lacks: () => !findChromium() && 'there is no Chromium on PATH or in CHROMIUM_PATH',
  },
  phone: { run: nodeTests('app/test/phone') },
  install: { run: withWebApp(nodeTests('scripts/install-test')), onlyInCi: true },
};
