import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addDays, addMonths, today } from '../../../domain/calendar.js';
import { freshPhone } from './cast.js';

export const PHOTO = readFileSync(new URL('../../photos/sample.png', import.meta.url));
export const SIGNATURE = '<svg viewBox="0 0 99 99"><path d="M10 10L60 40L90 10"/></svg>';
export const BOUNDARY = [
  { lat: 6.78, lng: 80.37 },
  { lat: 6.78, lng: 80.371 },
  { lat: 6.781, lng: 80.371 },
];

export const formOf = (bytes) => {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'upload');
  return form;
};

let count = 0;
const next = () => {
  count += 1;
  return count;
};

export const freshBookNo = () => `X${next()}`;
const freshDay = () => addDays(today(), 2 + next());

const monthsUsed = { past: 0, future: 0 };
export const freshMonth = (when = 'future') => {
  monthsUsed[when] += 1;
  return addMonths(when === 'past' ? '2000-01' : '2040-01', monthsUsed[when]);
};

const upload = async (caller) =>
  (await caller.post(`/photos?id=${randomUUID()}`, formOf(PHOTO))).url;

const MEASURE = { grossKg: 52, bagCount: 2, tarePerBagKg: 1, deductionPct: 5 };

/** Adds the example record of a list, with any `fields` in place of its own. */
export const add = async (world, path, fields, caller = world.callers[records[path].by]) =>
  caller.create(path, { ...(await records[path].create(world, caller)), ...fields });

const growerIdOf = (world) => world.callers.grower.user.growerId;

const serviceRequest = async (world) => {
  const payload = { serviceId: (await add(world, '/services')).id, date: freshDay() };
  return add(world, '/requests', { kind: 'service', payload });
};

export const subsidyRequest = async (world) => {
  const { id: landId } = await add(world, '/lands');
  const photoUrls = [await upload(world.callers.grower)];
  const payload = { scheme: 'replanting', landId, amountLkr: 9000, photoUrls };
  return add(world, '/requests', { kind: 'subsidy', payload });
};

const doubtedWeighing = async (world) => {
  const { id } = await add(world, '/weighings');
  return world.store.write((tx) => tx.update('weighings', id, { review: 'clock' }));
};

const removeAll = (world, kind, where) =>
  world.store.write(async (tx) => {
    for (const { id } of await tx.find(kind, where)) await tx.remove(kind, id);
  });

const hired = (role, standing) => async (world) => (await world.hire(role, standing)).user;

const applicant = hired('collector', { status: 'pending' });

const askToJoin = async (world) =>
  (await world.hire('grower')).create('/join-requests', { centerId: world.centerId });

/**
 * A valid change for each operation of each list, about the sample's first grower and centre.
 * `create(world, caller)` gives fields, and `by` names someone who may send them. The other
 * operations are { by, on, fields }, where `on(world)` makes their target if `add` will not do.
 */
const records = {
  '/users': {
    update: {
      by: 'grower',
      on: (world) => world.callers.grower.user,
      fields: () => ({ name: `Sunil ${next()}` }),
    },
    approve: { by: 'factory', on: applicant },
    decline: { by: 'factory', on: applicant },
    grant: { by: 'factory', on: hired('factory'), fields: () => ({ canPay: true }) },
    suspend: { by: 'factory', on: hired('collector') },
    reinstate: { by: 'factory', on: hired('collector', { status: 'suspended' }) },
  },
  '/centers': {
    by: 'dealer',
    create: () => ({ name: 'New centre', lat: 6.7, lng: 80.4, collectorIds: [] }),
    update: { fields: () => ({ name: 'Renamed' }) },
    delete: {},
  },
  '/growers': {
    by: 'dealer',
    create: ({ centerId }) => ({
      name: 'Mala',
      phone: freshPhone(),
      centerId,
      leafBookNo: freshBookNo(),
    }),
    update: { fields: () => ({ leafBookNo: freshBookNo() }) },
    'issue-tag': { fields: () => ({ nfcTagUid: `04A1B2${1e7 + next()}` }) },
  },
  '/join-requests': {
    by: 'grower',
    create: async (world, { user }) => {
      await removeAll(world, 'joinRequests', { growerId: user.growerId });
      return { centerId: world.farCenterId };
    },
    delete: {},
    accept: { by: 'dealer', on: askToJoin, fields: () => ({ leafBookNo: freshBookNo() }) },
    decline: { by: 'dealer', on: askToJoin, fields: () => ({ reason: 'Too far' }) },
  },
  '/weighings': {
    by: 'collector',
    create: async (world) => ({
      growerId: growerIdOf(world),
      stage: 'farm_gate',
      ...MEASURE,
      bagIds: [(await add(world, '/bags')).id],
    }),
    void: { fields: () => ({ reason: 'Misread', replacement: { id: randomUUID(), ...MEASURE } }) },
    accept: { by: 'factory', on: doubtedWeighing },
  },
  '/leaf-entries': {
    by: 'grower',
    create: () => ({ date: today(), kg: 12.5, grade: 'A', note: 'Lower field' }),
    update: { fields: () => ({ kg: 13 }) },
    delete: {},
  },
  '/weighing-queries': {
    by: 'grower',
    create: async (world) => ({
      weighingId: (await add(world, '/weighings')).id,
      question: 'Why?',
    }),
    answer: { by: 'collector', fields: () => ({ answer: 'Rain' }) },
  },
  '/bags': {
    by: 'collector',
    create: ({ centerId }) => ({ label: `B${next()}`, centerId }),
    update: { fields: () => ({ nfcUid: '04A1B2C3' }) },
    delete: {},
  },
  '/bag-emptyings': {
    by: 'collector',
    create: async (world) => ({ bagIds: [(await add(world, '/bags')).id] }),
  },
  '/lands': {
    by: 'grower',
    create: () => ({ name: 'Hill', tenure: 'owned', variety: 'TRI 2025', boundary: BOUNDARY }),
    update: { fields: () => ({ verification: 'submitted' }) },
    delete: {},
  },
  '/inspections': {
    by: 'inspector',
    create: async (world) => ({
      taskType: 'land',
      refId: (await add(world, '/lands', { verification: 'submitted' })).id,
      findings: 'As the deed says',
      photoUrls: [await upload(world.callers.inspector)],
      inspectorSig: SIGNATURE,
      growerSig: SIGNATURE,
      decision: 'approved',
    }),
  },
  '/businesses': {
    by: 'provider',
    create: async (world, { user }) => {
      await removeAll(world, 'businesses', { providerId: user.id });
      return { name: 'Agro', phone: freshPhone(), about: 'Since 1990' };
    },
    update: { fields: () => ({ about: 'Since 1991' }) },
  },
  '/services': {
    by: 'provider',
    create: () => ({
      name: 'Pruning',
      priceLkr: 900,
      unit: 'acre',
      days: ['mon'],
      areas: ['Ratnapura'],
    }),
    update: { fields: () => ({ priceLkr: 950 }) },
    delete: {},
  },
  '/ratings': {
    by: 'grower',
    create: async (world) => {
      const { id } = await serviceRequest(world);
      for (const status of ['accepted', 'done'])
        await world.callers.provider.put(`/requests/${id}`, { status });
      return { requestId: id, stars: 4, comment: 'Tidy' };
    },
  },
  '/requests': {
    by: 'grower',
    create: () => ({ kind: 'collection', payload: { date: freshDay(), estimatedKg: 20 } }),
    update: { by: 'collector', fields: () => ({ status: 'accepted' }) },
  },
  '/availability': {
    by: 'grower',
    create: () => ({ date: freshDay(), kg: 20 }),
    update: {
      by: 'collector',
      fields: (world) => ({ acknowledgedBy: world.callers.collector.user.id }),
    },
    delete: {},
  },
  '/routes': {
    by: 'collector',
    create: (world) => ({
      date: freshDay(),
      centerId: world.centerId,
      stopIds: [growerIdOf(world)],
    }),
    update: { fields: () => ({ status: 'running' }) },
    delete: {},
  },
  '/expenses': {
    by: 'grower',
    create: () => ({ date: today(), category: 'fertilizer', amountLkr: 2500, note: 'Urea' }),
    update: { fields: () => ({ amountLkr: 2600 }) },
    delete: {},
  },
  '/income': {
    by: 'grower',
    create: () => ({ date: today(), type: 'other', amountLkr: 800, source: 'Pepper' }),
    update: { fields: () => ({ amountLkr: 900 }) },
    delete: {},
  },
  '/prices': {
    by: 'factory',
    create: () => ({ month: freshMonth(), pricePerKg: 120 }),
    update: { fields: () => ({ pricePerKg: 121 }) },
    delete: {},
  },
  '/budgets': {
    by: 'dealer',
    create: () => ({ month: freshMonth(), amountLkr: 50_000 }),
    update: { fields: () => ({ amountLkr: 60_000 }) },
    delete: {},
  },
  '/messages': {
    by: 'grower',
    create: (world) => ({
      threadId: `${growerIdOf(world)}:${world.callers.inspector.user.id}`,
      text: 'Hello',
    }),
    read: { by: 'inspector' },
  },
};

export default records;
