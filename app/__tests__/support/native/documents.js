let chosen = null;

/** The system's file picker. The user cancels it unless `choose` has named a file. */
export const documents = {
  nativeModule: {
    async pick() {
      if (!chosen) throw Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });
      return [chosen];
    },
  },
  /** Takes `{ uri, name, size }`, or null. */
  choose(file) {
    chosen = file;
  },
};
