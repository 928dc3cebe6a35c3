import assert from 'node:assert/strict';
import avoidMidnight from '../../scripts/avoidMidnight.js';
import { launchChromium } from '../../scripts/chromium.js';
import startServer from '../../server/test/support/startServer.js';
import openPhone from './openPhone.js';

/**
 * The real server with the demo's sample, and a Chromium to open phones in, for one `test`.
 * They close when it ends, and it fails if any page logged an error.
 * `browserArgs` go to Chromium, and other options to startServer.
 */
export default async (test, { browserArgs, ...serverOptions } = {}) => {
  await avoidMidnight();
  const server = await startServer(serverOptions);
  const browser = await launchChromium(browserArgs);
  const phones = [];

  test.after(async () => {
    await browser.close();
    await server.close();
    assert.deepEqual(
      phones.flatMap((phone) => phone.errors),
      [],
      'a page logged an error',
    );
  });

  /** A phone of its own (see openPhone), signed in through the screens if `as` names an account. */
  const open = async ({ as, ...options } = {}) => {
    const phone = await openPhone(browser, server.url, options);
    phones.push(phone);
    if (as) await phone.signIn(as);
    return phone;
  };

  return { server, open };
};
