import cachedBy from './cachedBy.js';
import Problem from './Problem.js';

const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && value.trim() === '');

export const entriesOf = cachedBy(Object.entries);

export const initialOf = (type) => type.initial ?? null;

const parseValue = (name, type, value, now) => {
  const refuse = (code) => new Problem(code, { field: name, ...type.params });
  if (isBlank(value)) {
    return type.optional || type.initial !== undefined ? initialOf(type) : refuse('required');
  }
  const { success, data, error } = type.schema.safeParse(value);
  if (!success) return refuse(error.issues[0].message);
  const code = type.problemAt?.(data, now);
  return code ? refuse(code) : data;
};

/**
 * Checks input against declared fields, and returns the clean values. Undeclared and derived fields
 * are dropped. With `partial`, so are those left out. Throws the first Problem, which lists them all.
 */
export const parseFields = (fields, input, { now = new Date().toISOString(), partial } = {}) => {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw new Problem('bad_request');
  }
  const values = {};
  const problems = [];
  for (const [name, type] of entriesOf(fields)) {
    if (!type.derived && !(partial && input[name] === undefined)) {
      const parsed = parseValue(name, type, input[name], now);
      if (parsed instanceof Problem) problems.push(parsed);
      else values[name] = parsed;
    }
  }
  if (problems.length > 0) throw Object.assign(problems[0], { all: problems });
  return values;
};
