/* The thread that openOnThread.js starts. It answers each call, in order. */
import { parentPort, workerData } from 'node:worker_threads';
import openFile from './openFile.js';

let connection;

parentPort.on('message', ({ method, args }) => {
  try {
    connection ??= openFile(workerData.file, workerData.options);
    parentPort.postMessage({ result: connection[method](...args) });
  } catch (error) {
    parentPort.postMessage({ failure: { message: error.message, code: error.code } });
  }
});
