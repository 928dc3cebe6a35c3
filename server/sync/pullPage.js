import { readHead } from '../store/history.js';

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

const unread = (db, { channel, after }, head, kind) => {
  const rows = db.selectFrom('feed').where('channel', '=', channel);
  if (!kind) return rows.where('seq', '>', after).where('seq', '<=', head.seq);
  // As a range of the index by kind. Given `kind = ?`, SQLite reads the whole channel instead.
  return rows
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

const readFeed = async (db, walks, head, { kind, limit, skip }) => {
  const found = new Map();
  const cursor = { head, read: {}, leaving: {} };
  let more = false;
  for (const walk of walks) {
    let { after } = walk;
    if (!more && after < head.seq) {
      const wanted = limit + skip.size + 1;
      const rows = await unread(db, walk, head, kind)
        .select(['seq', 'kind', 'recordId'])
        .orderBy('seq')
        .limit(wanted)
        .execute();
      for (const row of rows) {
        const key = keyOf(row.kind, row.recordId);
        const isNew = !skip.has(key);
        more = isNew && !found.has(key) && found.size >= limit;
        if (more) break;
        if (isNew)
          found.set(key, { ...row, horizon: Math.max(walk.horizon, found.get(key)?.horizon ?? 0) });
        after = row.seq;
      }
      more ||= rows.length === wanted;
      if (!more) after = head.seq;
    }
    if (!walk.isLeaving) cursor.read[walk.channel] = after;
    else if (after < head.seq) cursor.leaving[walk.channel] = { after, horizon: walk.horizon };
  }
  return { entries: [...found.values()], cursor, more };
};

/** Sorts records, given as { kind, recordId, horizon }, into those in the account's view and those gone. */
export const sortByView = async (reader, actor, entries) => {
  for (const kind of new Set(entries.map((entry) => entry.kind))) {
    await reader.preload(
      kind,
      entries.filter((entry) => entry.kind === kind).map((entry) => entry.recordId),
    );
  }
  const visible = [];
  const gone = [];
  for (const { kind, recordId, horizon = Infinity } of entries) {
    const resource = reader.resources[kind];
    const record = await reader.getStored(kind, recordId);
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
  const { entries, cursor, more } = await readFeed(reader.db, planWalks(actor, since), upTo, {
    kind,
    limit,
    skip,
  });
  return { ...(await sortByView(reader, actor, entries)), cursor, more };
};
