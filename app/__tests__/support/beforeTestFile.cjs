// Jest waits, with no time limit, for a function that a CommonJS setup file exports.
module.exports = require('../../../scripts/avoidMidnight').default;
