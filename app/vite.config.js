import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import workletsPlugin from './web/plugins/workletsPlugin.js';

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));

export default defineConfig({
  root: here('web'),
  cacheDir: here('../node_modules/.cache/vite'),
  logLevel: 'warn',
  plugins: [workletsPlugin()],
  define: { __DEV__: 'false', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: {
    extensions: ['.web.js', '.js', '.mjs', '.json'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // Its locale files load the CommonJS build, and would miss the ES one.
      { find: /^moment$/, replacement: 'moment/moment' },
    ],
  },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false, moduleLevelDirective: false },
    },
  },
});
