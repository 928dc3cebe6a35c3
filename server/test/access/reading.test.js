import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import kinds from '../../../domain/records/index.js';
import { unpackRows } from '../../../domain/wire.js';
import readWorkbook from '../../spreadsheets/readWorkbook.js';
import examples, { LAST_MONTH, send } from '../support/examples.js';
import { add, formOf, PHOTO, subsidyRequest } from '../support/recordExamples.js';
import startWorld from '../support/startWorld.js';
import { readerOf, WHO_SEES } from './whoSees.js';

const world = await startWorld();
after(world.close);
const { callers, store, farCenterId } = world;
const { grower, neighbour, collector, dealer, factory, farCollector, farDealer } = callers;

for (const [route, { kind, by, make }] of Object.entries(examples)) {
  if (kind)
    assert.ok((await send(callers[by], route, await make(world, callers[by]))).status < 300);
}

const inLastMonth = { at: `${LAST_MONTH}-20T10:00:00+05:30` };
const farGrower = await add(
  world,
  '/growers',
  { name: 'Far Grower', centerId: farCenterId },
  farDealer,
);
await add(world, '/weighings', { growerId: farGrower.id, ...inLastMonth }, farCollector);
await add(world, '/weighings', { growerId: neighbour.user.growerId, ...inLastMonth });
await add(world, '/bags', { centerId: null }, factory);
await add(world, '/lands', { district: 'Galle', verification: 'submitted' }, neighbour);
await add(world, '/services', { areas: ['Galle'] }, callers.providerB);
await add(world, '/budgets', {}, farDealer);
for (const path of ['/expenses', '/income', '/requests', '/availability']) {
  for (const author of [neighbour, callers.growerB]) await add(world, path, {}, author);
}
await world.hire('provider', { status: 'pending' });
await factory.post('/payouts', { month: LAST_MONTH });

// The neighbour then moves to the other factory.
const { centerId: centerB } = (await callers.growerB.list('/growers'))[0];
const asking = await neighbour.create('/join-requests', { centerId: centerB });
await callers.factoryB.post(`/join-requests/${asking.id}/accept`, { leafBookNo: 'N1' });

const all = {};
for (const kind of Object.keys(store.resources)) all[kind] = await store.read().find(kind, {});

const active = Object.entries(callers).filter(
  ([name, { user }]) => user?.status === 'active' && name !== 'signedOut',
);
const idsOf = (records) => records.map(({ id }) => id).sort();

const dueTo = ({ user }, kind) => {
  const reader = readerOf(user.id, all);
  return all[kind].filter((record) => WHO_SEES[kind](record, reader));
};

const download = async (caller, cursor) => {
  const page = await caller.post('/sync', { clock: Date.now(), cursor, limit: 150 });
  return [page, ...(page.more ? await download(caller, page.cursor) : [])];
};

test('every kind has a rule for reading, and records to try it on', () => {
  assert.deepEqual(Object.keys(WHO_SEES).sort(), Object.keys(all).sort());
  assert.deepEqual(
    Object.keys(all).filter((kind) => all[kind].length === 0),
    [],
  );
});

const SECRETS = [store.secret, '$argon2'];

for (const [name, caller] of active) {
  test(`${name} reads the same in lists, singly and by sync, and no internal field`, async () => {
    const pages = await download(caller);
    assert.deepEqual(
      pages.filter(({ deleted }) => deleted),
      [],
    );
    for (const secret of SECRETS) assert.ok(!JSON.stringify(pages).includes(secret));
    const headers = { authorization: `Bearer ${caller.accessToken}` };

    for (const { name: kind, path } of Object.values(store.resources)) {
      const { items, deleted } = await caller.changes(path);
      const listed = new Map(items.map((record) => [record.id, record]));
      assert.deepEqual(
        [[...listed.keys()].sort(), deleted],
        [idsOf(dueTo(caller, kind)), []],
        kind,
      );
      const synced = pages.flatMap(({ records }) => unpackRows(records?.[kind] ?? []));
      assert.deepEqual(new Map(synced.map((record) => [record.id, record])), listed, kind);
      for (const record of items) {
        assert.deepEqual(Object.keys(record), ['id', ...Object.keys(kinds[kind].fields)]);
      }

      const read = async (id) => (await world.app.inject({ url: `${path}/${id}`, headers })).json();
      const absent = await read(randomUUID());
      await Promise.all(
        all[kind].map(async ({ id }) => assert.deepEqual(await read(id), listed.get(id) ?? absent)),
      );
    }
  });
}

test('a grower is shown the staff of their own centre only', async () => {
  const staffed = (await grower.list('/centers')).filter(
    ({ contacts, collectorIds, dealerId }) => contacts.length + collectorIds.length > 0 || dealerId,
  );
  assert.deepEqual(idsOf(staffed), [world.centerId]);
});

test('an export names just the growers whose leaf or pay its reader sees', async () => {
  const names = new Set(all.growers.map(({ name }) => name));
  for (const caller of [dealer, farDealer, factory, callers.clerk]) {
    const paid = dueTo(caller, 'payouts').filter(({ month }) => month === LAST_MONTH);
    assert.ok(paid.length > 0);
    for (const path of ['/ledger/export', '/payouts/export']) {
      const sheets = await readWorkbook(await caller.get(`${path}?month=${LAST_MONTH}&run=1`));
      const named = sheets[0].data.flat().filter((cell) => names.has(cell));
      assert.deepEqual(named.sort(), paid.map(({ growerName }) => growerName).sort());
      if (caller.user.role === 'dealer') assert.equal(sheets.length, 1);
    }
  }
});

test('another factory’s preview and export hold nothing of this one’s', async () => {
  const { factoryB, collectorB } = callers;
  const preview = await factoryB.get(`/payouts/preview?month=${LAST_MONTH}`);
  assert.deepEqual([preview.number, preview.growerCount], [1, 1]);
  assert.deepEqual(
    idsOf(preview.unsynced).filter((id) => id !== collectorB.user.id),
    [],
  );
  assert.equal(
    await factoryB.refusal('GET', `/payouts/export?month=${LAST_MONTH}&run=1`),
    'not_found',
  );
});

test('a photo is for its uploader and those who see its record, and cannot be borrowed', async () => {
  const readersOf = async (url) => {
    const answers = await Promise.all(active.map(([, caller]) => caller.call('GET', url)));
    return active.filter((_, index) => answers[index].status === 200).map(([name]) => name);
  };
  const { url: loose } = await grower.post(`/photos?id=${randomUUID()}`, formOf(PHOTO));
  assert.deepEqual(await readersOf(loose), ['grower']);
  assert.deepEqual(await readersOf((await add(world, '/inspections')).photoUrls[0]), [
    'grower',
    'inspector',
  ]);

  const { payload } = await subsidyRequest(world);
  const landId = (await add(world, '/lands', {}, neighbour)).id;
  const borrowing = { kind: 'subsidy', payload: { ...payload, landId } };
  assert.equal(await neighbour.refusal('POST', '/requests', borrowing), 'photo_unknown');
});

test('a refusal does not name a grower of another centre', async () => {
  const held = { leafBookNo: 'HELD-1', nfcTagUid: '04FFEEDDCCBBAA' };
  await farDealer.put(`/growers/${farGrower.id}`, held);
  const { centerId } = world;
  const answers = [
    ...Object.entries(held).map(([field, value]) =>
      dealer.call('POST', '/growers', { name: 'Mine', centerId, [field]: value }),
    ),
    dealer.call(
      'POST',
      `/growers/import?centerId=${centerId}`,
      formOf('Name,Book No\nMine,HELD-1'),
    ),
    collector.call('POST', '/weighings', {
      growerId: farGrower.id,
      grossKg: 9,
      bagCount: 0,
      tarePerBagKg: 0,
    }),
  ];
  for (const { status, body } of await Promise.all(answers)) {
    assert.ok(status >= 400);
    assert.doesNotMatch(JSON.stringify(body), /Far Grower|Far away/);
  }
});

test('emptying passes over the bags of another centre, and tells nothing of them', async () => {
  const { id } = await add(world, '/bags');
  await add(world, '/weighings', { bagIds: [id] });
  assert.deepEqual((await farCollector.create('/bag-emptyings', { bagIds: [id] })).centerIds, []);
  assert.equal((await collector.get(`/bags/${id}`)).status, 'filled');
});
