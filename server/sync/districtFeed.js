import { Lru } from 'toad-cache';
import cachedBy from '../../domain/cachedBy.js';

/*
 * Thousands of growers download the same centres, services and inspectors, so a process keeps them.
 * None can be stale: each is kept under its row of the feed, which the record's next change deletes.
 * Only a restore uses a row's number again, and that begins an epoch.
 */
const RECORDS_KEPT = 5000;

const shelfOf = cachedBy(() => ({}));

const isShared = ({ channel }) => channel.startsWith('districtGrowers:');

/** Gives a reader the records that some rows of the feed name, from memory if it can. */
export default async (reader, epoch, rows) => {
  const shelf = shelfOf(reader.db);
  if (shelf.epoch !== epoch) Object.assign(shelf, { epoch, bySeq: new Lru(RECORDS_KEPT) });
  const { bySeq } = shelf;

  const missing = rows.filter((row) => {
    const kept = isShared(row) && bySeq.get(row.seq);
    const isKept = kept && kept.record.id === row.recordId && kept.channels.includes(row.channel);
    if (isKept) reader.knownOf(row.kind).set(row.recordId, kept.record);
    return !isKept;
  });
  await reader.preloadEach(missing);

  for (const { kind, recordId } of missing.filter(isShared)) {
    const record = await reader.getStored(kind, recordId);
    bySeq.set(record.seq, { record, channels: reader.resources[kind].channelsOf(record) });
  }
};
