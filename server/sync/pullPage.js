import { sql } from 'kysely';
import { readHead } from '../store/history.js';
import districtFeed, { isDistrictChannel } from './districtFeed.js';

export const keyOf = (kind, id) => `${kind}/${id}`;

/**
 * The channels to read, in order. One that the account has left is read again from its start, to
 * take back its records. `horizon` is the newest record of the channel that the phone can hold.
 */
const planWalks = (actor, { head, read, leaving }) => {
  const joined = [...actor.channels].map((channel) => ({
    channel,
    after: read[channel] ?? 0,
    horizon: head.seq,
  }));
  const justLeft = Object.keys(read).map((channel) => [channel, { after: 0, horizon: head.seq }]);
  const left = [...Object.entries(leaving), ...justLeft]
    .filter(([channel]) => !actor.channels.has(channel))
    .map(([channel, place]) => ({ channel, ...place, isLeaving: true }));
  return [...left, ...joined];
};

// The index by kind leaves out what would make up most of it and gain little: weighings, which are
// most of their channels, and a grower's own channel, which is short.
const isIndexed = (channel, kind) => kind && kind !== 'weighings' && !channel.startsWith('grower:');
const IN_INDEX = sql`kind <> 'weighings' and substr(channel, 1, 7) <> 'grower:'`;

const unread = (db, { channel, after }, head, kind) => {
  const rows = db.selectFrom('feed').where('channel', '=', channel);
  if (!isIndexed(channel, kind)) {
    const ofAllKinds = rows.where('seq', '>', after).where('seq', '<=', head.seq);
    return kind ? ofAllKinds.where('kind', '=', kind) : ofAllKinds;
  }
  // As a range of the index by kind. Given `kind = ?`, SQLite reads the whole channel instead.
  return rows
    .where(IN_INDEX)
    .where((eb) => eb(eb.refTuple('kind', 'seq'), '>', eb.tuple(kind, after)))
    .where((eb) => eb(eb.refTuple('kind', 'seq'), '<=', eb.tuple(kind, head.seq)))
    .orderBy('kind');
};

/** Roughly how many records a cursor has still to read. */
export const countUnread = async (db, actor, cursor) => {
  let total = 0;
  for (const walk of planWalks(actor, cursor)) {
    const query = unread(db, walk, cursor.head).select((eb) => eb.fn.countAll().as('rows'));
    total += (await query.executeTakeFirstOrThrow()).rows;
  }
  return total;
};

const readRows = async (reader, walk, head, kind, count) => {
  if (walk.after === 0 && !kind && isDistrictChannel(walk.channel))
    return (await districtFeed(reader, walk.channel, head)).slice(0, count);
  return unread(reader.db, walk, head, kind)
    .select(['seq', 'kind', 'recordId'])
    .orderBy('seq')
    .limit(count)
    .execute();
};

const readFeed = async (reader, walks, head, { kind, limit, skip }) => {
  const found = new Map();
  const cursor = { head, read: {}, leaving: {} };
  let more = false;
  for (const walk of walks) {
    let { after } = walk;
    if (!more && after < head.seq) {
      const wanted = limit + skip.size + 1;
      const rows = await readRows(reader, walk, head, kind, wanted);
      for (const { seq, kind: rowKind, recordId, record } of rows) {
        const key = keyOf(rowKind, recordId);
        if (!skip.has(key)) {
          const earlier = found.get(key);
          more = !earlier && found.size >= limit;
          if (more) break;
          const horizon = Math.max(walk.horizon, earlier?.horizon ?? 0);
          found.set(key, { kind: rowKind, recordId, horizon, record });
        }
        after = seq;
      }
      more ||= rows.length === wanted;
      if (!more) after = head.seq;
    }
    if (!walk.isLeaving) cursor.read[walk.channel] = after;
    else if (after < head.seq) cursor.leaving[walk.channel] = { after, horizon: walk.horizon };
  }
  return { entries: [...found.values()], cursor, more };
};

/**
 * Sorts records into those in the account's view and those gone. Each is { kind, recordId, horizon },
 * and is loaded or comes with its `record`.
 */
export const sortByView = (reader, actor, entries) => {
  const visible = [];
  const gone = [];
  for (const { kind, recordId, horizon = Infinity, record: given } of entries) {
    const resource = reader.resources[kind];
    const record = given ?? reader.knownOf(kind).get(recordId);
    if (!record.deleted && resource.isVisible(record, actor)) visible.push({ resource, record });
    else if (record.createdSeq <= horizon) gone.push({ resource, record });
  }
  return { visible, gone };
};

/**
 * The next records that an account should add or drop after a cursor, of one `kind` or of all.
 * `skip` holds the keys of those that it already has as of `head`.
 */
export default async (reader, actor, since, { kind, limit, skip = new Set(), head }) => {
  const upTo = head ?? (await readHead(reader.db));
  const { entries, cursor, more } = await readFeed(reader, planWalks(actor, since), upTo, {
    kind,
    limit,
    skip,
  });
  await reader.preloadEach(entries.filter(({ record }) => !record));
  return { cursor, more, ...sortByView(reader, actor, entries) };
};
