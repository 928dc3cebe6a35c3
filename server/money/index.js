import resources from './resources.js';
import routes from './routes.js';
import sample from './sample.js';

export default { resources, routes, sample };
