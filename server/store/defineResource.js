import { withInitials } from '../../domain/changes.js';
import { fromUnits, toUnits } from '../../domain/decimal.js';

const SYNC_COLUMNS = {
  seq: { storage: 'integer' },
  createdSeq: { storage: 'integer' },
  createdBy: { storage: 'text' },
  fingerprint: { storage: 'text' },
  deleted: { storage: 'boolean', initial: false },
};

const CODECS = {
  boolean: { encode: Number, decode: Boolean },
  json: { encode: (value) => JSON.stringify(value), decode: (text) => JSON.parse(text) },
  units: { encode: toUnits, decode: fromUnits },
};

const converter = (columns, direction) => {
  const coded = Object.entries(columns).filter(([, { storage }]) => CODECS[storage]);
  return (source) => {
    const target = { ...source };
    for (const [name, { storage, places }] of coded) {
      const value = source[name];
      if (value !== undefined && value !== null)
        target[name] = CODECS[storage][direction](value, places);
    }
    return target;
  };
};

/** Joins a kind of record to the server's rules for it. docs/architecture.md lists the rules. */
export default (kind, rules) => {
  const columns = { ...kind.fields, ...rules.internal, ...SYNC_COLUMNS };
  const channelsOf = (record) => [...new Set(rules.audience(record))].filter(Boolean);
  return {
    ...rules,
    kind,
    name: kind.name,
    path: `/${kind.name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`,
    columns,
    toRow: converter(columns, 'encode'),
    fromRow: converter(columns, 'decode'),
    channelsOf,
    isVisible: (record, actor) => rules.audience(record).some((name) => actor.channels.has(name)),
    /** The record as an account is shown it, with no internal fields. */
    show: (record, actor) => {
      const shown = withInitials(kind.fields, record);
      return Object.assign(shown, rules.conceal?.(record, actor));
    },
  };
};
