import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fromRoot } from './root.js';

/** Runs Node in the repository's root, showing its output, and resolves with its exit code. */
export const runNode = async (args, env = {}) => {
  const child = spawn(process.execPath, args, {
    cwd: fromRoot(),
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  return code ?? 1;
};

/** Runs the npm that started this script. */
export const runNpm = (args, env) => runNode([process.env.npm_execpath, ...args], env);

/** Ends this process if a step that it depends on has failed. */
export const orExit = async (step, advice) => {
  const code = await step;
  if (code === 0) return;
  console.error(advice);
  process.exit(code);
};
