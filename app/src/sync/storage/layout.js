import kinds from '@tea-grower/domain/records/index';

// The names in an account's store. docs/sync.md describes what each holds.

export const LAYOUT_VERSION = 1;

export const META = 'meta';
export const QUEUE = 'queue';
export const DRAFTS = 'drafts';
export const JOURNAL = 'journal/';
export const SEEN = 'seen/';
export const RECORDS = 'records/';

/** The shelf that is always in memory: a kind's open records, or all of a kind with no history. */
export const AT_HAND = 'at-hand';

export const FIRST_META = {
  layout: LAYOUT_VERSION,
  revision: 0,
  nextSeq: 1,
  cursor: null,
  firstDownloadDone: false,
  lastSyncAt: null,
  clockOffsetMs: 0,
  journalDay: 0,
  serverDay: null,
  recovery: null,
};

export const folderOf = (kindName, shelf) => `${RECORDS}${kindName}/${shelf}`;

export const shelfOf = (kindName, record) => {
  const { shelf, isOpen } = kinds[kindName];
  return !shelf || isOpen?.(record) ? AT_HAND : shelf(record);
};

export const isAlwaysLoaded = (name) =>
  name === QUEUE || name === DRAFTS || (name.startsWith(RECORDS) && name.endsWith(AT_HAND));

/** The queue's parts are small because every save rewrites one. */
export const shapeOf = (name) => ({
  idField: name === QUEUE || name.startsWith(JOURNAL) ? 'key' : 'id',
  partSize: name === QUEUE ? 20 : 250,
});
