import { openDB } from 'idb';
import dataUriOf from './dataUriOf';

const STORE = 'photos';

let opening;
const database = () => {
  opening ??= openDB('tea-grower-photo-files', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
  });
  return opening;
};

const partOf = async (id) => (await database()).get(STORE, id);

/** Pictures by id. In a browser a picture is a Blob. */
export default {
  partOf,
  keep: async (id, blob) => (await database()).put(STORE, blob, id),
  uriOf: async (id) => {
    const blob = await partOf(id);
    return blob && dataUriOf(blob);
  },
  remove: async (id) => (await database()).delete(STORE, id),
};
