import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { today } from '../../domain/calendar.js';
import { aLand, reportBy, square } from './support/inspecting.js';
import startServer from './support/startServer.js';

const server = await startServer();
after(server.close);
const [grower, inspector] = await Promise.all(['grower', 'inspector'].map(server.as));

const sees = async (client, { id }) => (await client.list('/lands')).some((land) => land.id === id);

test('the server works out the area, and refuses what is no boundary', async () => {
  const land = await grower.create('/lands', aLand({ areaHa: 99 }));
  assert.deepEqual([land.areaHa, land.district, land.verification], [1.228, 'Ratnapura', 'draft']);

  const [a, b, c, d] = square();
  for (const [boundary, code] of [
    [[a, b], 'boundary_too_few'],
    [[a, c, b, d], 'boundary_crosses'],
    [[a, b, square(2)[1]], 'boundary_no_area'],
    [[a, b, { lat: 91, lng: 80 }], 'out_of_range'],
    [Array(501).fill(a), 'too_many'],
  ]) {
    const { status, body } = await grower.call('PUT', `/lands/${land.id}`, { boundary });
    assert.deepEqual([status, body.code, body.field], [400, code, 'boundary']);
  }
});

test('only its grower sees a land, and its district’s inspectors once it is submitted', async () => {
  const land = await grower.create('/lands', aLand());
  assert.equal(await sees(inspector, land), false);
  await grower.put(`/lands/${land.id}`, { verification: 'submitted' });
  assert.equal((await inspector.get(`/lands/${land.id}`)).growerName, 'Sunil Perera');
  for (const other of ['growerB', 'collector', 'factory', 'provider']) {
    assert.equal(await sees(await server.as(other), land), false, other);
  }
  await grower.put(`/lands/${land.id}`, { district: 'Galle' });
  assert.equal(await sees(inspector, land), false);
});

test('only an inspection decides, and a change undoes its decision', async () => {
  assert.equal(
    await grower.refusal('POST', '/lands', aLand({ verification: 'verified' })),
    'verification_fixed',
  );
  const { id } = await grower.create('/lands', aLand({ verification: 'submitted' }));
  const path = `/lands/${id}`;
  const decide = async (decision) =>
    inspector.create('/inspections', await reportBy(inspector, { refId: id, decision }));
  const afterPut = async (fields) => (await grower.put(path, fields)).verification;
  assert.equal(
    await grower.refusal('PUT', path, { verification: 'verified' }),
    'verification_fixed',
  );
  assert.equal(await inspector.refusal('PUT', path, { verification: 'verified' }), 'forbidden');

  await decide('approved');
  assert.equal(await afterPut({ name: 'Kanda' }), 'verified');
  assert.equal(await afterPut({ verification: 'verified', boundary: square(2) }), 'submitted');
  await decide('rejected');
  assert.equal(await afterPut({ boundary: square() }), 'draft');
});

test('a grower sees a district’s services only while holding land there', async () => {
  const outsider = await server.register({ district: 'Kandy' });
  const seesServices = async () => (await outsider.list('/services')).length > 0;
  assert.equal(await seesServices(), false);
  const { id } = await outsider.create('/lands', aLand({ district: 'Ratnapura' }));
  assert.equal(await seesServices(), true);
  await outsider.delete(`/lands/${id}`);
  assert.equal(await seesServices(), false);
});

test('expenses and requests outlive the land that they name', async () => {
  const { id: landId } = await grower.create('/lands', aLand());
  const spent = { date: today(), category: 'weed', amountLkr: 500, landId };
  const expense = await grower.create('/expenses', spent);
  const payload = { scheme: 'infilling', landId, amountLkr: 900 };
  const request = await grower.create('/requests', { kind: 'subsidy', payload });
  await grower.delete(`/lands/${landId}`);

  assert.equal(
    (await grower.put(`/expenses/${expense.id}`, { ...spent, amountLkr: 600 })).amountLkr,
    600,
  );
  // As from a second phone that had not heard of the deletion.
  await grower.create('/expenses', spent);
  const report = await reportBy(inspector, { taskType: 'subsidy', refId: request.id });
  assert.equal((await inspector.create('/inspections', report)).landName, 'Kanda');
});
