import { dayOf } from '@tea-grower/domain/calendar';
import { CLOCK_TOLERANCE_MS } from '@tea-grower/domain/wire';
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

/** A row remembers a wrong clock, which may be right again by the time that it is resent. */
export const journalRow = (entry, seq, serverNow, phoneNow) => {
  const { kind, op, id, key, madeAt, fields } = entry;
  const clockErrorMs = Math.max(Math.abs(phoneNow - serverNow), Date.parse(madeAt) - serverNow);
  const doubted = entry.doubted || (!entry.resent && clockErrorMs > CLOCK_TOLERANCE_MS);
  return { kind, op, id, key, madeAt, doubted, fields, seq };
};

export const pruneJournal = (disk) => {
  const isOld = (name) => Number(name.slice(JOURNAL.length)) < disk.meta.journalDay - JOURNAL_DAYS;
  return disk.drop(disk.names(JOURNAL).filter(isOld));
};
