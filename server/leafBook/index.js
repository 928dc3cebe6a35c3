import sample from './sample.js';
import weighingQueries from './weighingQueries.js';

export default { resources: [weighingQueries], sample };
