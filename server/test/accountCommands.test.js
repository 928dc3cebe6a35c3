import assert from 'node:assert/strict';
import { test } from 'node:test';
import { today } from '../../domain/calendar.js';
import client from './support/client.js';
import { runCommand, serveInProcess } from './support/command.js';
import { sampleInstallation, sessionAt } from './support/installation.js';
import { scratchData } from './support/scratchData.js';

const password = 'a long password';
const FACTORY = { factoryName: 'Hill Top', district: 'Kandy', name: 'Mala', password };

const tokenIn = (output) => /\/#setup=(\S+)/.exec(output)?.[1];

test('an empty server prints a link that makes one factory, and add-factory prints more', async (t) => {
  const data = await scratchData(t);
  const start = async () => tokenIn((await (await serveInProcess(t, data)).stop('SIGTERM')).output);
  const [token, spare] = [await start(), await start()];
  const anonymous = client((await serveInProcess(t, data)).url);
  const setUp = (phone, secret) =>
    anonymous.call('POST', '/auth/setup', { ...FACTORY, phone, token: secret });
  assert.equal((await setUp('0711000001', 'made-up')).body.code, 'setup_link_spent');
  assert.equal((await setUp('12', token)).body.code, 'phone_invalid');

  const answers = await Promise.all([setUp('0711000001', token), setUp('0711000002', token)]);

  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
  const { user } = answers.find(({ status }) => status === 200).body;
  assert.deepEqual(
    [user.role, user.status, user.isAdmin, user.canPay],
    ['factory', 'active', true, true],
  );
  assert.equal((await setUp('0711000003', spare)).body.code, 'setup_link_spent');
  assert.equal(await start(), undefined);

  const { output } = await runCommand(data, 'add-factory', '--url', 'https://leaf.example.org');
  assert.match(output, /^https:\/\/leaf\.example\.org\/#setup=/m);
  assert.equal((await setUp(user.phone, tokenIn(output))).body.code, 'phone_taken');
  assert.equal((await setUp('0711000003', tokenIn(output))).status, 200);
  assert.equal((await setUp('0711000004', tokenIn(output))).body.code, 'setup_link_spent');
  assert.equal((await anonymous.get('/auth/factories')).items.length, 2);
});

test('the operator approves, suspends, reinstates and resets while the server runs', async (t) => {
  const data = await scratchData(t);
  const { url } = await serveInProcess(t, data);
  const phone = '0711000005';
  const details = { name: 'Anura', phone, password, role: 'inspector', district: 'Kandy' };
  const inspector = client(url, await client(url).post('/auth/register', details));
  const refused = async (pattern, ...words) => {
    const { code, output } = await runCommand(data, ...words);
    assert.equal(code, 1);
    assert.match(output, pattern);
  };
  await refused(/No account has/, 'suspend', '0711000009');
  await refused(/not been approved/, 'reinstate', phone);
  await refused(/Choose from/, 'approve-inspector', phone, '--districts', 'Kandy,London');
  await refused(/Only an approved factory user/, 'make-admin', phone);

  await runCommand(data, 'approve-inspector', '+94711000005', '--districts', 'kandy, Nuwara Eliya');
  const { status, districts } = await inspector.get('/auth/me');
  assert.deepEqual([status, districts], ['active', ['Kandy', 'Nuwara Eliya']]);

  await runCommand(data, 'suspend', phone);
  assert.equal(await inspector.refusal('GET', '/users'), 'account_suspended');
  await runCommand(data, 'reinstate', phone);
  await inspector.get('/users');

  const [code] = /\d{4} \d{4}/.exec((await runCommand(data, 'reset-password', phone)).output);
  await client(url).post('/auth/reset', { phone, code, password: 'another password' });
  assert.equal(await inspector.refusal('GET', '/users'), 'signed_out');
});

test('a suspended provider’s services leave growers’ lists, and return with the provider', async (t) => {
  const data = await sampleInstallation(t);
  const { url } = await serveInProcess(t, data);
  const grower = client(url, await sessionAt(url, 'grower'));
  const { phone } = (await sessionAt(url, 'provider')).user;
  const listed = await grower.changes('/services');
  const ids = listed.items.map(({ id }) => id).sort();
  const request = { kind: 'service', payload: { serviceId: ids[0], date: today() } };

  await runCommand(data, 'suspend', phone);
  const withdrawn = await grower.changes('/services', listed.cursor);
  assert.deepEqual([withdrawn.items, withdrawn.deleted.sort()], [[], ids]);
  assert.equal(await grower.refusal('POST', '/requests', request), 'reference_unknown');

  await runCommand(data, 'reinstate', phone);
  const returned = await grower.changes('/services', withdrawn.cursor);
  assert.deepEqual(returned.items.map(({ id }) => id).sort(), ids);
  await grower.create('/requests', request);
});
