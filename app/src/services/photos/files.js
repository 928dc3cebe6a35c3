import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

// The camera and the gallery leave pictures in the cache, which the phone empties when it likes.
const FOLDER = `${DocumentDirectoryPath}/photos`;

const pathOf = (id) => `${FOLDER}/${id}.jpg`;

const uriOf = async (id) => ((await exists(pathOf(id))) ? `file://${pathOf(id)}` : undefined);

/** Pictures by id. On a phone a picture is a file's path. */
export default {
  uriOf,
  keep: async (id, path) => {
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(path, pathOf(id));
  },
  /** What FormData takes, or undefined if the picture is gone. */
  partOf: async (id) => {
    const uri = await uriOf(id);
    return uri && { uri, name: `${id}.jpg`, type: 'image/jpeg' };
  },
  remove: async (id) => {
    if (await exists(pathOf(id))) await unlink(pathOf(id));
  },
};
