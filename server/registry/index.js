import routes from './claims.js';
import growers from './growers.js';
import joinRequests from './joinRequests.js';
import sample from './sample.js';

export default { resources: [growers, joinRequests], routes, sample };
