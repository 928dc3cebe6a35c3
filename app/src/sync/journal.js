import { dayOf } from '@tea-grower/domain/calendar';
import { JOURNAL } from './storage/layout.js';

/*
 * The journal keeps acknowledged changes, to send again if the server is restored from a backup.
 * Its age is counted in days on which the phone synced, so a clock that leaps costs one day.
 */

export const JOURNAL_DAYS = 30;

/** The `meta` fields that move the journal on to the day of a reply. */
export const journalClock = ({ journalDay, serverDay }, serverNow) => ({
  journalDay: journalDay + (dayOf(serverNow) === serverDay ? 0 : 1),
  serverDay: dayOf(serverNow),
});

export const journalRow = ({ kind, op, id, key, madeAt, fields }, seq) => ({
  kind,
  op,
  id,
  key,
  madeAt,
  fields,
  seq,
});

export const pruneJournal = (disk) => {
  const isOld = (name) => Number(name.slice(JOURNAL.length)) < disk.meta.journalDay - JOURNAL_DAYS;
  return disk.drop(disk.names(JOURNAL).filter(isOld));
};
