import { fromUnits, toUnits } from '../../domain/decimal.js';
import { initialOf } from '../../domain/parseFields.js';
import compileObject from '../compileObject.js';

const CODECS = {
  boolean: { encode: Number, decode: Boolean },
  json: { encode: (value) => JSON.stringify(value), decode: (text) => JSON.parse(text) },
  units: { encode: toUnits, decode: fromUnits },
};

/** Copies the named values of an object, and encodes or decodes those not stored as they are. */
const converter = (columns, names, direction) => {
  const converts = names.map((name) => {
    const { storage, places } = columns[name] ?? {};
    const convert = CODECS[storage]?.[direction];
    return convert && ((value) => ((value ?? null) === null ? value : convert(value, places)));
  });
  const codeOf = (value, index) => (converts[index] ? `scope[${index}](${value})` : value);
  return compileObject(names, codeOf, converts);
};

/** The functions that turn a kind's records into rows and back, given its columns. */
export default (columns) => {
  const names = ['id', ...Object.keys(columns)];
  const initials = [null, ...Object.values(columns).map(initialOf)];
  const toRow = converter(columns, names, 'encode');
  return {
    /** A copy with every column and nothing else. Those not given have their initial value. */
    complete: compileObject(names, (value, index) => `${value} ?? scope[${index}]`, initials),
    toRow,
    fromRow: converter(columns, names, 'decode'),
    /** As `fromRow`, for rows that have only some columns. */
    fromRowOf: (someNames) => converter(columns, someNames, 'decode'),
    /** As `toRow`, for only the values that are given. */
    toColumns: (values) => {
      const row = toRow(values);
      return Object.fromEntries(
        Object.keys(values).map((name) => [name, row[name] ?? values[name]]),
      );
    },
  };
};
