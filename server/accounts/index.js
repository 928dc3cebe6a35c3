import factories from './factories.js';
import routes from './routes.js';
import sample from './sample.js';
import users from './users.js';

export default { resources: [factories, users], routes, sample };
