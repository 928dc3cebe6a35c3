import { DAY_MS } from '@tea-grower/domain/calendar';
import { photoIdOf, photoUrlOf } from '@tea-grower/domain/photos';
import { JOURNAL_DAYS } from '../journal.js';
import { isFinallyRefused } from '../queue/entries.js';

const INDEX = 'photos';

// Sending these again cannot help. Their record goes on, to be refused with a message that says so.
const FINAL_REFUSALS = ['photo_not_image', 'photo_too_big', 'id_conflict', 'id_invalid'];

const urlsOf = ({ fields }) => fields.photoUrls ?? fields.payload?.photoUrls ?? [];

// A change sent again after a refusal or a restore may find its photos gone, so they go again too.
const attemptOf = ({ key, resent }) => `${key}/${resent}`;

/**
 * One account's photos on this device. A photo gets its address at once, is uploaded when a queued
 * change names it, and holds that change back until then. Uploads run beside sync, never inside it.
 *
 * `files` keeps the pictures by id: { keep, partOf, uriOf, remove }. `storage` holds their index, as
 * { [id]: { usedAt, sentFor } }.
 */
export default ({ api, files, storage, lock, newId, now = Date.now }) => {
  let serving;
  let uploading;

  const queue = () => serving?.engine.replica.overlay.entries ?? [];

  const readIndex = async () => JSON.parse((await storage.getItem(INDEX)) ?? '{}');

  const note = (id, change) =>
    lock('photoIndex', async () => {
      const index = await readIndex();
      await storage.setItem(INDEX, JSON.stringify({ ...index, [id]: change(index[id]) }));
    });

  const unsentOf = (entry, index) =>
    urlsOf(entry)
      .map(photoIdOf)
      .filter((id) => index[id] && !index[id].sentFor.includes(attemptOf(entry)));

  const upload = async (id) => {
    const part = await files.partOf(id);
    if (!part) return;
    const form = new FormData();
    form.append('file', part);
    try {
      await api.upload('/photos', form, { params: { id } });
    } catch (problem) {
      if (!FINAL_REFUSALS.includes(problem.code)) throw problem;
    }
  };

  // The queue is read again after each change's photos, since it may have grown meanwhile.
  const uploadQueued = async () => {
    const index = await readIndex();
    const entry = queue().find((one) => !isFinallyRefused(one) && unsentOf(one, index).length > 0);
    if (!entry) return;
    for (const id of unsentOf(entry, index)) {
      await upload(id);
      await note(id, ({ sentFor }) => ({ usedAt: now(), sentFor: [...sentFor, attemptOf(entry)] }));
    }
    serving?.onSent();
    await uploadQueued();
  };

  // They are kept for as long as their record could be sent again.
  const removeOld = async () => {
    const named = new Set(queue().flatMap(urlsOf).map(photoIdOf));
    for (const [id, { usedAt }] of Object.entries(await readIndex())) {
      if (serving && !named.has(id) && now() - usedAt > JOURNAL_DAYS * DAY_MS) {
        await files.remove(id);
        await note(id, () => undefined);
      }
    }
  };

  /** Uploads what is due. After a failure, the next sync starts it again. */
  const send = () => {
    uploading ??= lock('photoUploads', () => uploadQueued().then(removeOld))
      .catch(() => {})
      .finally(() => {
        uploading = undefined;
      });
    return uploading;
  };

  return {
    send,

    /** Serves an engine's queue until the returned function is called. `onSent` says a change may go. */
    start: (engine, onSent) => {
      serving = { engine, onSent };
      return () => {
        serving = undefined;
      };
    },

    /** Moves a shrunk picture to durable storage, and resolves with the address for a record to name. */
    add: async (picture) => {
      const id = newId();
      await note(id, () => ({ usedAt: now(), sentFor: [] }));
      await files.keep(id, picture);
      return photoUrlOf(id);
    },

    /** Where to show a photo from, if this device holds it for this account. */
    heldUriOf: async (url) => (await readIndex())[photoIdOf(url)] && files.uriOf(photoIdOf(url)),

    /** The addresses that changes must wait for. Sync asks before each request, which starts uploads. */
    pending: async () => {
      const index = await readIndex();
      if (Object.keys(index).length > 0) send();
      const neverSent = Object.keys(index).filter((id) => index[id].sentFor.length === 0);
      const due = queue().flatMap((entry) => unsentOf(entry, index));
      return new Set([...neverSent, ...due].map(photoUrlOf));
    },
  };
};
