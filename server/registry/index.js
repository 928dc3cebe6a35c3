import claims from './claims.js';
import growers from './growers.js';
import importRoutes from './import/routes.js';
import joinRequests from './joinRequests.js';
import sample from './sample.js';

const routes = async (app) => {
  app.register(claims);
  app.register(importRoutes);
};

export default { resources: [growers, joinRequests], routes, sample };
