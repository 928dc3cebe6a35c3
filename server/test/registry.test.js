import assert from 'node:assert/strict';
import { test } from 'node:test';
import serverFor from './support/serverFor.js';

const registryFor = async (t) => {
  const server = await serverFor(t);
  const names = ['factory', 'factoryB', 'dealer', 'collector', 'grower'];
  const [admin, adminB, dealer, collector, grower] = await Promise.all(names.map(server.as));
  const [centerId] = dealer.user.centerIds;
  const other = (await admin.list('/centers')).find(({ id }) => id !== centerId);
  const [centerB] = await adminB.list('/centers');
  return { server, admin, adminB, dealer, collector, grower, centerId, otherId: other.id, centerB };
};

test('a book number is unique in a factory, however it is spelt and whoever is first', async (t) => {
  const { admin, adminB, dealer, centerId, otherId, centerB } = await registryFor(t);

  const { status, body } = await dealer.call('POST', '/growers', {
    name: 'A',
    centerId,
    leafBookNo: '201',
  });
  assert.deepEqual(
    [status, body.code, body.field, body.params.free],
    [409, 'book_number_taken', 'leafBookNo', '202'],
  );
  await adminB.create('/growers', { name: 'B', centerId: centerB.id, leafBookNo: '0201' });

  const answers = await Promise.all([
    dealer.call('POST', '/growers', { name: 'C', centerId, leafBookNo: 'KW 7' }),
    admin.call('POST', '/growers', { name: 'D', centerId: otherId, leafBookNo: 'kw007' }),
  ]);
  assert.deepEqual(answers.map((answer) => answer.status).sort(), [201, 409]);
});

test('a tag has one holder in a factory, and only issuing takes it from them', async (t) => {
  const { admin, adminB, dealer, centerId, otherId, centerB } = await registryFor(t);
  const nfcTagUid = '04:a2:3b:1c';
  const holder = await admin.create('/growers', { name: 'Holder', centerId: otherId, nfcTagUid });
  const elsewhere = await adminB.create('/growers', { name: 'B', centerId: centerB.id, nfcTagUid });
  const { id } = await dealer.create('/growers', { name: 'Next', centerId });

  const refusalTo = async (caller) =>
    (await caller.call('PUT', `/growers/${id}`, { nfcTagUid: '04A23B1C' })).body.message;
  assert.equal(await refusalTo(admin), 'This tag belongs to Holder.');
  assert.equal(await refusalTo(dealer), 'This tag belongs to a grower of another centre.');

  assert.equal(
    (await dealer.post(`/growers/${id}/issue-tag`, { nfcTagUid })).nfcTagUid,
    '04A23B1C',
  );
  assert.equal((await admin.get(`/growers/${holder.id}`)).nfcTagUid, null);
  assert.equal((await adminB.get(`/growers/${elsewhere.id}`)).nfcTagUid, '04A23B1C');
});

test('a dealer moves growers only between their own centres, and a collector edits nothing', async (t) => {
  const { admin, dealer, collector, centerId, otherId, centerB } = await registryFor(t);
  const { id } = await dealer.create('/growers', { name: 'Mover', centerId });
  const path = `/growers/${id}`;
  const second = await dealer.create('/centers', { name: 'Second' });
  assert.equal(await collector.refusal('PUT', path, { name: 'X' }), 'forbidden');
  assert.equal(await dealer.refusal('PUT', path, { centerId: otherId }), 'reference_unknown');
  assert.equal(await admin.refusal('PUT', path, { centerId: centerB.id }), 'reference_unknown');
  assert.equal(await admin.refusal('PUT', path, { centerId: null }), 'required');

  await dealer.put(path, { centerId: second.id });
  assert.equal(await collector.refusal('GET', path), 'not_found');
  assert.equal(await dealer.refusal('DELETE', `/centers/${second.id}`), 'center_not_empty');

  assert.equal((await admin.put(path, { centerId: otherId })).dealerId, null);
  assert.equal(await dealer.refusal('GET', path), 'not_found');
  await dealer.delete(`/centers/${second.id}`);
});

test('a buyer neither overwrites a grower’s own details nor pulls in one who did not ask', async (t) => {
  const { server, admin, grower, centerId } = await registryFor(t);
  const path = `/growers/${grower.user.growerId}`;
  for (const fields of [
    { name: 'X' },
    { phone: '0719999999' },
    { phone: null },
    { language: 'ta' },
  ]) {
    assert.equal(await admin.refusal('PUT', path, fields), 'grower_owns_details');
  }
  assert.equal(
    (await admin.put(path, { name: grower.user.name, leafBookNo: '9' })).leafBookNo,
    '9',
  );

  const stranger = await server.register();
  const { growerId, phone, name, id: userId } = stranger.user;
  assert.equal(await admin.refusal('PUT', `/growers/${growerId}`, { centerId }), 'not_found');
  assert.equal((await admin.create('/growers', { name, phone, centerId, userId })).userId, null);
  assert.deepEqual(
    (await stranger.list('/growers')).map((own) => own.centerId),
    [null],
  );
});

test('a grower asks a centre, whose office accepts with a free book number', async (t) => {
  const { server, adminB, dealer, collector, centerId, otherId } = await registryFor(t);
  const grower = await server.register();
  assert.deepEqual((await grower.get(`/centers/${centerId}`)).contacts, []);
  const { id } = await grower.create('/join-requests', { centerId });
  const accept = `/join-requests/${id}/accept`;
  assert.equal(
    await grower.refusal('POST', '/join-requests', { centerId: otherId }),
    'already_asked',
  );
  assert.equal(await dealer.refusal('GET', `/growers/${grower.user.growerId}`), 'not_found');
  for (const [who, code] of [
    [grower, 'forbidden'],
    [collector, 'forbidden'],
    [adminB, 'not_found'],
  ]) {
    assert.equal(await who.refusal('POST', accept, { leafBookNo: '500' }), code);
  }
  assert.equal(await dealer.refusal('POST', accept, { leafBookNo: '0201' }), 'book_number_taken');

  await dealer.post(accept, { leafBookNo: '500' });

  assert.equal((await collector.get(`/growers/${grower.user.growerId}`)).leafBookNo, '500');
  assert.equal((await grower.get(`/centers/${centerId}`)).contacts.length, 2);
  assert.equal(await dealer.refusal('POST', `/join-requests/${id}/decline`), 'join_answered');
  assert.equal(await grower.refusal('POST', '/join-requests', { centerId }), 'already_member');
});

test('a request that was withdrawn or declined brings nobody in', async (t) => {
  const { server, dealer, centerId } = await registryFor(t);
  const grower = await server.register();
  const ask = async () =>
    `/join-requests/${(await grower.create('/join-requests', { centerId })).id}`;

  const withdrawn = await ask();
  await grower.delete(withdrawn);
  const declined = await ask();
  await dealer.post(`${declined}/decline`, { reason: 'The lorry is full' });

  assert.equal(
    await dealer.refusal('POST', `${withdrawn}/accept`, { leafBookNo: '500' }),
    'not_found',
  );
  assert.equal(
    await dealer.refusal('POST', `${declined}/accept`, { leafBookNo: '500' }),
    'join_answered',
  );
  assert.equal((await grower.get(declined)).reason, 'The lorry is full');
  assert.equal((await grower.list('/growers'))[0].centerId, null);
});
