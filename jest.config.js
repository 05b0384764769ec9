// Packages whose react-native entry is ESM or TypeScript source. Each entry is a package-name prefix.
const transformedPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'react-freeze',
  'supercluster',
  'kdbush',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: './dev/testing/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/jestSetup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
  // The first test of a file waits for Babel, which takes minutes with an empty cache on a slow machine.
  testTimeout: 300_000,
  // Rendered screens leave timers of third-party libraries behind. This limit makes Jest use workers
  // even on two cores, and end them after the run.
  workerIdleMemoryLimit: '2GB',
};
