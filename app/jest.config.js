const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
];

export default {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transform: {
    // Named outright, or domain/ and the hoisted packages would miss it.
    '\\.(js|ts|tsx)$': ['babel-jest', { configFile: `${import.meta.dirname}/babel.config.cjs` }],
  },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
  setupFiles: [
    '<rootDir>/__tests__/support/beforeTestFile.cjs',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/support/native/index.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  testTimeout: 120_000,
};
