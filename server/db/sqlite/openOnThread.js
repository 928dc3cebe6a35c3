import { Worker } from 'node:worker_threads';

// The thread keeps nothing between calls, so V8's usual room for new objects would be wasted.
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6 };

// Between threads, a Buffer arrives as a plain array of bytes.
const restoreBuffers = (cells) =>
  cells.forEach((cell, index, row) => {
    if (cell instanceof Uint8Array) row.splice(index, 1, Buffer.from(cell));
  });

/**
 * As openFile.js, on a thread of its own, so that this one works on while SQLite writes and waits
 * for the disk. If that thread dies the process ends too, with nothing wrongly acknowledged.
 */
export default (file, options) => {
  const thread = new Worker(new URL('./thread.js', import.meta.url), {
    workerData: { file, options },
    resourceLimits: RESOURCE_LIMITS,
    execArgv: [],
  });
  const waiting = [];
  thread.on('message', ({ result, failure }) => {
    const { resolve, reject } = waiting.shift();
    if (waiting.length === 0) thread.unref();
    if (failure) reject(Object.assign(new Error(failure.message), { code: failure.code }));
    else resolve(result);
  });
  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      thread.postMessage({ method, args });
      thread.ref();
      waiting.push({ resolve, reject });
    });

  return {
    query: async (text, values) => {
      const result = await call('query', text, values);
      result.rows.forEach(restoreBuffers);
      return result;
    },
    runEach: (writes) => call('runEach', writes),
    begin: () => call('begin'),
    commit: () => call('commit'),
    rollback: () => call('rollback'),
    close: () => call('close').finally(() => thread.terminate()),
  };
};
