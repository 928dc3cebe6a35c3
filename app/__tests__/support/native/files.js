/** The phone's folders. `written` maps a path to its bytes. */
export const files = {
  written: new Map(),
  nativeModule: {
    getConstants: () => ({ CachesDirectoryPath: '/cache' }),
    writeFile: async (path, base64) => {
      files.written.set(path, Buffer.from(base64, 'base64'));
    },
  },
};
