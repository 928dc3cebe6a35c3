import { applyChange, inputFieldsOf, referencesOf, withInitials } from '@tea-grower/domain/changes';
import kinds from '@tea-grower/domain/records/index';
import { createBlockers } from '@tea-grower/domain/wire';
import { idsMadeBy, isFinallyRefused, isRefused, needsAttention } from './entries.js';

const WAITING = { state: 'waiting' };
const HELD = { state: 'held' };
const GRAVITY = ['waiting', 'held', 'refused'];

const graver = (a, b) => (a && GRAVITY.indexOf(a.state) >= GRAVITY.indexOf(b.state) ? a : b);

export const withoutMark = ({ sync, ...record }) => record;

const marked = (record, sync) => record && { ...record, sync };

/**
 * What the queue makes of the server's records. For each record with unsent changes it has `listed`,
 * with all of them applied, and `counted`, without the refused ones. Either is null for no record.
 */
export default class Overlay {
  /** The entries in order. */
  entries = [];

  attention = [];

  #byKind = new Map();

  #blockers = createBlockers();

  // Records that exist only through a refused change.
  #uncounted = new Set();

  #stored;

  #user;

  /** `stored(kind, id)` finds a record as the server last sent it. */
  constructor(stored, user) {
    this.#stored = stored;
    this.#user = user;
  }

  /** A kind's overlaid records by id, in a wrapper that is replaced whenever they change. */
  of(kindName) {
    return this.#byKind.get(kindName);
  }

  #shown(kindName, id) {
    const overlaid = this.of(kindName)?.byId.get(id);
    if (overlaid) return overlaid;
    const record = this.#stored(kindName, id);
    return { listed: record, counted: record, entries: [] };
  }

  find(kindName, id) {
    return this.#shown(kindName, id).listed ?? undefined;
  }

  counted(kindName, id) {
    return this.#shown(kindName, id).counted ?? undefined;
  }

  entriesOf(kindName, id) {
    return this.#shown(kindName, id).entries;
  }

  /** Runs a change through its kind's rules, which may throw. */
  apply({ kind: kindName, op, id, fields, madeAt }, before) {
    const kind = kinds[kindName];
    const refs = referencesOf(inputFieldsOf(kind, op), fields).map((reference) => [
      reference.field,
      this.find(reference.kind, reference.id),
    ]);
    const user = this.counted('users', this.#user.id) ?? this.#user;
    const context = { user, now: madeAt, madeAt, refs: Object.fromEntries(refs) };
    return applyChange(kind, { op, id }, fields, before && withoutMark(before), context);
  }

  // The rules may refuse what they once allowed, as when the server's copy already has this change.
  #replay(entry, before) {
    const { kind, op, id, fields, record, spawned } = entry;
    if (op === 'delete') return { record: isRefused(entry) ? before : null };
    if (op === 'create' && (before || record)) return { record: before ?? record };
    if (op !== 'create' && !before) return { record, spawned };
    try {
      return this.apply(entry, before);
    } catch {
      return { record: before ?? withInitials(kinds[kind].fields, { ...fields, id }) };
    }
  }

  #markOf(entry) {
    const isHeld = this.#blockers.holds(entry);
    if (!isHeld && !needsAttention(entry)) return WAITING;
    this.#blockers.add(entry, isFinallyRefused(entry));
    if (!needsAttention(entry)) return HELD;
    return { state: isRefused(entry) ? 'refused' : 'held', problem: entry.problem };
  }

  #show(kindName, id, shown) {
    const byId = this.of(kindName)?.byId ?? new Map();
    this.#byKind.set(kindName, { byId: byId.set(id, shown) });
  }

  /** Lays the queue's next entry over the rest. */
  add(entry) {
    const { kind, id } = entry;
    const mark = this.#markOf(entry);
    const before = this.#shown(kind, id);
    const listed = this.#replay(entry, before.listed);
    const followsRefusal = before.entries.some(isRefused);
    const restsOnRefusal = !before.counted && (followsRefusal || this.#uncounted.has(id));
    const isCounted = !isRefused(entry) && !restsOnRefusal;
    let counted = { record: before.counted };
    if (isCounted) counted = followsRefusal ? this.#replay(entry, before.counted) : listed;
    else idsMadeBy(entry).forEach((madeId) => this.#uncounted.add(madeId));

    this.#show(kind, id, {
      listed: marked(listed.record, graver(before.listed?.sync, mark)),
      counted: isCounted ? marked(counted.record, mark) : before.counted,
      entries: [...before.entries, entry],
    });
    if (listed.spawned && !this.#stored(kind, listed.spawned.id)) {
      this.#show(kind, listed.spawned.id, {
        listed: marked(listed.spawned, mark),
        counted: marked(counted.spawned, mark),
        entries: [],
      });
    }
    this.entries.push(entry);
    if (needsAttention(entry)) this.attention = [...this.attention, entry];
  }
}
