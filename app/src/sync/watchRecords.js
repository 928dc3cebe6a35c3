import kinds from '@tea-grower/domain/records/index';
import { inPeriods } from './Replica.js';
import { AT_HAND, folderOf } from './storage/layout.js';

const NONE = [];

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

/** A view joins its lists when first read: a screen may hold a month that it needs only now and then. */
const viewOf = ([atHand, ...shelves], overlaid, belongs, state) => {
  const unsent = new Map(overlaid?.byId);
  const made = {};
  const stored = () => {
    const all = atHand.filter(belongs).concat(...shelves);
    return unsent.size === 0 ? all : all.filter(({ id }) => !unsent.has(id));
  };
  const withUnsent = (side) => {
    made.stored ??= stored();
    if (unsent.size === 0) return made.stored;
    made[side] ??= made.stored.concat(
      [...unsent.values()].map((one) => one[side]).filter((record) => record && belongs(record)),
    );
    return made[side];
  };
  return {
    ...state,
    get records() {
      return withUnsent('counted');
    },
    get listed() {
      return withUnsent('listed');
    },
  };
};

/**
 * Makes a function that reads `{ records, listed, loading, isReading }` for a kind. It returns the same object
 * until one of them changes. `isReading` is the part of `loading` that waits only for the disk. The caller holds the periods' shelves.
 */
export default (replica, kindName, periods) => {
  const { shelf } = kinds[kindName];
  const isNarrowed = shelf && periods.length > 0;
  const belongs = (record) => !isNarrowed || inPeriods(shelf(record), periods);
  let seen = { sources: [] };

  return () => {
    if (seen.version === replica.version) return seen.view;
    const { disk, overlay, isOpen, version } = replica;
    const shelves = isNarrowed ? replica.shelvesIn(kindName, periods) : [];
    const isUnread = !isOpen || shelves.some((name) => !disk.loaded.has(name));
    const isReading = isUnread && !replica.isUnreadable;
    const loading = isUnread || !disk.meta.firstDownloadDone;
    const lists = [folderOf(kindName, AT_HAND), ...shelves].map((name) => {
      const folder = disk.loaded.get(name);
      return folder?.rows.size ? folder.list : NONE;
    });
    const sources = [loading, isReading, overlay.of(kindName), ...lists];
    const view = sameItems(sources, seen.sources)
      ? seen.view
      : viewOf(lists, overlay.of(kindName), belongs, { loading, isReading });
    seen = { version, sources, view };
    return view;
  };
};
