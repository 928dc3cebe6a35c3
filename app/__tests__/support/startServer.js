import { fork } from 'node:child_process';
import { once } from 'node:events';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../../../server/demo/accounts';
import client from '../../../server/test/support/client';

const running = [];

afterAll(() => running.forEach((child) => child.disconnect()));

/** The real server with the demo's sample. It stops when the test file ends. */
export default async (options = {}) => {
  const child = fork(require.resolve('./serverProcess'), [JSON.stringify(options)]);
  running.push(child);
  const [url] = await once(child, 'message');

  return {
    url,
    /** An API client signed in as one of DEMO_ACCOUNTS, to prepare or check what the server holds. */
    async as(account) {
      const login = { phone: DEMO_ACCOUNTS[account].phone, password: DEMO_PASSWORD };
      return client(url, await client(url).post('/auth/login', login));
    },
    /** Sets `delayMs`, `failWith` or `loseReplies`. Give null to clear one. */
    async setFaults(faults) {
      child.send(faults);
      await once(child, 'message');
    },
  };
};
