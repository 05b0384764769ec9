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
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: './dev/testing/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/jestSetup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${transformedPackages.join('|')})`],
  clearMocks: true,
  restoreMocks: true,
  // The first test of a file waits for Babel, which takes minutes with an empty cache on a slow machine.
  testTimeout: 300_000,
  // This limit makes Jest use a worker even on two cores, and replace it before its heap is full.
  workerIdleMemoryLimit: '2GB',
};
