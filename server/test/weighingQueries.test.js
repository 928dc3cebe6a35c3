import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import startServer from './support/startServer.js';

let server;
let grower;
let weighing;

before(async () => {
  server = await startServer();
  grower = await server.as('grower');
  [weighing] = await grower.list('/weighings');
});
after(() => server.close());

const ask = () => grower.create('/weighing-queries', { weighingId: weighing.id, question: 'Why?' });

test('a query is seen by its grower and the buyers who took the leaf, and nobody else', async () => {
  const { id } = await ask();
  const sees = async (account) =>
    (await (await server.as(account)).list('/weighing-queries')).some((query) => query.id === id);
  for (const account of ['grower', 'collector', 'dealer', 'factory'])
    assert.ok(await sees(account));
  for (const account of ['growerB', 'factoryB', 'inspector']) assert.ok(!(await sees(account)));
});

test('a grower cannot query another’s weighing, or answer their own query', async () => {
  const stranger = await server.as('growerB');
  const query = { id: randomUUID(), weighingId: weighing.id, question: 'Why?' };
  assert.equal(await stranger.refusal('POST', '/weighing-queries', query), 'reference_unknown');
  const path = `/weighing-queries/${(await ask()).id}/answer`;
  assert.equal(await grower.refusal('POST', path, { answer: 'Because.' }), 'forbidden');
});

test('the first answer stands, and sending it twice is harmless', async () => {
  const { id } = await ask();
  const path = `/weighing-queries/${id}/answer`;
  const [collector, dealer] = await Promise.all(['collector', 'dealer'].map(server.as));
  await collector.post(path, { answer: 'It was wet.' });
  await collector.post(path, { answer: 'It was wet.' });
  assert.equal(await dealer.refusal('POST', path, { answer: 'It was dry.' }), 'query_answered');
  assert.equal((await grower.get(`/weighing-queries/${id}`)).answer, 'It was wet.');
});
