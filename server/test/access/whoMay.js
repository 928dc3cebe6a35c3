import { routeOf } from '../support/examples.js';

/*
 * Who may make each example call, by the names in support/cast.js. Everyone else must be refused.
 * This is written by hand and takes nothing from the server's own rules, so that it can disagree.
 */
const GROWERS = ['grower', 'neighbour', 'growerB'];
const FACTORY_USERS = ['factory', 'clerk'];
const CENTER_OFFICE = ['dealer', ...FACTORY_USERS];
const CENTER_STAFF = ['collector', ...CENTER_OFFICE];
const ANY_OFFICE = [...CENTER_OFFICE, 'farDealer', 'factoryB'];
const ANY_BUYER = [...ANY_OFFICE, 'collector', 'farCollector', 'idleCollector', 'collectorB'];
const INSPECTORS = ['inspector', 'inspectorB'];
const PROVIDERS = ['provider', 'providerB'];
const ACTIVE = [...GROWERS, ...ANY_BUYER, ...INSPECTORS, ...PROVIDERS];
const PENDING = ['pendingFactory', 'pendingInspector'];
const SIGNED_IN = [
  ...ACTIVE,
  ...PENDING,
  'suspendedAdmin',
  'suspendedCollector',
  'suspendedGrower',
];
const EVERYONE = [...SIGNED_IN, 'signedOut', 'anonymous'];
const NOBODY = [];

const OWN_BOOK = { create: GROWERS, update: ['grower'], delete: ['grower'] };
const BY_CENTER_STAFF = { create: CENTER_STAFF, update: CENTER_STAFF, delete: CENTER_STAFF };

/** A create, update or delete that is left out is open to nobody. */
export const LISTS = {
  '/factories': {},
  '/users': {
    update: ['grower'],
    approve: ['factory', 'inspector'],
    decline: ['factory', 'inspector'],
    grant: ['factory'],
    suspend: ['factory'],
    reinstate: ['factory'],
  },
  '/centers': { create: ANY_OFFICE, update: CENTER_OFFICE, delete: ['dealer', 'factory'] },
  '/growers': { create: CENTER_OFFICE, update: CENTER_OFFICE, 'issue-tag': CENTER_OFFICE },
  '/join-requests': {
    create: ['grower', 'neighbour'],
    delete: ['grower'],
    accept: CENTER_OFFICE,
    decline: CENTER_OFFICE,
  },
  '/weighings': { create: CENTER_STAFF, void: CENTER_STAFF, accept: CENTER_OFFICE },
  '/leaf-entries': OWN_BOOK,
  '/weighing-queries': { create: ['grower'], answer: CENTER_STAFF },
  '/bags': BY_CENTER_STAFF,
  // Bags that are not the caller's own are passed over.
  '/bag-emptyings': { create: ANY_BUYER },
  '/lands': OWN_BOOK,
  '/inspections': { create: ['inspector'] },
  '/businesses': { create: PROVIDERS, update: ['provider'] },
  '/services': { create: PROVIDERS, update: ['provider'], delete: ['provider'] },
  '/ratings': { create: ['grower'] },
  '/requests': { create: GROWERS, update: CENTER_STAFF },
  // The grower's call is taken, but acknowledges nothing.
  '/availability': { ...OWN_BOOK, update: ['grower', ...CENTER_STAFF] },
  '/routes': BY_CENTER_STAFF,
  '/expenses': OWN_BOOK,
  '/income': OWN_BOOK,
  '/prices': { create: ['factory', 'factoryB'], update: ['factory'], delete: ['factory'] },
  '/budgets': { create: ['dealer', 'farDealer'], update: ['dealer'], delete: ['dealer'] },
  '/payout-runs': {},
  // Each for their own factory.
  '/payouts': { create: ['factory', 'factoryB'] },
  '/messages': { create: ['grower', 'inspector'], read: ['inspector'] },
};

const rulesOfList = ([path, operations]) => [
  [`GET ${path}`, ACTIVE],
  // Asked for a record that does not exist. reading.test.js asks for all that do.
  [`GET ${path}/:id`, NOBODY],
  ...Object.entries({ create: NOBODY, update: NOBODY, delete: NOBODY, ...operations }).map(
    ([op, callers]) => [routeOf(path, op), callers],
  ),
];

/** The routes are tried in this order. */
export const WHO_MAY = {
  ...Object.fromEntries(Object.entries(LISTS).flatMap(rulesOfList)),
  'GET /health': EVERYONE,
  'HEAD /health': EVERYONE,
  'GET /info': EVERYONE,
  'GET /openapi.json': EVERYONE,
  'GET /*': EVERYONE,
  'HEAD /*': EVERYONE,
  'GET /auth/factories': EVERYONE,
  'POST /auth/register': EVERYONE,
  'POST /auth/login': EVERYONE,
  'POST /auth/refresh': EVERYONE,
  'POST /auth/logout': EVERYONE,
  'POST /auth/setup': EVERYONE,
  'POST /auth/reset': EVERYONE,
  'GET /auth/me': SIGNED_IN,
  'POST /auth/password': SIGNED_IN,
  'POST /auth/apply': ['pendingFactory'],
  'POST /devices': SIGNED_IN,
  'POST /sync': ACTIVE,
  'POST /users/:id/reset-code': ['factory'],
  'POST /growers/import': CENTER_OFFICE,
  'POST /growers/:id/claim-code': CENTER_OFFICE,
  'POST /photos': [...GROWERS, ...INSPECTORS],
  'GET /photos/:id': ['grower', 'inspector'],
  'GET /weather': ACTIVE,
  // Each gets their own part, which reading.test.js looks into.
  'GET /payouts/preview': [...FACTORY_USERS, 'factoryB'],
  'GET /ledger/export': ANY_OFFICE,
  'GET /payouts/export': ANY_OFFICE,
  'POST /payouts/recover-file': ['factory'],
  'POST /payouts/recover': ['factory'],
  'POST /payouts/confirm': ['factory'],
  'POST /claims/preview': GROWERS,
  // Last, as it moves every grower into one centre.
  'POST /claims': GROWERS,
};

/** Where a phone's queue differs from the routes. */
export const WHO_MAY_QUEUE = {
  // The office then accepts or voids it.
  'POST /weighings': [...CENTER_STAFF, 'suspendedCollector', 'suspendedAdmin'],
  'POST /payouts': NOBODY,
};
