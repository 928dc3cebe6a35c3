import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, addMonths, thisMonth, today } from '../../../domain/calendar.js';
import { BOUNDARY, formOf, PHOTO, SIGNATURE } from '../support/recordExamples.js';
import startServer from '../support/startServer.js';

// Another program's use of the API: it knows the published field names, and nothing of the app.

const server = await startServer();
after(server.close);
const [grower, collector, dealer, factory, inspector, provider] = await Promise.all(
  ['grower', 'collector', 'dealer', 'factory', 'inspector', 'provider'].map(server.as),
);
const [{ id: growerId, centerId, factoryId }] = await grower.list('/growers');
const [{ id: serviceId }] = await grower.list('/services');
const [collectorId, dealerId, inspectorId, providerId] = [
  collector,
  dealer,
  inspector,
  provider,
].map(({ user }) => user.id);
const date = today();
const at = new Date().toISOString();

const LAND = { name: 'Hill', tenure: 'owned', variety: 'TRI 2025', boundary: BOUNDARY };
const { id: landId } = await grower.create('/lands', LAND);
const photoOf = async (caller) => (await caller.post('/photos', formOf(PHOTO))).url;

const doneRequest = async () => {
  const { id } = await grower.create('/requests', {
    kind: 'service',
    payload: { serviceId, date },
  });
  for (const status of ['accepted', 'in_progress', 'done'])
    await provider.put(`/requests/${id}`, { status });
  return id;
};

const report = async () => ({
  taskType: 'land',
  refId: (
    await grower.put(`/lands/${(await grower.create('/lands', LAND)).id}`, {
      verification: 'submitted',
    })
  ).id,
  findings: 'Sound',
  photoUrls: [await photoOf(inspector)],
  inspectorSig: SIGNATURE,
  growerSig: SIGNATURE,
  decision: 'approved',
});

const request = (kind, payload, targetId) => [
  '/requests',
  grower,
  async () => ({ kind, payload: await payload() }),
  { growerId, targetId, status: 'sent' },
];

/** [list, author, its own fields on the nth try, the fields that the server can derive, an edit]. */
const RECORDS = [
  [
    '/growers',
    dealer,
    (n) => ({ name: 'Mala', phone: '0712345678', leafBookNo: `90${n}`, centerId }),
    { userId: null, nfcTagUid: null, dealerId, district: 'Ratnapura' },
    { leafBookNo: '909' },
  ],
  [
    '/leaf-entries',
    grower,
    () => ({ date, kg: 12.5, grade: 'B' }),
    { growerId, source: 'self', weighingId: null, note: '' },
    { kg: 13 },
  ],
  [
    '/expenses',
    grower,
    () => ({ date, category: 'pest_disease', amountLkr: 2500, landId }),
    { growerId, note: '' },
    { amountLkr: 10_000_000 },
  ],
  [
    '/income',
    grower,
    () => ({ date, type: 'received', amountLkr: 99.99, source: 'Factory' }),
    { growerId },
    { type: 'other' },
  ],
  [
    '/lands',
    grower,
    () => LAND,
    { growerId, verification: 'draft', areaHa: 0.6139 },
    { name: 'Slope' },
  ],
  [
    '/prices',
    factory,
    (n) => ({ month: addMonths(thisMonth(), n), pricePerKg: 120 }),
    { factoryId, locked: false },
    { pricePerKg: 121.5 },
  ],
  [
    '/weighings',
    collector,
    () => ({ growerId, at, grossKg: 52, bagCount: 2, tarePerBagKg: 1, deductionPct: 5 }),
    { collectorId, centerId, netKg: 47.5, bagIds: [], lat: null, lng: null, stage: 'farm_gate' },
  ],
  [
    '/weighings',
    factory,
    () => ({
      stage: 'factory_gate',
      check: true,
      collectorId,
      grossKg: 5,
      bagCount: 2,
      tarePerBagKg: 1,
      deductionPct: 5,
    }),
    { growerId: null, netKg: 2.9 },
  ],
  [
    '/bags',
    collector,
    (n) => ({ nfcUid: `04A1B2C${n}` }),
    { status: 'empty', weighingId: null },
    { nfcUid: '04A1B2CF' },
  ],
  [
    '/centers',
    dealer,
    () => ({ name: 'Upper', lat: 6.7, lng: 80.4, collectorIds: [] }),
    { factoryId },
    { name: 'Lower' },
  ],
  [
    '/routes',
    collector,
    () => ({ date, centerId, stopIds: [growerId] }),
    { collectorId, status: 'planned' },
    { status: 'running' },
  ],
  request('collection', () => ({ date, estimatedKg: 20, landId }), centerId),
  request('service', () => ({ serviceId, date }), providerId),
  request(
    'subsidy',
    async () => ({
      scheme: 'replanting',
      landId,
      amountLkr: 9000,
      photoUrls: [await photoOf(grower)],
    }),
    null,
  ),
  [
    '/availability',
    grower,
    (n) => ({ date: addDays(date, 5 + n), kg: 20 }),
    { growerId, acknowledgedBy: null },
    { kg: 22 },
  ],
  [
    '/budgets',
    dealer,
    (n) => ({ month: addMonths(thisMonth(), n), amountLkr: 50_000 }),
    { dealerId },
    { amountLkr: 1 },
  ],
  ['/inspections', inspector, report, { inspectorId }],
  [
    '/services',
    provider,
    () => ({ name: 'Spraying', priceLkr: 900, unit: 'acre', days: ['mon'], areas: ['Ratnapura'] }),
    { providerId },
    { days: ['tue'] },
  ],
  [
    '/ratings',
    grower,
    async () => ({ requestId: await doneRequest(), stars: 4, comment: 'Tidy' }),
    { growerId, providerId },
  ],
  [
    '/messages',
    grower,
    () => ({ threadId: `${growerId}:${inspectorId}`, text: 'Hello' }),
    { senderId: grower.user.id },
  ],
];

for (const [path, author, fieldsOf, derivable, edit] of RECORDS) {
  test(`${path} can be created, repeated, followed and edited by a ${author.user.role}`, async () => {
    let record;
    let body;
    for (const [round, supplied] of [{}, derivable].entries()) {
      const { cursor } = await author.changes(path);
      body = { id: randomUUID(), ...(await fieldsOf(round)), ...supplied };
      const created = await author.call('POST', path, body);
      record = created.body;
      assert.equal(created.status, 201, JSON.stringify(record));
      assert.deepEqual(record, { ...record, ...body, ...derivable });

      const news = await author.changes(path, cursor);
      assert.deepEqual([news.items, news.deleted], [[record], []]);
      const repeat = await author.call('POST', path, body);
      assert.deepEqual([repeat.status, repeat.body], [200, record]);
      assert.deepEqual((await author.changes(path, news.cursor)).items, []);
    }
    if (!edit) return;

    const address = `${path}/${record.id}`;
    assert.deepEqual(await author.put(address, record), record);
    const edited = { ...record, ...edit };
    assert.deepEqual(await author.put(address, edited), edited);
    assert.deepEqual(await author.post(path, body), edited);
    assert.equal(await author.refusal('POST', path, { ...body, ...edit }), 'id_conflict');
  });
}

test('a request moves by a PUT of the whole record with a new status', async () => {
  const sent = await grower.create('/requests', {
    kind: 'collection',
    payload: { date, estimatedKg: 9 },
  });
  const accepted = await collector.put(`/requests/${sent.id}`, { ...sent, status: 'accepted' });
  assert.equal(accepted.status, 'accepted');
  assert.equal(
    await grower.refusal('PUT', `/requests/${sent.id}`, { status: 'cancelled' }),
    'request_answered',
  );
});

test('a DELETE may call its empty body JSON, may be repeated, and is listed as deleted', async () => {
  const { id } = await grower.post('/expenses', { id: null, date, category: 'weed', amountLkr: 5 });
  const { cursor } = await grower.changes('/expenses');
  const remove = () =>
    grower.call('DELETE', `/expenses/${id}`, undefined, { 'content-type': 'application/json' });
  assert.deepEqual([(await remove()).status, (await remove()).status], [200, 200]);
  assert.deepEqual((await grower.changes('/expenses', cursor)).deleted, [id]);
});

test('a value that is not on a list is refused with the list, in the language asked for', async () => {
  const { status, body } = await grower.call(
    'POST',
    '/leaf-entries',
    { date, kg: 1, grade: 'D' },
    { 'accept-language': 'ta-LK, en;q=0.5' },
  );
  assert.deepEqual(
    [status, body.code, body.field, body.params.choices],
    [400, 'invalid_choice', 'grade', ['A', 'B', 'C']],
  );
  assert.match(body.message, /\p{Script=Tamil}/u);
});

test('a report or a rating cannot be dated in the future', async () => {
  const ahead = { at: '2099-01-01T00:00:00Z' };
  const made = [
    await inspector.create('/inspections', { ...(await report()), ...ahead }),
    await grower.create('/ratings', { requestId: await doneRequest(), stars: 5, ...ahead }),
  ];
  for (const record of made) assert.ok(Date.parse(record.at) <= Date.now());
});

test('HEAD answers as GET does for the web app and the health check', async () => {
  for (const path of ['/', '/health']) {
    const answers = await Promise.all(
      ['GET', 'HEAD'].map((method) => server.anonymous.call(method, path)),
    );
    const [get, head] = answers.map(({ status, headers }) => [status, headers.get('content-type')]);
    assert.deepEqual([head, head[0]], [get, 200]);
  }
});
