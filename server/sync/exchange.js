import cachedBy from '../../domain/cachedBy.js';
import { isBuyer } from '../../domain/roles.js';
import describeProblem from '../../domain/describeProblem.js';
import { changedFields } from '../../domain/sameValue.js';
import { APP_MARK, CLOCK_TOLERANCE_MS, idsAtStake, packRows } from '../../domain/wire.js';
import { loadActor, requireActive } from '../accounts/actor.js';
import { readHead } from '../store/history.js';
import { mayDeliver } from './applyBatch.js';
import batchWriter from './batchWriter.js';
import { openCursor, sealCursor } from './cursor.js';
import noteEmptiedQueue from './noteEmptiedQueue.js';
import pullPage, { countUnread, keyOf, sortByView } from './pullPage.js';

const writerOf = cachedBy(batchWriter);

const LOST_CURSOR = ['history_restored', 'cursor_invalid'];

/** Groups { resource, record } by kind. Nothing is undefined, so that it stays off the wire. */
const byKind = (entries, convert, finish = (items) => items) => {
  if (entries.length === 0) return undefined;
  const groups = {};
  for (const entry of entries) (groups[entry.resource.name] ??= []).push(convert(entry));
  return Object.fromEntries(Object.entries(groups).map(([kind, items]) => [kind, finish(items)]));
};

const touchedBy = (reader, applied) => {
  const touched = new Map();
  for (const change of applied) {
    const { kind } = change;
    const ids = reader.resources[kind].kind.actions?.[change.op]?.spawn
      ? idsAtStake(change)
      : [change.id];
    ids.forEach((recordId) => touched.set(keyOf(kind, recordId), { kind, recordId }));
  }
  return touched;
};

/** One round trip: applies a phone's changes, then answers with their results and what is new. */
export default async (store, sender, request, log) => {
  const { changes, clock, limit, resent } = request;
  if (!changes.some((change) => mayDeliver(sender, change))) requireActive(sender);

  let since;
  try {
    since = await openCursor(store, sender.id, request.cursor);
  } catch (error) {
    if (LOST_CURSOR.includes(error.code)) return { app: APP_MARK, now: Date.now(), restored: true };
    throw error;
  }

  // What is resent was made long before this request, so only its own mark says anything.
  const clockWrong = !resent && Math.abs(Date.now() - clock) > CLOCK_TOLERANCE_MS;
  const delivery = { queued: true, clockWrong, resent };
  const { unsaved, tx } =
    changes.length > 0
      ? await writerOf(store)({ userId: sender.id, changes, delivery, log })
      : { unsaved: [] };
  const unsavedIndexes = new Set(unsaved.map(({ index }) => index));
  const applied = changes.filter((_, index) => !unsavedIndexes.has(index));

  // Nothing sent may be older than the cursor claims. So the head is read before any record, or
  // is the one at which the batch left the records that it knows.
  const head = tx ? { seq: tx.seq, epoch: tx.epoch } : await readHead(store.db);
  if (isBuyer(sender) && !request.unsent && unsaved.every(({ state }) => state === 'refused')) {
    await noteEmptiedQueue(store, sender.id, head.epoch);
  }
  const reader = store.read(tx);
  const actor = await loadActor(reader, sender.id);
  const touched = touchedBy(reader, applied);
  await reader.preloadEach(touched.values());
  const saved = sortByView(reader, actor, [...touched.values()]);
  const page =
    actor.status === 'active'
      ? await pullPage(reader, actor, since, { limit, head, skip: new Set(touched.keys()) })
      : { visible: [], gone: [], cursor: { ...since, head } };

  const sentFields = new Map(
    applied
      .filter(({ op }) => op === 'create')
      .map(({ kind, id, fields }) => [keyOf(kind, id), fields]),
  );
  const show = ({ resource, record }) => resource.show(record, actor);
  const showWithoutEcho = (entry) => {
    const { resource, record } = entry;
    const sent = sentFields.get(keyOf(resource.name, record.id)) ?? {};
    return Object.assign(changedFields(sent, show(entry)), { id: record.id });
  };
  const locate = ({ resource, record }) => [record.id, resource.kind.shelf?.(record) ?? null];
  // An older app may have no sentence of its own for a code.
  const explain = (result) => ({
    ...result,
    message: result.code && describeProblem(result, actor.language),
  });
  const cursor = await sealCursor(store, sender.id, page.cursor);

  return {
    app: APP_MARK,
    now: Date.now(),
    unsaved: unsaved.length > 0 ? unsaved.map(explain) : undefined,
    saved: byKind(saved.visible, showWithoutEcho, packRows),
    records: byKind(page.visible, show, packRows),
    deleted: byKind([...saved.gone, ...page.gone], locate),
    cursor: cursor === request.cursor ? undefined : cursor,
    more: page.more || undefined,
    suspended: actor.status !== 'active' || undefined,
    left: request.count && page.more ? await countUnread(store.db, actor, page.cursor) : undefined,
  };
};
