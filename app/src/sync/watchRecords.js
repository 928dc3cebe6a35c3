import kinds from '@tea-grower/domain/records/index';
import { inPeriods } from './Replica.js';
import { AT_HAND, folderOf } from './storage/layout.js';

const NONE = [];

const sameItems = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

const compose = ([atHand, ...shelves], overlaid, belongs) => {
  const stored = atHand.filter(belongs).concat(...shelves);
  if (!overlaid) return { records: stored, listed: stored };
  const untouched = stored.filter(({ id }) => !overlaid.byId.has(id));
  const shown = [...overlaid.byId.values()];
  const withOverlay = (side) =>
    untouched.concat(shown.map((one) => one[side]).filter((record) => record && belongs(record)));
  return { records: withOverlay('counted'), listed: withOverlay('listed') };
};

/**
 * Makes a function that reads `{ records, listed, loading }` for a kind. It returns the same object
 * until one of them changes. The caller holds the periods' shelves.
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
    const loading =
      !isOpen || !disk.meta.firstDownloadDone || shelves.some((name) => !disk.loaded.has(name));
    const lists = [folderOf(kindName, AT_HAND), ...shelves].map((name) => {
      const folder = disk.loaded.get(name);
      return folder?.rows.size ? folder.list : NONE;
    });
    const sources = [loading, overlay.of(kindName), ...lists];
    const view = sameItems(sources, seen.sources)
      ? seen.view
      : { ...compose(lists, overlay.of(kindName), belongs), loading };
    seen = { version, sources, view };
    return view;
  };
};
