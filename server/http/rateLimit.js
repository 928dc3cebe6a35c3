import rateLimit from '@fastify/rate-limit';
import Problem from '../../domain/Problem.js';

/** For each account, and for each address before sign-in: far above a busy office or a whole village. */
const CALLS_PER_MINUTE = 6000;

const NO_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

export default (app) =>
  app.register(rateLimit, {
    max: app.settings.callsPerMinute ?? CALLS_PER_MINUTE,
    timeWindow: '1 minute',
    // After the guard has named the caller, and before the body is read.
    hook: 'preParsing',
    keyGenerator: (request) => request.actor?.id ?? request.ip,
    errorResponseBuilder: () => new Problem('too_often'),
    addHeadersOnExceeding: NO_HEADERS,
  });
