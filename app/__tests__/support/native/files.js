const written = new Map();

const missing = (path) => Object.assign(new Error(`ENOENT: ${path}`), { code: 'ENOENT' });

/** The phone's file system, below react-native-fs. `written` holds Buffers by path. */
export const files = {
  written,
  nativeModule: {
    getConstants: () => ({
      CachesDirectoryPath: '/cache',
      DocumentDirectoryPath: '/documents',
      MainBundlePath: '/TeaGrower.app',
    }),
    exists: async (path) => written.has(path),
    async writeFile(path, base64) {
      written.set(path, Buffer.from(base64, 'base64'));
    },
    mkdir: async () => {},
    async moveFile(from, to) {
      if (!written.has(from)) throw missing(from);
      written.set(to, written.get(from)).delete(from);
    },
    async unlink(path) {
      if (!written.delete(path)) throw missing(path);
    },
  },
  /** Leaves a file in the cache, as a camera or picker does, and gives its path. */
  cache(bytes) {
    const path = `/cache/picked ${Math.random()}.jpg`;
    written.set(path, bytes);
    return path;
  },
  /** As a phone does when it is short of space. */
  emptyCache: () =>
    [...written.keys()].forEach((path) => path.startsWith('/cache/') && written.delete(path)),
};
