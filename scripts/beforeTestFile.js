import avoidMidnight from './avoidMidnight.js';

await avoidMidnight();
