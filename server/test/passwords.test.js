import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts.js';
import client from './support/client.js';
import { serveInProcess } from './support/command.js';
import { sampleInstallation } from './support/installation.js';
import serverFor from './support/serverFor.js';

const { phone } = DEMO_ACCOUNTS.collector;
const RIGHT = { phone, password: DEMO_PASSWORD };
const WRONG = { phone, password: 'not-the-password' };
const password = 'a new long password';

const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

const tally = (codes) =>
  codes.reduce((counts, code) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});

test('guesses sent at once to two server processes get eight answers in all', async (t) => {
  const data = await sampleInstallation(t);
  const servers = [await serveInProcess(t, data), await serveInProcess(t, data)];
  const guess = (index) => client(servers[index % 2].url).refusal('POST', '/auth/login', WRONG);
  assert.deepEqual(tally(await times(30, guess)), { wrong_password: 8, too_many_guesses: 22 });
});

test('a guesser locks out neither the village, nor the owner’s phone, nor anyone for long', async (t) => {
  const server = await serverFor(t);
  const { anonymous } = server;
  const [{ deviceKey }] = await times(12, () => anonymous.post('/auth/login', RIGHT));
  const neighbour = await server.as('grower');

  await times(8, () =>
    anonymous.refusal('POST', '/auth/login', { ...WRONG, phone: '+94 77 100 0002' }),
  );

  const { status, body } = await anonymous.call('POST', '/auth/login', RIGHT);
  assert.deepEqual([status, body.code], [429, 'too_many_guesses']);
  assert.ok(body.params.minutes <= 15);
  const borrowed = { ...RIGHT, deviceKey: neighbour.deviceKey };
  assert.equal(await anonymous.refusal('POST', '/auth/login', borrowed), 'too_many_guesses');
  await server.as('dealer');
  await anonymous.post('/auth/login', { ...RIGHT, deviceKey });
  await server.expire('wrongGuesses');
  await anonymous.post('/auth/login', RIGHT);
});

test('one address cannot lock out another, and many together are still limited', async (t) => {
  const { app } = await serverFor(t);
  const from = async (host, body) =>
    (
      await app.inject({
        method: 'POST',
        url: '/auth/login',
        body,
        remoteAddress: `192.0.2.${host}`,
      })
    ).statusCode;

  await times(30, () => from(1, WRONG));
  assert.equal(await from(2, RIGHT), 200);
  assert.deepEqual(tally(await times(30, (index) => from(10 + index, WRONG))), {
    401: 16,
    429: 14,
  });
});

test('changing a password needs the present one, and ends the other sign-ins', async (t) => {
  const server = await serverFor(t);
  const [here, elsewhere] = await times(2, () => server.as('collector'));
  const change = { currentPassword: DEMO_PASSWORD, password };
  assert.equal(
    await here.refusal('POST', '/auth/password', { ...change, currentPassword: 'x' }),
    'current_password_wrong',
  );
  assert.equal(
    await here.refusal('POST', '/auth/password', { ...change, password: 'short' }),
    'password_length',
  );

  await here.post('/auth/password', change);

  await here.get('/auth/me');
  assert.equal(await elsewhere.refusal('GET', '/auth/me'), 'signed_out');
  assert.equal(await server.anonymous.refusal('POST', '/auth/login', RIGHT), 'wrong_password');
  await server.signIn(phone, password);
});

test('a reset code works once, for its owner, who is signed out elsewhere and told', async (t) => {
  const server = await serverFor(t);
  const { anonymous } = server;
  const [admin, collector] = await Promise.all(['factory', 'collector'].map(server.as));
  const { code } = await admin.post(`/users/${collector.user.id}/reset-code`);
  const stored = await server.store.db.selectFrom('codes').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(code));
  assert.equal(
    await anonymous.refusal('POST', '/auth/reset', { phone: admin.user.phone, code, password }),
    'code_wrong',
  );

  const typed = { phone, code: `${code.slice(0, 4)} ${code.slice(4)}`, password };
  const answers = await times(3, () => anonymous.call('POST', '/auth/reset', typed));

  assert.deepEqual(tally(answers.map(({ status }) => status)), { 200: 1, 400: 2 });
  const { refreshToken } = collector;
  assert.equal(await anonymous.refusal('POST', '/auth/refresh', { refreshToken }), 'signed_out');
  assert.ok((await server.signIn(phone, password)).user.passwordResetAt);
  assert.deepEqual(await server.auditOf(collector.user.id), ['users.reset', 'users.reset-code']);
});

test('a reset code dies when it is replaced or old, and cannot be guessed at', async (t) => {
  const server = await serverFor(t);
  const [admin, collector] = await Promise.all(['factory', 'collector'].map(server.as));
  const issue = () => admin.post(`/users/${collector.user.id}/reset-code`);
  const use = ({ code }) =>
    server.anonymous.refusal('POST', '/auth/reset', { phone, code, password });

  const [replaced, old] = [await issue(), await issue()];
  assert.equal(await use(replaced), 'code_wrong');
  await server.expire('codes');
  assert.equal(await use(old), 'code_wrong');

  const good = await issue();
  assert.deepEqual(tally(await times(10, () => use(old))), { code_wrong: 6, too_many_guesses: 4 });
  assert.equal(await use(good), 'too_many_guesses');
});

test('an admin resets only the factory’s staff and the growers who chose to join it', async (t) => {
  const server = await serverFor(t);
  const admin = await server.as('factory');
  const pathOf = ({ user }) => `/users/${user.id}/reset-code`;
  for (const own of ['grower', 'dealer']) await admin.post(pathOf(await server.as(own)));

  const unjoined = await server.register();
  const [center] = await admin.list('/centers');
  await admin.create('/growers', {
    name: 'New Person',
    phone: unjoined.user.phone,
    centerId: center.id,
  });
  const applicant = await server.register({ role: 'collector', factoryId: admin.user.factoryId });
  const others = await Promise.all(
    ['growerB', 'collectorB', 'inspector', 'provider'].map(server.as),
  );
  for (const other of [unjoined, applicant, ...others]) {
    assert.equal(await admin.refusal('POST', pathOf(other)), 'not_found');
  }
  assert.equal(await admin.refusal('POST', pathOf(admin)), 'not_oneself');
});
