import channel from '../store/channel.js';
import { readEntries } from '../store/feed.js';

const GROWER_FIELD = /growerIds?$/i;

const namesGrower = (name, type) =>
  (type?.item ?? type)?.refersTo === 'growers' || GROWER_FIELD.test(name);

/** A value with one grower's id in place of another's, however deep in its lists and objects. */
const repointed = (value, isGrowerField, ids) => {
  if (Array.isArray(value)) {
    const items = value.map((item) => repointed(item, isGrowerField, ids));
    return isGrowerField ? [...new Set(items)] : items;
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, inner]) => [key, repointed(inner, namesGrower(key), ids)]),
    );
  }
  return isGrowerField && value === ids.from ? ids.to : value;
};

/**
 * Makes every record that names one grower name another. A field names a grower if it refers to
 * `growers` or is called `growerId` or `growerIds`, inside a JSON field too. Only what the grower
 * or their centres can see is searched, so the work does not grow with the country's weighings.
 */
export default async (tx, former, successorId) => {
  const ids = { from: former.id, to: successorId };
  const channels = [
    channel.grower(former.id),
    channel.user(former.userId),
    ...[former.centerId, ...Object.keys(former.departures)].map(channel.center),
  ].filter(Boolean);
  const db = await tx.query();
  const nearby = [];
  for (const name of channels) nearby.push(await readEntries(db, { channel: name }));
  for (const { name: kind, columns } of Object.values(tx.resources)) {
    const candidates = Object.entries(columns).filter(
      ([name, type]) => type.storage === 'json' || namesGrower(name, type),
    );
    const mentions = (eb) =>
      eb.or(
        candidates.map(([name, { storage }]) =>
          storage === 'json' ? eb(name, 'like', `%"${ids.from}"%`) : eb(name, '=', ids.from),
        ),
      );
    const nearbyIds = nearby
      .flat()
      .filter((entry) => entry.kind === kind)
      .map((entry) => entry.recordId);
    const naming = (query) => query.where(tx.isAmong('id', nearbyIds)).where(mentions);
    for (const record of await tx.find(kind, {}, naming)) {
      const fields = candidates.map(([name, type]) => [
        name,
        repointed(record[name], namesGrower(name, type), ids),
      ]);
      await tx.update(kind, record.id, Object.fromEntries(fields));
    }
  }
};
