import { countEntries, readEntries } from '../store/feed.js';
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

/** Roughly how many records a cursor has still to read. */
export const countUnread = async (db, actor, cursor) => {
  let total = 0;
  for (const { channel, after } of planWalks(actor, cursor))
    total += await countEntries(db, { channel, after, upTo: cursor.head.seq });
  return total;
};

const readWalk = async (reader, { channel, after }, head, kind, count) =>
  after === 0 && !kind && isDistrictChannel(channel)
    ? (await districtFeed(reader, channel, head)).slice(0, count)
    : readEntries(reader.db, { channel, after, upTo: head.seq, kind }, count);

const readFeed = async (reader, walks, head, { kind, limit, skip }) => {
  const found = new Map();
  const cursor = { head, read: {}, leaving: {} };
  let more = false;
  for (const walk of walks) {
    let { after } = walk;
    if (!more && after < head.seq) {
      const wanted = limit + skip.size + 1;
      const unread = await readWalk(reader, walk, head, kind, wanted);
      for (const { seq, kind: entryKind, recordId, record } of unread) {
        const key = keyOf(entryKind, recordId);
        if (!skip.has(key)) {
          const earlier = found.get(key);
          more = !earlier && found.size >= limit;
          if (more) break;
          const horizon = Math.max(walk.horizon, earlier?.horizon ?? 0);
          found.set(key, { kind: entryKind, recordId, horizon, record });
        }
        after = seq;
      }
      more ||= unread.length === wanted;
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
