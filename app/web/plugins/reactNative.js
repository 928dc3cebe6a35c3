import path from 'node:path';
import { fileURLToPath } from 'node:url';

const FOR_THE_APP = fileURLToPath(new URL('../reactNative.js', import.meta.url));

/** Resolves 'react-native' for a browser. */
const reactNative = () => ({
  name: 'react-native',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native$/ },
    handler(_, importer) {
      const isLibrary = path.relative(FOR_THE_APP, importer).includes('node_modules');
      return this.resolve(isLibrary ? 'react-native-web' : FOR_THE_APP, importer);
    },
  },
});

export default reactNative;
