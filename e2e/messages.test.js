import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PASSWORD } from '../server/demo/accounts.js';
import startWorld from './support/startWorld.js';

const send = async (phone, text) => {
  await phone.field('messages.text').fill(text);
  await phone.button('messages.send').click();
  await phone.showing(text).waitFor();
};

const whenSent = (phone) => phone.text('shared.sync.waiting').waitFor({ state: 'detached' });

test('a grower writes to the inspector offline, who reads it and answers', async (t) => {
  const { server, open } = await startWorld(t);
  const { user } = await server.register({ name: 'Leela Fernando' });
  const grower = await open({ as: { phone: user.phone, password: DEMO_PASSWORD } });
  await grower.button('messages.title').click();
  await grower.text('messages.none').waitFor();
  await grower.goOffline();
  await grower.button('messages.write').click();
  await grower.showing('Anura Jayasinghe').click();
  for (let count = 1; count <= 8; count += 1) await send(grower, `<b>Question ${count}</b>`);
  assert.equal(await grower.field('messages.text').inputValue(), '');
  await grower.goOnline();
  await whenSent(grower);

  const inspector = await open({ as: 'inspector' });
  await inspector.tab('Messages').click();
  const unread = inspector.text('messages.unread', { number: 8 });
  await unread.click();
  await inspector.page.getByRole('heading', { name: 'Leela Fernando' }).waitFor();
  await send(inspector, 'வெள்ளி வருகிறேன்');
  await whenSent(inspector);
  await inspector.page.waitForFunction(() => {
    const last = [...document.querySelectorAll('[data-testid=message]')].at(-1);
    const { right, bottom } = last.getBoundingClientRect();
    return last.contains(document.elementFromPoint(right - 10, bottom - 2));
  });
  await inspector.screenshot('thread');
  await inspector.button('common.back').click();
  await inspector.button('messages.write').waitFor();
  assert.equal(await unread.count(), 0);

  await grower.page.reload();
  await grower.showing('வெள்ளி வருகிறேன்').waitFor();
});
