import factories from './factories.js';
import routes from './routes.js';
import users from './users.js';

export default { resources: [factories, users], routes };
