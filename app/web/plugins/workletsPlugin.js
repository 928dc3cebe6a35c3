import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const { version } = require('react-native-worklets/package.json');

const WORKLET_LIBRARY = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const LIBRARY_WORKLET = /['"]worklet['"]|\buse(Animated\w+|DerivedValue|Handler)\(/;
const IMPORTS_WORKLET_LIBRARY = /from 'react-native-(reanimated|worklets|gesture-handler)'/;

const mayHoldWorklets = (code, id) =>
  id.includes('/node_modules/')
    ? WORKLET_LIBRARY.test(id) && LIBRARY_WORKLET.test(code)
    : IMPORTS_WORKLET_LIBRARY.test(code);

const compile = (code, filename) =>
  require('@babel/core').transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    envName: 'production',
    parserOpts: { plugins: ['jsx'] },
    plugins: [[require.resolve('react-native-worklets/plugin'), { omitNativeOnlyData: true }]],
  }).code;

/**
 * Runs the worklets Babel plugin, without which dragging and animation silently do nothing.
 * Babel is the slow part of the build, so it sees only files that need it, and each only once.
 */
const workletsPlugin = () => {
  let cacheDir;
  return {
    name: 'worklets',
    enforce: 'pre',
    configResolved(config) {
      cacheDir = path.join(config.cacheDir, 'worklets', version);
      mkdirSync(cacheDir, { recursive: true });
    },
    transform: {
      filter: { id: /\.js$/, code: /worklet|reanimated|gesture-handler|useAnimated/i },
      handler(code, id) {
        if (!mayHoldWorklets(code, id)) return null;
        const cached = path.join(cacheDir, createHash('sha256').update(code).digest('hex'));
        if (!existsSync(cached)) writeFileSync(cached, compile(code, id));
        return { code: readFileSync(cached, 'utf8'), map: null };
      },
    },
  };
};

export default workletsPlugin;
