import { photoIdOf } from '../../domain/photos.js';
import Problem from '../../domain/Problem.js';

const idsOf = (urls) => [...new Set(urls.map(photoIdOf))];

/** For a rule's `prepare`: refuses photos that the author did not upload. */
export const checkPhotos = async ({ tx, actor }, urls) => {
  const ids = idsOf(urls);
  if (ids.length === 0) return;
  const own = await tx.db
    .selectFrom('photos')
    .select('id')
    .where('id', 'in', ids)
    .where('uploaderId', '=', actor.id)
    .execute();
  if (own.length < ids.length) throw new Problem('photo_unknown', { field: 'photoUrls' });
};

/** For a rule's `after`: makes these the record's photos, open to whoever may see the record. */
export const attachPhotos = async ({ tx, record }, kind, urls) => {
  const owner = { kind, recordId: record.id };
  const db = await tx.query();
  await db
    .deleteFrom('photoUses')
    .where((eb) => eb.and(owner))
    .execute();
  idsOf(urls).forEach((photoId) => tx.append('photoUses', { photoId, ...owner }));
};
