import describeProblem from '../../domain/describeProblem.js';
import LANGUAGES from '../../domain/languages.js';
import Problem from '../../domain/Problem.js';
import catalogue from '../../domain/problems/index.js';

const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_big', 429: 'too_often' };

const asProblem = (error) => {
  if (error instanceof Problem) return error;
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  return new Problem(
    isClientError ? (CODE_BY_STATUS[error.statusCode] ?? 'bad_request') : 'server_failed',
  );
};

/** The language that the request asks for, or else the account's. */
export const languageOf = (request) => {
  const asked = request.headers['accept-language'];
  const isSpecific = asked && asked !== '*';
  return (isSpecific && request.language(LANGUAGES)) || request.actor?.language || 'en';
};

export const answerError = (error, request, reply) => {
  const problem = asProblem(error);
  if (problem.code === 'server_failed') request.log.error({ err: error }, 'A request failed');
  const { code, field, params } = problem;
  return reply
    .code(catalogue[code].status)
    .send({ code, message: describeProblem(problem, languageOf(request)), field, params });
};
