import lands from './lands.js';
import sample from './sample.js';

export default { resources: [lands], sample };
