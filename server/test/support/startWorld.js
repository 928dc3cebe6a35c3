import diagnostics from 'node:diagnostics_channel';
import cast from './cast.js';
import startServer from './startServer.js';

/** A server with every sort of caller (cast.js), and the `routes` that it serves, as 'GET /bags'. */
export default async (options) => {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().map((name) => `${name} ${url}`));
    });
  diagnostics.subscribe('fastify.initialization', watch);
  const server = await startServer({ ...options, settings: { demo: true, callsPerMinute: 1e9 } });
  diagnostics.unsubscribe('fastify.initialization', watch);
  return {
    ...(await cast(server)),
    app: server.app,
    close: server.close,
    routes: [...new Set(routes)],
  };
};
