import growers from './growers.js';
import sample from './sample.js';

export default { resources: [growers], sample };
