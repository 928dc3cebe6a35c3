import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import jwt from '@fastify/jwt';
import Fastify from 'fastify';
import Problem from '../domain/Problem.js';
import { DEMO_INFO } from './demo/accounts.js';
import { answerError } from './http/errors.js';
import addGuards from './http/guards.js';
import addOpenApi from './http/openapi.js';
import addRateLimit from './http/rateLimit.js';
import webApp from './http/webApp.js';
import recordRoutes from './records/routes.js';
import { readHead } from './store/history.js';
import { subjects } from './subjects.js';
import syncRoutes from './sync/routes.js';
import version from './version.js';

// After decompression.
const MAX_BODY_BYTES = 2 * 1024 * 1024;

// Slow links lose their sockets under Node's default.
const KEEP_ALIVE_MS = 120_000;

/** Many HTTP clients call every body JSON, even when a DELETE or an action has none. */
const acceptEmptyJson = (app) => {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parse(request, body, done),
  );
};

/** The HTTP server over an open store. Routes find `settings` at `app.settings`. */
export default async (store, settings = {}) => {
  const app = Fastify({
    logger: settings.logger ?? false,
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    keepAliveTimeout: KEEP_ALIVE_MS,
    exposeHeadRoutes: false,
    frameworkErrors: (error, request, reply) => answerError(error, request, reply),
  });
  app.decorate('store', store);
  app.decorate('settings', settings);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(new Problem('not_found'), request, reply));

  await app.register(accepts);
  await app.register(jwt, { secret: store.secret });
  await app.register(compress, {
    encodings: ['gzip'],
    requestEncodings: ['gzip'],
    onInvalidRequestPayload: () => new Problem('bad_request'),
  });
  acceptEmptyJson(app);
  addGuards(app);
  await addRateLimit(app);
  await addOpenApi(app);

  app.get(
    '/health',
    {
      exposeHeadRoute: true,
      config: { access: 'public', summary: 'Whether the database answers' },
    },
    async () => {
      await readHead(store.db);
      return { status: 'ok' };
    },
  );
  app.get(
    '/info',
    { config: { access: 'public', summary: 'The version, and a demo’s accounts' } },
    () => ({
      version,
      demo: settings.demo ? DEMO_INFO : null,
    }),
  );

  for (const routes of [
    syncRoutes,
    recordRoutes,
    ...subjects.map((subject) => subject.routes),
    webApp,
  ]) {
    if (routes) app.register(routes);
  }
  return app;
};
