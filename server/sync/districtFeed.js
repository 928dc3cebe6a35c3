import cachedBy from '../../domain/cachedBy.js';
import { readEntries } from '../store/feed.js';

/*
 * Thousands of growers begin by downloading the same centres, services and inspectors, so a process
 * keeps each district's channel. It cannot be stale: any change to one of its records adds an entry to
 * the channel, which is looked for on every use. Only a restore uses an entry's number again, and that
 * begins an epoch.
 */
const shelfOf = cachedBy(() => ({}));

export const isDistrictChannel = (channel) => channel.startsWith('districtGrowers:');

const load = async (reader, channel, upTo) => {
  const entries = await readEntries(reader.db, { channel, upTo });
  await reader.preloadEach(entries);
  return entries.map(({ seq, kind, recordId }) => {
    const record = reader.knownOf(kind).get(recordId);
    // One that has left the channel changes without a sign in it.
    const isInChannel = reader.resources[kind].channelsOf(record).includes(channel);
    return { seq, kind, recordId, record: isInChannel ? record : undefined };
  });
};

/** A district channel's entries up to `head`, in order. Most come with their `record`. */
export default async (reader, channel, head) => {
  const shelf = shelfOf(reader.db);
  if (shelf.epoch !== head.epoch) Object.assign(shelf, { epoch: head.epoch, byChannel: new Map() });
  const { byChannel } = shelf;

  const kept = byChannel.get(channel);
  const hasChanged = async () =>
    (await readEntries(reader.db, { channel, after: kept.upTo }, 1)).length > 0;
  if (kept && !(await hasChanged())) return kept.entries.filter(({ seq }) => seq <= head.seq);

  const entries = await load(reader, channel, head.seq);
  byChannel.set(channel, { upTo: head.seq, entries });
  return entries;
};
