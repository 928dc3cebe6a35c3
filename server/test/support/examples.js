import { randomUUID } from 'node:crypto';
import { addMonths, thisMonth } from '../../../domain/calendar.js';
import { packChanges } from '../../../domain/wire.js';
import { issueCode } from '../../accounts/codes.js';
import { DEMO_PASSWORD } from '../../demo/accounts.js';
import { freshPhone } from './cast.js';
import records, {
  add,
  formOf,
  freshBookNo,
  freshMonth,
  PHOTO,
  subsidyRequest,
} from './recordExamples.js';

export const LAST_MONTH = addMonths(thisMonth(), -1);

/** The route of an operation on a list. */
export const routeOf = (path, op) =>
  ({ create: `POST ${path}`, update: `PUT ${path}/:id`, delete: `DELETE ${path}/:id` })[op] ??
  `POST ${path}/:id/${op}`;

const kindOf = (path) => path.slice(1).replace(/-(.)/g, (_, letter) => letter.toUpperCase());

const changesTo = ([path, { by, create, ...others }]) => {
  const example = (op, caller, make) => [
    routeOf(path, op),
    { by: caller, kind: kindOf(path), op, make },
  ];
  const creating = async (world, caller) => ({
    body: { id: randomUUID(), ...(await create(world, caller)) },
  });
  return [
    ...(create ? [example('create', by, creating)] : []),
    ...Object.entries(others).map(([op, { on = (world) => add(world, path), fields, ...rest }]) =>
      example(op, rest.by ?? by, async (world) => ({
        id: (await on(world)).id,
        body: fields?.(world),
      })),
    ),
  ];
};

const by = (name, make = () => ({})) => ({ by: name, make });

const newPerson = () => ({
  name: 'Newcomer',
  phone: freshPhone(),
  password: DEMO_PASSWORD,
  language: 'ta',
  district: 'Ratnapura',
});

const codeFor = async ({ store }, purpose, subjectId) =>
  (await store.write((tx) => issueCode(tx, purpose, subjectId))).code;

const withClaimCode = async (world) => ({
  body: { code: await codeFor(world, 'claim', (await add(world, '/growers')).id) },
});

const withRefreshToken = async (world) => ({
  body: { refreshToken: (await world.signIn(world.callers.grower.user)).refreshToken },
});

const markRestored = async ({ store, callers }, restoredAt = new Date().toISOString()) => {
  await store.write((tx) => tx.update('factories', callers.factory.user.factoryId, { restoredAt }));
  return restoredAt;
};

const addUnpaidLeaf = async (world, month) => {
  await markRestored(world, null);
  await add(world, '/weighings', { at: `${month}-15T10:00:00+05:30` });
  return { month };
};

const paidRun = async (world) => {
  await world.callers.factory.post('/payouts', await addUnpaidLeaf(world, LAST_MONTH));
  return { month: LAST_MONTH, run: 1 };
};

/**
 * A valid call for each route that needs more than a record's id. `make(world, caller)` sets the
 * scene in a world from cast.js, and gives { id, query, body, file }. `by` names someone who may
 * make the call. Those with a `kind` and `op` can also travel in a phone's queue.
 */
const examples = {
  ...Object.fromEntries(Object.entries(records).flatMap(changesTo)),

  'GET /health': by('anonymous'),
  'GET /info': by('anonymous'),
  'GET /openapi.json': by('anonymous'),
  'GET /*': by('anonymous'),
  'HEAD /health': by('anonymous'),
  'HEAD /*': by('anonymous'),
  'POST /sync': by('grower', () => ({ body: { clock: Date.now(), limit: 2000 } })),

  'GET /auth/factories': by('anonymous'),
  'GET /auth/me': by('grower'),
  'POST /auth/register': by('anonymous', () => ({ body: { ...newPerson(), role: 'collector' } })),
  'POST /auth/login': by('anonymous', ({ callers }) => ({
    body: { phone: callers.grower.user.phone, password: DEMO_PASSWORD },
  })),
  'POST /auth/refresh': by('anonymous', withRefreshToken),
  'POST /auth/logout': by('anonymous', withRefreshToken),
  'POST /auth/setup': by('anonymous', async (world) => ({
    body: {
      ...newPerson(),
      factoryName: 'New Factory',
      token: await codeFor(world, 'setup', randomUUID()),
    },
  })),
  'POST /auth/reset': by('anonymous', async (world) => {
    const { id, phone } = (await world.hire('grower')).user;
    return { body: { phone, code: await codeFor(world, 'reset', id), password: DEMO_PASSWORD } };
  }),
  'POST /auth/password': by('provider', () => ({
    body: { currentPassword: DEMO_PASSWORD, password: DEMO_PASSWORD },
  })),
  'POST /auth/apply': by('pendingFactory', async ({ store, callers }) => {
    const { id, role, district, factoryId } = callers.pendingFactory.user;
    await store.write((tx) => tx.update('users', id, { status: 'pending', declinedAt: tx.now }));
    return { body: { role, district, factoryId } };
  }),
  'POST /users/:id/reset-code': by('factory', ({ callers }) => ({ id: callers.grower.user.id })),
  'POST /devices': by('grower', () => ({ body: { token: randomUUID(), platform: 'android' } })),

  'POST /growers/import': by('dealer', ({ centerId }) => ({
    query: { centerId },
    file: `Name,Book No,Phone\nMala,${freshBookNo()},${freshPhone()}\n`,
  })),
  'POST /growers/:id/claim-code': by('dealer', async (world) => ({
    id: (await add(world, '/growers')).id,
  })),
  'POST /claims/preview': by('neighbour', withClaimCode),
  'POST /claims': by('neighbour', withClaimCode),

  'POST /photos': by('grower', () => ({ query: { id: randomUUID() }, file: PHOTO })),
  'GET /photos/:id': by('inspector', async (world) => ({
    id: (await subsidyRequest(world)).payload.photoUrls[0].split('/').at(-1),
  })),
  'GET /weather': by('grower', () => ({ query: { lat: 6.78, lng: 80.37 } })),

  'POST /payouts': by('factory', async (world) => ({
    body: await addUnpaidLeaf(world, LAST_MONTH),
  })),
  'GET /payouts/preview': by('factory', () => ({ query: { month: LAST_MONTH } })),
  'GET /ledger/export': by('factory', () => ({ query: { month: LAST_MONTH } })),
  'GET /payouts/export': by('factory', async (world) => ({ query: await paidRun(world) })),
  'POST /payouts/recover-file': by('factory', async (world) => {
    const file = await world.callers.factory.get(
      `/payouts/export?${new URLSearchParams(await paidRun(world))}`,
    );
    await markRestored(world);
    return { file };
  }),
  'POST /payouts/recover': by('factory', async (world) => {
    const { month, pricePerKg } = await add(world, '/prices', { month: freshMonth('past') });
    await addUnpaidLeaf(world, month);
    await markRestored(world);
    return { body: { month, pricePerKg, paidLkr: 5700 } };
  }),
  'POST /payouts/confirm': by('factory', async (world) => ({
    body: { restoredAt: await markRestored(world) },
  })),
};

export default examples;

/** Makes a call to a route such as 'PUT /bags/:id', and gives any answer. */
export const send = (caller, route, { id, query, body, file }) => {
  const [method, url] = route.split(' ');
  const path = url.replace(':id', () => id).replace('*', '');
  const search = query ? `?${new URLSearchParams(query)}` : '';
  return caller.call(method, path + search, file === undefined ? body : formOf(file));
};

/** The body of a sync that carries an example's call as a queued change. */
export const queued = ({ kind, op }, { id, body }) => {
  const { id: newId, ...fields } = body ?? {};
  const change = {
    kind,
    op,
    id: id ?? newId,
    key: randomUUID(),
    madeAt: new Date().toISOString(),
    fields,
  };
  return { clock: Date.now(), limit: 1, changes: packChanges([change]) };
};

/** Sends a call through /sync. The answer has the `code`, or else the state, of an unsaved change. */
export const sendQueued = async (caller, example, call) => {
  const { body } = await caller.call('POST', '/sync', queued(example, call));
  const [unsaved] = body.unsaved ?? [];
  return { body, code: body.code ?? unsaved?.code ?? unsaved?.state };
};
