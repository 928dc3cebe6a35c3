/* `npm run simulate -- [--schedules N] [--seed N] [--jobs N]`. docs/sync.md says what it checks. */
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { Command, InvalidArgumentError } from 'commander';
import fc from 'fast-check';
import simulate from './simulate.js';

// Each seed gives this many schedules, so that a failure is quick to play again.
const PER_SEED = 250;

const say = (line) => process.stdout.write(`${line}\n`);

const wholeNumber = (text) => {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number above zero.');
  return Number(text);
};

const runAll = async ({ schedules, seed: firstSeed, jobs }) => {
  const start = Date.now();
  const shares = Array.from({ length: Math.ceil(schedules / PER_SEED) }, (_, index) => ({
    seed: firstSeed + index,
    count: Math.min(PER_SEED, schedules - index * PER_SEED),
  }));
  let passed = 0;
  const work = async () => {
    while (shares.length > 0 && !process.exitCode) {
      const share = shares.shift();
      const worker = new Worker(new URL(import.meta.url), { workerData: share });
      const [failure] = await once(worker, 'message');
      if (failure) process.exitCode = 1;
      else passed += share.count;
      say(failure ? `Seed ${share.seed} failed.\n${failure}` : `${passed} of ${schedules} passed`);
    }
  };
  await Promise.all(Array.from({ length: jobs }, work));
  say(`${process.exitCode ? 'Failed' : 'Passed'} in ${Math.round((Date.now() - start) / 1000)} s.`);
};

if (isMainThread) {
  await new Command('simulate')
    .option('--schedules <n>', 'how many schedules to play', wholeNumber, 10_000)
    .option('--seed <n>', 'the first seed', wholeNumber, 1)
    .option('--jobs <n>', 'how many to play at once', wholeNumber, availableParallelism())
    .action(runAll)
    .parseAsync();
} else {
  const report = await simulate(workerData);
  parentPort.postMessage(
    report.failed && `${fc.defaultReportMessage(report)}\n${report.errorInstance.stack}`,
  );
}
