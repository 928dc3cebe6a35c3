import { sql } from 'kysely';

/*
 * The feed has an entry, { seq, kind, recordId }, for each record on each of its channels. A row holds
 * one, and in `earlier` may hold those that one transaction put just before it on that channel. So a
 * batch of weighings adds about one row for each, and not four.
 */

// Few enough that a row fits in a page of SQLite's tree, and is quick to write again.
const ENTRIES_IN_ROW = 16;
const ROWS_AT_ONCE = 250;

// The index by kind leaves out what would make up most of it and gain little: weighings, which are
// most of their channels, and a grower's own channel, which is short. Only those share rows.
const isIndexed = (channel, kind) => kind !== 'weighings' && !channel.startsWith('grower:');
const IN_INDEX = sql`kind <> 'weighings' and substr(channel, 1, 7) <> 'grower:'`;

const rowOf = (channel, entries) => {
  const { seq, kind, recordId } = entries.at(-1);
  const others = entries.slice(0, -1).map((entry) => [entry.seq, entry.kind, entry.recordId]);
  const earlier = others.length > 0 ? JSON.stringify(others) : null;
  return { channel, seq, kind, lastId: recordId, size: entries.length, earlier };
};

const entriesOf = (row) => [
  ...(row.earlier ? JSON.parse(row.earlier) : []).map(([seq, kind, recordId]) => ({
    seq,
    kind,
    recordId,
  })),
  { seq: row.seq, kind: row.kind, recordId: row.lastId },
];

const rowsOn = (db, channel) => db.selectFrom('feed').where('channel', '=', channel);

const ENTRY_COLUMNS = ['seq', 'kind', 'lastId', 'earlier'];

/** The rows for a channel's newest entries, which are given in order. */
export const feedRowsOf = (channel, entries) => {
  const runs = [];
  let room = 0;
  for (const entry of entries) {
    const standsAlone = isIndexed(channel, entry.kind);
    if (standsAlone || room === 0) {
      runs.push([]);
      room = standsAlone ? 1 : ENTRIES_IN_ROW;
    }
    runs.at(-1).push(entry);
    room -= 1;
  }
  return runs.map((run) => rowOf(channel, run));
};

/** Takes the entry numbered `seq`, which is of a `kind`, off some channels. */
export const removeEntry = async (db, channels, { seq, kind }) => {
  for (const channel of channels) {
    const [row] = isIndexed(channel, kind)
      ? []
      : await rowsOn(db, channel)
          .select(ENTRY_COLUMNS)
          .where('seq', '>=', seq)
          .orderBy('seq')
          .limit(1)
          .execute();
    const rest = row ? entriesOf(row).filter((entry) => entry.seq !== seq) : [];
    const place = (eb) => eb.and({ channel, seq: row?.seq ?? seq });
    if (rest.length === 0) await db.deleteFrom('feed').where(place).execute();
    else await db.updateTable('feed').set(rowOf(channel, rest)).where(place).execute();
  }
};

const rowsBetween = (db, { channel, after, upTo, kind }) => {
  if (kind && isIndexed(channel, kind)) {
    // As a range of the index by kind. Given `kind = ?`, SQLite reads the whole channel instead.
    return rowsOn(db, channel)
      .where(IN_INDEX)
      .where((eb) => eb(eb.refTuple('kind', 'seq'), '>', eb.tuple(kind, after)))
      .where((eb) => eb(eb.refTuple('kind', 'seq'), '<=', eb.tuple(kind, upTo)))
      .orderBy('kind');
  }
  const rows = rowsOn(db, channel).where('seq', '>', after).where('seq', '<=', upTo);
  return kind ? rows.where((eb) => eb('kind', '=', kind).or('size', '>', 1)) : rows;
};

/**
 * Up to `count` entries of a `channel`, in order: those after the number `after`, of one `kind` or of
 * all. `upTo` is a number at which a transaction ended, so no row lies across it.
 */
export const readEntries = async (
  db,
  { channel, after = 0, upTo = Number.MAX_SAFE_INTEGER, kind },
  count = Infinity,
) => {
  const entries = [];
  const limit = Math.min(count, ROWS_AT_ONCE);
  for (let from = after, more = true; more;) {
    const rows = await rowsBetween(db, { channel, after: from, upTo, kind })
      .select(ENTRY_COLUMNS)
      .orderBy('seq')
      .limit(limit)
      .execute();
    for (const row of rows) {
      for (const entry of entriesOf(row))
        if (entry.seq > from && (!kind || entry.kind === kind)) entries.push(entry);
      if (entries.length >= count) return entries.slice(0, count);
    }
    more = rows.length === limit;
    from = rows.at(-1)?.seq;
  }
  return entries;
};

/** About as many as `readEntries` would give: a row that is partly read counts whole. */
export const countEntries = async (db, range) => {
  const query = rowsBetween(db, range).select((eb) => eb.fn.sum('size').as('total'));
  return (await query.executeTakeFirstOrThrow()).total ?? 0;
};
