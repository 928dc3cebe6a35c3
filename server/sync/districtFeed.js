import cachedBy from '../../domain/cachedBy.js';

/*
 * Thousands of growers begin by downloading the same centres, services and inspectors, so a process
 * keeps each district's channel. It cannot be stale: any change to one of its records adds a row to
 * the channel, which is looked for on every use. Only a restore uses a row's number again, and that
 * begins an epoch.
 */
const shelfOf = cachedBy(() => ({}));

export const isDistrictChannel = (channel) => channel.startsWith('districtGrowers:');

const rowsOf = (db, channel) =>
  db.selectFrom('feed').select(['seq', 'kind', 'recordId']).where('channel', '=', channel);

const load = async (reader, channel, upTo) => {
  const rows = await rowsOf(reader.db, channel).where('seq', '<=', upTo).orderBy('seq').execute();
  await reader.preloadEach(rows);
  return rows.map(({ seq, kind, recordId }) => {
    const record = reader.knownOf(kind).get(recordId);
    // One that has left the channel changes without a sign in it.
    const isInChannel = reader.resources[kind].channelsOf(record).includes(channel);
    return { seq, kind, recordId, record: isInChannel ? record : undefined };
  });
};

/** A district channel's rows of the feed up to `head`, in order. Most come with their `record`. */
export default async (reader, channel, head) => {
  const shelf = shelfOf(reader.db);
  if (shelf.epoch !== head.epoch) Object.assign(shelf, { epoch: head.epoch, byChannel: new Map() });
  const { byChannel } = shelf;

  const kept = byChannel.get(channel);
  const hasChanged = () =>
    rowsOf(reader.db, channel).where('seq', '>', kept.upTo).limit(1).executeTakeFirst();
  if (kept && !(await hasChanged())) return kept.rows.filter(({ seq }) => seq <= head.seq);

  const rows = await load(reader, channel, head.seq);
  byChannel.set(channel, { upTo: head.seq, rows });
  return rows;
};
