import kinds from '@tea-grower/domain/records/index';
import { mayPassLater, unpackRows } from '@tea-grower/domain/wire';
import { journalClock, journalRow, pruneJournal } from './journal.js';
import { foldCorrections } from './queue/corrections.js';
import Edits from './storage/Edits.js';
import { JOURNAL, QUEUE } from './storage/layout.js';
import storeRecords from './storeRecords.js';

// A newer server may send kinds that this app does not know.
const knownKinds = (byKind = {}) => Object.entries(byKind).filter(([kind]) => kinds[kind]);

const recordsIn = (byKind) =>
  knownKinds(byKind).flatMap(([kind, runs]) =>
    unpackRows(runs).map((record) => ({ kind, record })),
  );

const deletionsIn = (byKind) =>
  knownKinds(byKind).flatMap(([kind, pairs]) => pairs.map(([id, shelf]) => ({ kind, id, shelf })));

/** The server leaves out what the phone sent in a create. */
const savedRecordsIn = (reply, applied) => {
  const creates = applied.filter(({ op }) => op === 'create');
  const sent = new Map(creates.map(({ kind, id, fields }) => [`${kind}/${id}`, fields]));
  return recordsIn(reply.saved).map(({ kind, record }) => ({
    kind,
    record: { ...sent.get(`${kind}/${record.id}`), ...record },
  }));
};

/** Adds to `edits` why an entry was not saved, unless it was discarded meanwhile. */
export const noteUnsaved = (
  replica,
  sent,
  { state, code = 'server_failed', field, params, message },
  edits,
) => {
  const entry = replica.rowsOf(QUEUE).get(sent.key);
  if (!entry || state === 'held') return;
  // What the server once accepted is not the author's to correct: it awaits another phone's part.
  const isEarly = entry.resent && mayPassLater({ code });
  const outcome = isEarly ? 'failed' : state;
  const problem = isEarly ? { code: 'awaits_other_phone' } : { code, field, params, message };
  const noted = { ...entry, outcome, problem, tries: entry.tries + 1, unsure: false };
  edits.put(QUEUE, entry.key, noted);
  const ofRecord = replica.overlay.entriesOf(entry.kind, entry.id);
  foldCorrections([noted, ...ofRecord.slice(ofRecord.indexOf(entry) + 1)], edits);
};

const metaAfter = (meta, reply, phoneNow) => {
  const serverNow = new Date(reply.now);
  const isWhole = !reply.more && !reply.suspended;
  return {
    ...journalClock(meta, serverNow),
    clockOffsetMs: phoneNow - serverNow.getTime(),
    cursor: reply.cursor ?? meta.cursor,
    ...(isWhole && {
      firstDownloadDone: true,
      lastSyncAt: serverNow.toISOString(),
      recovery: meta.recovery && 'sweep',
    }),
  };
};

/**
 * Stores the answer to a batch: records, acknowledgements, journal and cursor together.
 * Returns the number of records in its page, and those of them that are news.
 */
export default async (replica, batch, reply, phoneNow) => {
  const { meta } = replica.disk;
  const unsaved = new Map((reply.unsaved ?? []).map((result) => [batch[result.index], result]));
  const applied = batch.filter((entry) => !unsaved.has(entry));
  const page = recordsIn(reply.records);
  const records = [...savedRecordsIn(reply, applied), ...page];

  const edits = new Edits();
  const arrivals = await storeRecords(
    replica,
    { records, deleted: deletionsIn(reply.deleted) },
    edits,
  );
  const next = { ...metaAfter(meta, reply, phoneNow), nextSeq: meta.nextSeq + applied.length };
  applied.forEach((entry, index) => {
    const seq = entry.resent ? entry.seq : meta.nextSeq + index;
    edits.put(JOURNAL + next.journalDay, entry.key, journalRow(entry, seq, reply.now, phoneNow));
    edits.remove(QUEUE, entry.key);
  });
  unsaved.forEach((result, entry) => noteUnsaved(replica, entry, result, edits));
  await replica.commit(edits, next);
  await pruneJournal(replica.disk);
  await replica.loadHeld();

  const fromOthers = new Set(page.map(({ record }) => record));
  const isRoutine = meta.firstDownloadDone && !meta.recovery;
  return {
    received: page.length,
    arrivals: isRoutine ? arrivals.filter(({ record }) => fromOthers.has(record)) : [],
  };
};
