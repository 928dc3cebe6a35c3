import { files } from './files';

const ADDRESS = 'content://provider/document/1';

let chosen = null;

/** The system's file picker. The user cancels it unless `choose` has named a file. */
export const documents = {
  nativeModule: {
    async pick() {
      if (!chosen) throw Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });
      return [{ uri: ADDRESS, name: chosen.name, size: chosen.size ?? null }];
    },
    // As with a cloud file, only a copy can be uploaded. A failed copy resolves too.
    keepLocalCopy: async ({ files: [{ uri: sourceUri }] }) => [
      sourceUri === ADDRESS && chosen.bytes
        ? { status: 'success', sourceUri, localUri: `file://${files.cache(chosen.bytes)}` }
        : { status: 'error', sourceUri, copyError: 'No input stream was found' },
    ],
  },
  /** Takes `{ name, size, bytes }`, or null. Without `bytes` the file cannot be read. */
  choose(file) {
    chosen = file;
  },
};
