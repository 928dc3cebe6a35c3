import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

const launch = ({ folder, url = '', env }, words) => {
  const child = spawn(process.execPath, [CLI, ...words, ...(folder ? ['--data', folder] : [])], {
    env: { ...process.env, DATABASE_URL: url, ...env },
  });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      run.output += text;
    });
  }
  run.ended = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  return run;
};

/** Runs `tea-grower ...words` on some scratch data, and resolves with { code, output }. */
export const runCommand = (data, ...words) => launch(data, words).ended;

/** Runs `tea-grower serve` in a process of its own, until `stop(signal)` or the end of the test. */
export const serveInProcess = async (t, data, ...words) => {
  const run = launch(data, ['serve', '--port', '0', ...words]);
  const stop = (signal = 'SIGKILL') => {
    run.child.kill(signal);
    return run.ended;
  };
  t.after(() => stop());
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const address = /Open (http\S+)\n/.exec(run.output)?.[1];
      if (address) resolve(address);
    });
    run.ended.then(({ output }) => reject(new Error(output)));
  });
  return { url, stop, pid: run.child.pid };
};
