import { inputFieldsOf, parseChange, referencesOf } from '@tea-grower/domain/changes';
import Problem from '@tea-grower/domain/Problem';
import kinds from '@tea-grower/domain/records/index';
import { changedFields, sameValue } from '@tea-grower/domain/sameValue';
import { CLOCK_TOLERANCE_MS } from '@tea-grower/domain/wire';
import { foldCorrections, isCorrectable } from './queue/corrections.js';
import { discardedWith, isFinallyRefused, isRefused, UNTRIED } from './queue/entries.js';
import { withoutMark } from './queue/Overlay.js';
import Edits from './storage/Edits.js';
import { DRAFTS, QUEUE } from './storage/layout.js';

// Left empty, these would take the time at which the server received the record.
const SAVE_TIME_FIELDS = ['at', 'createdAt'];

const withSaveTime = (kind, input, madeAt) => {
  const empty = SAVE_TIME_FIELDS.filter((name) => kind.fields[name] && !input[name]);
  return { ...input, ...Object.fromEntries(empty.map((name) => [name, madeAt])) };
};

/** The ways to change records. Each resolves once its queue entry is on disk. */
export default ({ replica, newId, now, onQueued }) => {
  const timeNow = () => new Date(now()).toISOString();

  const existing = (kindName, id) => {
    const record = replica.overlay.find(kindName, id);
    if (!record) throw new Problem('not_found');
    return withoutMark(record);
  };

  const checkReferences = ({ kind, op, fields }) => {
    const unknown = referencesOf(inputFieldsOf(kinds[kind], op), fields).find(
      (to) => !to.unseen && !kinds[to.kind].shelf && !replica.overlay.find(to.kind, to.id),
    );
    if (unknown) throw new Problem('reference_unknown', { field: unknown.field });
  };

  const outcomeOf = (change, before) => {
    checkReferences(change);
    return replica.overlay.apply(change, before);
  };

  // Nothing can truly be made before the last sync. A void's date is its licence, so it is also
  // held against what was saved since.
  const isDoubted = ({ op, madeAt }) => {
    const isLater = (time) => Date.parse(time) - Date.parse(madeAt) > CLOCK_TOLERANCE_MS;
    return (
      isLater(replica.disk.meta.lastSyncAt) ||
      (op === 'void' && replica.overlay.entries.some((entry) => isLater(entry.madeAt)))
    );
  };

  const enqueue = async (change, { record, spawned = null }, edits = new Edits()) => {
    const seq = replica.disk.meta.nextSeq;
    const entry = {
      ...change,
      key: newId(),
      seq,
      doubted: isDoubted(change),
      record,
      spawned,
      resent: false,
      ...UNTRIED,
    };
    const earlier = replica.overlay.entriesOf(change.kind, change.id);
    if (earlier.some(isCorrectable)) {
      edits.put(QUEUE, entry.key, entry);
      foldCorrections([...earlier, entry], edits);
      // Doing a refused action or deletion again takes its place.
      earlier
        .filter((other) => isCorrectable(other) && other.op === change.op)
        .forEach(({ key }) => edits.remove(QUEUE, key));
      await replica.commit(edits, { nextSeq: seq + 1 });
    } else {
      await replica.append(entry, edits);
    }
    onQueued();
    return replica.overlay.find(change.kind, change.id);
  };

  const create = (kind, input, { draft } = {}) => {
    const madeAt = timeNow();
    const id = input.id ?? newId();
    const read = (time) =>
      parseChange(
        kinds[kind],
        { op: 'create', fields: withSaveTime(kinds[kind], input, time) },
        null,
        madeAt,
      );
    const [first] = replica.overlay.entriesOf(kind, id);
    if (first?.op === 'create' && sameValue(first.fields, read(first.madeAt))) {
      return replica.overlay.find(kind, id);
    }
    if (first || replica.overlay.find(kind, id)) throw new Problem('id_conflict');
    const change = { kind, op: 'create', id, madeAt, fields: read(madeAt) };
    return enqueue(change, outcomeOf(change), draft && new Edits().remove(DRAFTS, draft));
  };

  // The server has never held this record, so even its fixed fields may change.
  const correctCreate = (refused, input) => {
    const { kind, id, madeAt } = refused;
    const edits = replica.overlay.entriesOf(kind, id).filter(({ op }) => op === 'update');
    const sent = Object.assign({}, refused.fields, ...edits.map(({ fields }) => fields));
    const asked = withSaveTime(kinds[kind], { ...sent, ...input }, sent.at ?? madeAt);
    const fields = parseChange(kinds[kind], { op: 'create', fields: asked }, null, timeNow());
    const change = { kind, op: 'update', id, madeAt, fields: changedFields(sent, fields) };
    return enqueue(change, outcomeOf({ ...refused, fields }));
  };

  const update = (kind, id, input) => {
    const refused = replica.overlay.entriesOf(kind, id).find(isRefused);
    if (refused?.op === 'create') return correctCreate(refused, input);
    const before = existing(kind, id);
    const madeAt = timeNow();
    const fields = parseChange(kinds[kind], { op: 'update', fields: input }, before, madeAt);
    if (Object.keys(fields).length === 0 && refused?.op !== 'update') {
      return replica.overlay.find(kind, id);
    }
    const change = { kind, op: 'update', id, madeAt, fields };
    return enqueue(change, outcomeOf(change, before));
  };

  const act = (kind, id, op, input = {}) => {
    const before = replica.overlay.counted(kind, id) ?? existing(kind, id);
    const madeAt = timeNow();
    const fields = parseChange(kinds[kind], { op, fields: input }, before, madeAt);
    const change = { kind, op, id, madeAt, fields };
    return enqueue(change, outcomeOf(change, before));
  };

  const remove = async (kind, id) => {
    const record = existing(kind, id);
    await enqueue({ kind, op: 'delete', id, madeAt: timeNow(), fields: {} }, { record });
    return record;
  };

  /** Sends a refused or failing entry again as it is. */
  const retry = async (key) => {
    const entry = replica.rowsOf(QUEUE).get(key);
    if (!entry?.outcome) return;
    const again = { ...entry, ...UNTRIED, key: isFinallyRefused(entry) ? newId() : key };
    await replica.commit(new Edits().remove(QUEUE, key).put(QUEUE, again.key, again));
    onQueued();
  };

  /** Gives up a refused or failing entry. The user is first told what goes with it. */
  const discard = async (key) => {
    const entry = replica.rowsOf(QUEUE).get(key);
    if (!entry?.outcome) return;
    const dropped = discardedWith(entry, replica.overlay.entries);
    await replica.commit(dropped.reduce((edits, one) => edits.remove(QUEUE, one.key), new Edits()));
    onQueued();
  };

  const transacted = Object.entries({ create, update, act, remove, retry, discard }).map(
    ([name, operation]) => [name, (...input) => replica.transact(() => operation(...input))],
  );
  return { ...Object.fromEntries(transacted), newId };
};
