import { inputFieldsOf } from '../../domain/changes.js';
import { ANY_ID, CLIENT_ID } from '../../domain/fields.js';
import Problem from '../../domain/Problem.js';
import { ROLES } from '../../domain/roles.js';
import { loadActor } from '../accounts/actor.js';
import { serverId } from '../ids.js';
import { openCursor, sealCursor } from '../sync/cursor.js';
import pullPage from '../sync/pullPage.js';
import { fingerprintOf, operationsOf } from './performChange.js';
import performOnce from './performOnce.js';

const PAGE_SIZE = 1000;

const checked = (id, pattern, problem) => {
  if (typeof id !== 'string' || !pattern.test(id)) throw new Problem(problem, { field: 'id' });
  return id;
};

export const targetId = (request) => checked(request.params.id, ANY_ID, 'not_found');

const newId = ({ body }) =>
  (body.id ?? null) === null ? serverId('r') : checked(body.id, CLIENT_ID, 'id_invalid');

const addReadRoutes = (app, resource) => {
  const { store } = app;
  const { name: kind, path } = resource;

  const list = {
    access: ROLES,
    summary: `List ${kind} changed since a cursor`,
    lists: resource.kind,
  };
  app.get(path, { config: list }, async ({ actor, query }) => {
    const scope = `${actor.id}/${kind}`;
    const since = await openCursor(store, scope, query.since);
    const page = await pullPage(store.read(), actor, since, { kind, limit: PAGE_SIZE });
    return {
      items: page.visible.map(({ record }) => resource.show(record, actor)),
      deleted: page.gone.map(({ record }) => record.id),
      cursor: await sealCursor(store, scope, page.cursor),
      more: page.more,
    };
  });

  const one = { access: ROLES, summary: `Read one of ${kind}`, returns: resource.kind };
  app.get(`${path}/:id`, { config: one }, async (request) => {
    const record = await store.read().get(kind, targetId(request));
    if (!record || !resource.isVisible(record, request.actor)) throw new Problem('not_found');
    return resource.show(record, request.actor);
  });
};

const ROUTES = {
  create: { method: 'POST', suffix: '' },
  update: { method: 'PUT', suffix: '/:id' },
  delete: { method: 'DELETE', suffix: '/:id' },
};

const addWriteRoute = (app, resource, op, rule) => {
  const { method, suffix } = ROUTES[op] ?? { method: 'POST', suffix: `/:id/${op}` };
  const takesBody = op !== 'delete';
  app.route({
    method,
    url: resource.path + suffix,
    config: {
      access: rule?.roles ?? [],
      summary: `${resource.name}: ${op}`,
      op,
      takes: takesBody ? inputFieldsOf(resource.kind, op) : undefined,
      returns: takesBody ? resource.kind : undefined,
    },
    handler: (request, reply) =>
      app.store.write(async (tx) => {
        const id = op === 'create' ? newId(request) : targetId(request);
        const change = { kind: resource.name, op, id, fields: request.body };
        if (rule.once) change.key = serverId('rest', fingerprintOf(resource, change));
        const changed = await performOnce(tx, await loadActor(tx, request.actor.id), change);
        reply.code(op === 'create' && changed ? 201 : 200);

        // The change may have altered what its author sees.
        const actor = await loadActor(tx, request.actor.id);
        const record = await tx.follow(resource.name, id);
        const mayShow = takesBody && (changed || resource.isVisible(record, actor));
        return mayShow ? resource.show(record, actor) : { id };
      }),
  });
};

/** The REST routes of every kind of record. An operation with no rule is open to no role. */
export default async (app) => {
  for (const resource of Object.values(app.store.resources)) {
    addReadRoutes(app, resource);
    for (const [op, rule] of Object.entries(operationsOf(resource))) {
      if (!rule?.hasOwnRoute) addWriteRoute(app, resource, op, rule);
    }
  }
};
