import bagEmptyings from './bagEmptyings.js';
import bags from './bags.js';
import sample from './sample.js';

export default { resources: [bags, bagEmptyings], sample };
