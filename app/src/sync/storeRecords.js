import kinds from '@tea-grower/domain/records/index';
import { sameValue } from '@tea-grower/domain/sameValue';
import { AT_HAND, folderOf, SEEN, shelfOf } from './storage/layout.js';

// Where an earlier copy may be. A record changes shelf only while it is open, and so at hand.
const placesOf = (kind, shelf) =>
  [AT_HAND, shelf].filter(Boolean).map((one) => folderOf(kind, one));

/**
 * Adds to `edits` the storing of `records` ({ kind, record }) and the removal of `deleted`
 * ({ kind, id, shelf }). Returns the records that differ from those held, each with its `before`.
 */
export default async (replica, { records, deleted = [] }, edits) => {
  const placed = records.map((one) => ({
    ...one,
    places: placesOf(one.kind, kinds[one.kind].shelf?.(one.record)),
  }));
  const gone = deleted.map((one) => ({ ...one, places: placesOf(one.kind, one.shelf) }));
  await replica.disk.load([...placed, ...gone].flatMap(({ places }) => places));
  const holding = (places, id) => places.filter((name) => replica.rowsOf(name).has(id));

  for (const { id, places } of gone) holding(places, id).forEach((name) => edits.remove(name, id));

  const arrivals = [];
  for (const { kind, record, places } of placed) {
    const { id } = record;
    const home = folderOf(kind, shelfOf(kind, record));
    const copies = holding(places, id);
    const before = copies.length > 0 ? replica.rowsOf(copies[0]).get(id) : undefined;
    const isNews = !sameValue(before, record);
    places
      .filter((name) => name !== home && (copies.includes(name) || edits.get(name)?.has(id)))
      .forEach((name) => edits.remove(name, id));
    if (isNews || !copies.includes(home) || edits.get(home)?.has(id)) edits.put(home, id, record);
    if (isNews) arrivals.push({ kind, record, before });
    if (replica.disk.meta.recovery) edits.put(SEEN + home, id, { id });
  }
  return arrivals;
};
