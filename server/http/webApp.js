import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

const BUILD = fileURLToPath(new URL('../../app/dist/', import.meta.url));

const A_YEAR_S = 365 * 24 * 60 * 60;

/** Serves the browser build. Its security headers stay off the API, where each byte costs on 2G. */
export default async (app) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // A factory's own network may serve plain HTTP.
      directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: null },
    },
  });
  await app.register(staticFiles, { root: BUILD, serve: false });
  app.get('/*', { exposeHeadRoute: true, config: { access: 'public' } }, (request, reply) => {
    const file = request.params['*'] || 'index.html';
    // The build puts a hash in the name of each asset.
    const caching = file.startsWith('assets/') ? { maxAge: A_YEAR_S * 1000, immutable: true } : {};
    return reply.sendFile(file, caching);
  });
};
