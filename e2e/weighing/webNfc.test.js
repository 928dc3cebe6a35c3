import { test } from 'node:test';
import { growerTagCode } from '../../domain/codes.js';
import atScale from '../support/atScale.js';
import gateWorld from './gateWorld.js';

/** Chrome for Android's NDEFReader, which desktop Chromium lacks. It scans only once allowed. */
const installWebNfc = () => {
  const readers = new Set();
  const query = navigator.permissions.query.bind(navigator.permissions);
  let state = 'prompt';
  navigator.permissions.query = async (asked) => (asked.name === 'nfc' ? { state } : query(asked));
  window.NDEFReader = class {
    async scan({ signal }) {
      state = 'granted';
      readers.add(this);
      signal.addEventListener('abort', () => readers.delete(this));
    }
  };
  window.nfc = {
    readers,
    fail: () => readers.forEach((reader) => reader.onreadingerror()),
    touch: (serialNumber, text) => {
      const data = new DataView(new TextEncoder().encode(text).buffer);
      const records = [{ recordType: 'text', encoding: 'utf-8', data }];
      readers.forEach((reader) => reader.onreading({ serialNumber, message: { records } }));
    },
  };
};

test('a browser with Web NFC asks once, reads tags, and stops when the screen is left', async (t) => {
  const { server, anoma, open } = await gateWorld(t);
  await (await server.as('dealer')).put(`/growers/${anoma.id}`, { nfcTagUid: '04A23B1C5D8000' });
  const phone = await open({ as: 'collector' });
  const { page } = phone;
  const scale = atScale(phone);
  await page.evaluate(installWebNfc);
  await scale.open();
  await phone.button('scanning.readTag').click();
  await phone.button('scanning.readTag').waitFor({ state: 'detached' });

  await page.evaluate(() => window.nfc.fail());
  await phone.showing(phone.t.problem({ code: 'tag_not_read' })).waitFor();
  await page.evaluate(
    (text) => window.nfc.touch('04:a2:3b:1c:5d:80:00', text),
    growerTagCode(anoma.id),
  );
  await scale.named(anoma.name);
  await phone.button('common.back').click();
  await page.waitForFunction(() => window.nfc.readers.size === 0);
});
