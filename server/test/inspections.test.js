import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { aLand, reportBy, square, upload } from './support/inspecting.js';
import startServer from './support/startServer.js';

const server = await startServer();
after(server.close);
const [grower, inspector, stranger] = await Promise.all(
  ['grower', 'inspector', 'growerB'].map(server.as),
);

const submit = (fields) => grower.create('/lands', aLand({ verification: 'submitted', ...fields }));
const report = async (fields) =>
  inspector.create('/inspections', await reportBy(inspector, fields));
const refusal = async (fields) =>
  inspector.refusal('POST', '/inspections', await reportBy(inspector, fields));
const verificationOf = async ({ id }) => (await grower.get(`/lands/${id}`)).verification;

test('a report needs findings, 1 to 10 photos of the inspector’s own, and two real signatures', async () => {
  const land = await submit();
  const { url } = (await upload(grower)).body;
  for (const [fields, code] of [
    [{ findings: ' ' }, 'required'],
    [{ photoUrls: [] }, 'too_few'],
    [{ photoUrls: Array(11).fill(url) }, 'too_many'],
    [{ photoUrls: [url] }, 'photo_unknown'],
    [{ photoUrls: ['/photos/never-sent'] }, 'photo_unknown'],
    [{ photoUrls: ['/growers'] }, 'photo_unknown'],
    [{ growerSig: null }, 'required'],
    [{ inspectorSig: '<svg><circle r="1"/></svg>' }, 'signature_needed'],
    [{ growerSig: '<svg onload="go"><path d="M0 0L50 9"/></svg>' }, 'signature_invalid'],
  ]) {
    assert.equal(await refusal({ refId: land.id, ...fields }), code, JSON.stringify(fields));
  }
  assert.equal(await verificationOf(land), 'submitted');
});

test('a report decides its land once, is read by the grower, and never changes', async () => {
  const land = await submit();
  const sent = { id: 'report-0001', ...(await reportBy(inspector, { refId: land.id })) };
  assert.equal(await grower.refusal('POST', '/inspections', sent), 'forbidden');
  await inspector.post('/inspections', sent);
  await inspector.post('/inspections', sent);
  assert.equal(await verificationOf(land), 'verified');
  assert.equal(await refusal({ refId: land.id, decision: 'rejected' }), 'task_closed');

  const path = `/inspections/${sent.id}`;
  assert.equal((await grower.get(path)).inspectorName, 'Anura Jayasinghe');
  assert.equal(await stranger.refusal('GET', path), 'not_found');
  assert.equal(await inspector.refusal('PUT', path, { decision: 'rejected' }), 'forbidden');
  assert.equal(await inspector.refusal('DELETE', path), 'forbidden');
});

test('a decision holds only for the boundary that was inspected', async () => {
  const land = await submit();
  await grower.put(`/lands/${land.id}`, { boundary: square(3) });
  assert.equal((await report({ refId: land.id, boundary: land.boundary })).outdated, true);
  assert.equal(await verificationOf(land), 'submitted');
  assert.equal((await report({ refId: land.id, boundary: square(3) })).outdated, false);
  assert.equal(await verificationOf(land), 'verified');
});

test('there is no report on a draft, another district’s land or a deleted one', async () => {
  for (const fields of [{ verification: 'draft' }, { district: 'Galle' }]) {
    assert.equal(await refusal({ refId: (await submit(fields)).id }), 'reference_unknown');
  }
  const { id } = await submit();
  await grower.delete(`/lands/${id}`);
  assert.equal(await refusal({ refId: id }), 'task_closed');
});

test('a subsidy follows its report, unless it was cancelled first', async () => {
  const land = await submit();
  const payload = { scheme: 'replanting', landId: land.id, amountLkr: 5000 };
  const apply = () => grower.create('/requests', { kind: 'subsidy', payload });
  for (const [decision, status] of Object.entries({ approved: 'done', rejected: 'rejected' })) {
    const { id } = await apply();
    await report({ taskType: 'subsidy', refId: id, decision });
    const { timeline } = await grower.get(`/requests/${id}`);
    assert.deepEqual(
      timeline.map((step) => step.status),
      ['sent', status],
    );
  }
  assert.equal(await verificationOf(land), 'submitted');
  const { id } = await apply();
  await grower.put(`/requests/${id}`, { status: 'cancelled' });
  assert.equal(await refusal({ taskType: 'subsidy', refId: id }), 'task_closed');
});
