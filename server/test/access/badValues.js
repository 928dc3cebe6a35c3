import fc from 'fast-check';

const OBJECT_NAMES = ['__proto__', 'constructor', 'prototype', 'toString', 'toJSON', 'length'];

const texts = fc.oneof(
  fc.constantFrom(
    ...OBJECT_NAMES,
    ...['', ' ', '\0', 'a\0b', '\uD800', 'a\uDC00b', '%', '%00', '..', "'; --", '\\u0000', '"'],
    ...['0', '-1', '1e999', 'NaN', 'null', 'true', 'x'.repeat(3000), 'a:b', 'sample-0001'],
  ),
  fc.constantFrom(
    ...['0000-00-00', '0001-01-01', '2000-01-01', '2099-12-31', '2026-02-30', '9999-12-31'],
    ...['2000-01', '2099-12', '9999-99', '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59'],
    ...['+275760-09-13T00:00:00.000Z', '2026-01-01T23:59:60Z', '2026-01-01T00:00:00.9999999999Z'],
  ),
  fc.string({ unit: 'binary' }),
);

const numbers = fc.oneof(
  fc.constantFrom(
    0,
    -1,
    0.01,
    0.001,
    5e-324,
    90,
    20_000,
    1e7,
    2 ** 31,
    2 ** 53,
    1e21,
    1e308,
    -1e308,
  ),
  fc.double(),
);

const scalars = fc.oneof(texts, texts, numbers, fc.boolean(), fc.constant(null));

const names = fc.oneof(fc.constantFrom(...OBJECT_NAMES, 'id', 'lat', '\0', '\uD800'), fc.string());

/** Anything that JSON can carry, and mostly what trips programs up. */
export const badValue = fc.oneof(
  { weight: 4, arbitrary: scalars },
  fc.anything({ key: names, values: [scalars], maxDepth: 3, maxKeys: 3 }),
);

const isBranch = (value) => typeof value === 'object' && value !== null;

const pathsIn = (value) =>
  isBranch(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((path) => [key, ...path]),
      ])
    : [];

const withValueAt = (value, [key, ...rest], edit) => {
  if (key === undefined) return edit(value);
  const inner = withValueAt(isBranch(value) ? value[key] : undefined, rest, edit);
  return Array.isArray(value)
    ? Object.assign([...value], { [key]: inner })
    : { ...value, [key]: inner };
};

const EDITS = {
  replace: (bad) => () => bad,
  remove: () => () => undefined,
  // Keeps a text or an object nearly right, so that it gets past the first checks.
  extend: (bad, name) => (old) =>
    isBranch(old) && !Array.isArray(old) ? { ...old, [name]: bad } : `${old}${name}`,
};

/** A way to spoil a valid value, for `spoil`. */
export const damage = fc.record({
  place: fc.noBias(fc.nat()),
  edit: fc.constantFrom('replace', 'replace', 'replace', 'replace', 'remove', 'extend'),
  bad: badValue,
  name: names,
});

/** A copy of a value that is damaged at one place, at any depth, or at one of `morePaths`. */
export const spoil = (value, { place, edit, bad, name }, morePaths = []) => {
  const paths = [...pathsIn(value), ...morePaths];
  return withValueAt(value, paths[place % paths.length], EDITS[edit](bad, name));
};
