import { DAY_MS } from '../../domain/calendar.js';
import Problem from '../../domain/Problem.js';

// Photos arrive before the record that names them. These bound those that no record ever does.
export const MAX_UNUSED = 200;
const UNUSED_DAYS = 30;

const isUnusedOf = (uploaderId) => (eb) =>
  eb.and([
    eb('uploaderId', '=', uploaderId),
    eb.not(
      eb.exists(eb.selectFrom('photoUses').select('photoId').whereRef('photoId', '=', 'photos.id')),
    ),
  ]);

const makeRoom = async ({ db, now }, uploaderId) => {
  const longAgo = new Date(Date.parse(now) - UNUSED_DAYS * DAY_MS).toISOString();
  const isUnused = isUnusedOf(uploaderId);
  await db.deleteFrom('photos').where(isUnused).where('uploadedAt', '<', longAgo).execute();
  const unused = await db.selectFrom('photos').select('id').where(isUnused).execute();
  if (unused.length >= MAX_UNUSED) throw new Problem('photos_unused');
};

const select = (db, id, columns) =>
  db.selectFrom('photos').select(columns).where('id', '=', id).executeTakeFirst();

/** Stores a photo, and says whether it was new. A repeat changes nothing. */
export const keepPhoto = async (tx, photo) => {
  const earlier = await select(tx.db, photo.id, ['uploaderId', 'digest']);
  if (earlier) {
    const isRepeat = earlier.uploaderId === photo.uploaderId && earlier.digest === photo.digest;
    if (!isRepeat) throw new Problem('id_conflict');
    return false;
  }
  await makeRoom(tx, photo.uploaderId);
  tx.append('photos', { ...photo, uploadedAt: tx.now });
  return true;
};

const seesARecordOf = async (reader, actor, id) => {
  const uses = await reader.db
    .selectFrom('photoUses')
    .selectAll()
    .where('photoId', '=', id)
    .execute();
  for (const { kind, recordId } of uses) {
    const record = await reader.get(kind, recordId);
    if (record && reader.resources[kind].isVisible(record, actor)) return true;
  }
  return false;
};

/** A photo's `{ type, bytes }`, if the account uploaded it or may see a record that names it. */
export const findReadable = async (reader, actor, id) => {
  const photo = await select(reader.db, id, ['uploaderId']);
  const mayRead =
    photo && (photo.uploaderId === actor.id || (await seesARecordOf(reader, actor, id)));
  return mayRead ? select(reader.db, id, ['type', 'bytes']) : undefined;
};
