import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import classicScript from './web/plugins/classicScript.js';
import reactNative from './web/plugins/reactNative.js';
import trimFonts from './web/plugins/trimFonts.js';

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));

const installable = VitePWA({
  strategies: 'injectManifest',
  srcDir: '.',
  filename: 'serviceWorker.js',
  injectRegister: 'script-defer',
  includeManifestIcons: false,
  integration: {
    configureCustomSWViteBuild: (build) => {
      Object.assign(build, { logLevel: 'warn' });
    },
  },
  injectManifest: {
    globPatterns: ['**/*.{html,js,css,ttf,png,svg}'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    rollupFormat: 'iife',
  },
  manifest: {
    name: 'Tea Grower',
    short_name: 'Tea Grower',
    description: 'The leaf book of tea smallholders',
    theme_color: '#92DDF6',
    background_color: '#92DDF6',
    icons: [
      { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
      { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
});

export default defineConfig({
  root: here('web'),
  cacheDir: here('../node_modules/.cache/vite'),
  logLevel: 'warn',
  plugins: [reactNative(), trimFonts(here('src')), classicScript(), installable],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    extensions: ['.web.js', '.js', '.mjs', '.json'],
    alias: [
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
      output: {
        // One script, so that a page left open never asks for a file that an update has removed.
        codeSplitting: false,
        // One Sinhala letter would have the browser hold the whole script at two bytes a character.
        minify: {
          compress: true,
          mangle: true,
          codegen: { removeWhitespace: true, asciiOnly: true },
        },
      },
      moduleTypes: { '.js': 'jsx' },
      checks: { pluginTimings: false, moduleLevelDirective: false },
    },
  },
});
