const sortKeys = (key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value)
          .filter(([, inner]) => inner !== null)
          .sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/** JSON that is the same for equal values, whatever their key order and null fields. */
export const canonicalJson = (value) =>
  Number.isFinite(value)
    ? String(value)
    : JSON.stringify(value, typeof value === 'object' ? sortKeys : undefined);

export const sameValue = (a, b) =>
  a === b ||
  (typeof a === 'object' && typeof b === 'object' && canonicalJson(a) === canonicalJson(b));

/** The fields of `next` whose values differ from those in `before`. */
export const changedFields = (before, next) => {
  const changed = {};
  for (const name of Object.keys(next)) {
    if (!sameValue(before[name], next[name])) changed[name] = next[name];
  }
  return changed;
};
