import shapeRecords from './shapeRecords.js';

const SYNC_COLUMNS = {
  seq: { storage: 'integer' },
  createdSeq: { storage: 'integer' },
  createdBy: { storage: 'text' },
  fingerprint: { storage: 'text' },
  deleted: { storage: 'boolean', initial: false },
};

/** Joins a kind of record to the server's rules for it. docs/architecture.md lists the rules. */
export default (kind, rules) => {
  const columns = { ...kind.fields, ...rules.internal, ...SYNC_COLUMNS };
  const publicPartOf = shapeRecords(kind.fields).complete;
  const channelsOf = (record) => [...new Set(rules.audience(record))].filter(Boolean);
  return {
    ...rules,
    kind,
    name: kind.name,
    path: `/${kind.name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`,
    columns,
    ...shapeRecords(columns),
    channelsOf,
    isVisible: (record, actor) => rules.audience(record).some((name) => actor.channels.has(name)),
    /** The record as an account is shown it, with no internal fields. */
    show: (record, actor) => Object.assign(publicPartOf(record), rules.conceal?.(record, actor)),
  };
};
