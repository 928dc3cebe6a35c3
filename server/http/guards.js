import { parseFields } from '../../domain/parseFields.js';
import Problem from '../../domain/Problem.js';
import { loadActor, requireActive } from '../accounts/actor.js';
import { findSession } from '../accounts/sessions.js';

const MAX_NESTING = 12;

const isTooDeep = (value, room = MAX_NESTING) =>
  typeof value === 'object' &&
  value !== null &&
  (room === 0 || Object.values(value).some((inner) => isTooDeep(inner, room - 1)));

const readQuery = (fields, query) => {
  const typed = Object.entries(fields).map(([name, { storage }]) => {
    const text = query[name];
    const isNumber = ['units', 'real'].includes(storage) && typeof text === 'string' && text.trim();
    return [name, isNumber ? Number(text) : text];
  });
  return parseFields(fields, Object.fromEntries(typed));
};

const identify = async (request) => {
  const { store } = request.server;
  const claims = await request.jwtVerify().catch(() => null);
  const session = claims && (await findSession(store.db, claims.sid));
  if (!session) throw new Problem('signed_out');
  request.sessionId = session.id;
  request.actor = await loadActor(store.read(), session.userId);
};

/**
 * Every route states `config.access`: 'public', 'account' (signed in, whatever the status), or the
 * roles whose active accounts may call it. `config.input` declares the fields of its body,
 * or `config.query` those of its query string. Their clean values are at `request.input`.
 */
export default (app) => {
  app.decorateRequest('actor', null);
  app.decorateRequest('sessionId', null);
  app.decorateRequest('input', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} states no access rule`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    await identify(request);
    if (access === 'account') return;
    requireActive(request.actor);
    if (!access.includes(request.actor.role)) throw new Problem('forbidden');
  });

  app.addHook('preValidation', async (request) => {
    request.body ??= {};
    if (typeof request.body !== 'object' || Array.isArray(request.body))
      throw new Problem('bad_request');
    if (isTooDeep(request.body)) throw new Problem('too_big');
    const { input, query } = request.routeOptions.config;
    if (input) request.input = parseFields(input, request.body);
    if (query) request.input = readQuery(query, request.query);
  });
};
