import leafEntries from './leafEntries.js';
import sample from './sample.js';
import weighings from './weighings.js';

export default { resources: [weighings, leafEntries], sample };
