import assert from 'node:assert/strict';
import { test } from 'node:test';
import { someLeaf } from './support/installation.js';
import serverFor from './support/serverFor.js';

const ANSWERERS = ['factory', 'factoryB', 'inspector', 'dealer', 'collector', 'provider', 'grower'];

test('each applicant is seen and approved by their approvers, and by nobody else', async (t) => {
  const server = await serverFor(t);
  const people = Object.fromEntries(
    await Promise.all(ANSWERERS.map(async (name) => [name, await server.as(name)])),
  );
  const [a, b] = [people.factory.user.factoryId, people.factoryB.user.factoryId];
  const cases = [
    [{ role: 'collector', factoryId: a }, ['factory', 'inspector']],
    [{ role: 'factory', factoryId: a, district: 'Galle' }, ['factory', 'inspector']],
    [{ role: 'dealer', factoryId: b }, ['factoryB']],
    [{ role: 'collector' }, ['factory', 'inspector']],
    [{ role: 'provider' }, ['factory', 'inspector']],
    [{ role: 'provider', district: 'Galle' }, ['factoryB']],
    [{ role: 'inspector' }, ['inspector']],
    [{ role: 'inspector', district: 'Galle' }, []],
  ];
  for (const [application, approvers] of cases) {
    let applicant = await server.register(application);
    for (const [name, person] of Object.entries(people)) {
      const path = `/users/${applicant.user.id}`;
      const may = approvers.includes(name);
      const label = `${name} and ${JSON.stringify(application)}`;
      assert.equal((await person.call('GET', path)).status === 200, may, label);
      const body = name === 'inspector' ? { factoryId: a } : {};
      assert.equal((await person.call('POST', `${path}/approve`, body)).status === 200, may, label);
      assert.equal((await applicant.get('/auth/me')).status, may ? 'active' : 'pending', label);
      if (may) applicant = await server.register(application);
    }
  }
});

test('approval gives no centre and no rights, and a newcomer cannot ask for them', async (t) => {
  const server = await serverFor(t);
  const admin = await server.as('factory');
  const { factoryId } = admin.user;
  const clerk = await server.register({
    role: 'factory',
    factoryId,
    isAdmin: true,
    status: 'active',
  });
  const other = await server.register({ role: 'collector', factoryId });
  assert.equal(await clerk.refusal('GET', '/growers'), 'account_pending');

  await admin.post(`/users/${clerk.user.id}/approve`);

  const { isAdmin, canPay, centerIds } = await clerk.get('/auth/me');
  assert.deepEqual(
    { isAdmin, canPay, centerIds },
    { isAdmin: false, canPay: false, centerIds: [] },
  );
  assert.equal(await clerk.refusal('POST', `/users/${other.user.id}/approve`), 'not_found');
  for (const action of ['grant', 'suspend', 'reset-code']) {
    assert.equal(await clerk.refusal('POST', `/users/${admin.user.id}/${action}`), 'forbidden');
  }
  assert.equal(await admin.refusal('POST', `/users/${clerk.user.id}/approve`), 'not_waiting');
});

test('a buyer who named no factory joins the admin’s, or one of the inspector’s district', async (t) => {
  const server = await serverFor(t);
  const [admin, adminB, inspector] = await Promise.all(
    ['factory', 'factoryB', 'inspector'].map(server.as),
  );
  const { items } = await server.anonymous.get('/auth/factories');
  assert.deepEqual(items[1], {
    id: admin.user.factoryId,
    name: 'Kalu Ganga Tea Factory',
    district: 'Ratnapura',
  });
  const approval = async () =>
    `/users/${(await server.register({ role: 'dealer' })).user.id}/approve`;

  assert.equal((await admin.post(await approval())).factoryId, admin.user.factoryId);

  const path = await approval();
  assert.equal(await inspector.refusal('POST', path), 'required');
  assert.equal(
    await inspector.refusal('POST', path, { factoryId: adminB.user.factoryId }),
    'reference_unknown',
  );
  assert.equal((await inspector.post(path, { factoryId: items[1].id })).factoryId, items[1].id);
});

test('a declined applicant leaves the list, and may apply again in any role', async (t) => {
  const server = await serverFor(t);
  const admin = await server.as('factory');
  const applicant = await server.register({ role: 'collector', factoryId: admin.user.factoryId });
  const path = `/users/${applicant.user.id}`;
  const asGrower = { role: 'grower', district: 'Galle' };
  assert.equal(await applicant.refusal('POST', '/auth/apply', asGrower), 'forbidden');
  const { cursor } = await admin.changes('/users');

  await admin.post(`${path}/decline`);

  assert.deepEqual((await admin.changes('/users', cursor)).deleted, [applicant.user.id]);
  assert.equal(await admin.refusal('POST', `${path}/approve`), 'not_found');
  assert.equal(await applicant.refusal('GET', '/growers'), 'account_pending');
  const { status, factoryId, growerId } = await applicant.post('/auth/apply', asGrower);
  assert.deepEqual([status, factoryId], ['active', null]);
  assert.deepEqual(
    (await applicant.list('/growers')).map(({ id }) => id),
    [growerId],
  );
});

test('rights go only to factory users, and a factory always keeps an admin', async (t) => {
  const server = await serverFor(t);
  const [admin, collector] = await Promise.all(['factory', 'collector'].map(server.as));
  const clerk = await server.register({ role: 'factory', factoryId: admin.user.factoryId });
  const grant = ({ user }) => `/users/${user.id}/grant`;
  assert.equal(await admin.refusal('POST', grant(clerk), { isAdmin: true }), 'rights_need_office');
  assert.equal(
    await admin.refusal('POST', grant(collector), { canPay: true }),
    'rights_need_office',
  );
  assert.equal(await admin.refusal('POST', grant(admin), { isAdmin: false }), 'last_admin');

  await admin.post(`/users/${clerk.user.id}/approve`);
  await admin.post(grant(clerk), { canPay: true });
  assert.equal((await admin.post(grant(clerk), { isAdmin: true })).canPay, true);

  const answers = await Promise.all(
    [admin, clerk].map((one) => one.call('POST', grant(one), { isAdmin: false })),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a suspension holds at once, is audited, and ends with reinstating', async (t) => {
  const server = await serverFor(t);
  const [admin, adminB, collector, grower] = await Promise.all(
    ['factory', 'factoryB', 'collector', 'grower'].map(server.as),
  );
  const path = `/users/${collector.user.id}`;
  const contacts = async () =>
    (await grower.get(`/centers/${collector.user.centerIds[0]}`)).contacts.map(({ role }) => role);
  assert.equal(await adminB.refusal('POST', `${path}/suspend`), 'not_found');
  assert.equal(await admin.refusal('POST', `/users/${admin.user.id}/suspend`), 'not_oneself');

  await admin.post(`${path}/suspend`);
  assert.equal(
    await collector.refusal('POST', '/weighings', someLeaf(grower.user.growerId)),
    'account_suspended',
  );
  assert.deepEqual(await contacts(), ['dealer']);

  await admin.post(`${path}/reinstate`);
  await collector.create('/weighings', someLeaf(grower.user.growerId));
  assert.deepEqual(await contacts(), ['dealer', 'collector']);
  assert.deepEqual(await server.auditOf(collector.user.id), ['users.reinstate', 'users.suspend']);
});

test('a changed name reaches the centre’s contacts and the grower’s own record', async (t) => {
  const server = await serverFor(t);
  const [collector, grower] = await Promise.all(['collector', 'grower'].map(server.as));

  await collector.put(`/users/${collector.user.id}`, { name: 'නිමල් බණ්ඩාර' });
  await grower.put(`/users/${grower.user.id}`, { name: 'சுனில்', language: 'ta' });

  const { contacts } = await grower.get(`/centers/${collector.user.centerIds[0]}`);
  assert.equal(contacts.at(-1).name, 'නිමල් බණ්ඩාර');
  const { name, language } = await collector.get(`/growers/${grower.user.growerId}`);
  assert.deepEqual([name, language], ['சுனில்', 'ta']);
});
