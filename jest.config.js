const { createHash } = require('node:crypto');
const { tmpdir } = require('node:os');
const path = require('node:path');

// These packages ship JSX, Flow, TypeScript or ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@notifee',
];

// These hold no acceptance check and nothing that differs by platform.
const IOS_ONLY_PATTERNS = [
  '<rootDir>/src/(i18n|navigation|stores)/',
  '<rootDir>/test/app/(homeAndUsage|invoices|logIn|profile|rendering|session)\\.test',
];

// Checkouts that run at the same time must not share a cache.
const checkoutId = createHash('sha256').update(__dirname).digest('hex');
const cacheDirectory = path.join(tmpdir(), `jest-${checkoutId.slice(0, 12)}`);

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    cacheDirectory,
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    testMatch: [
      '<rootDir>/src/**/*.test.js',
      '<rootDir>/test/app/**/*.test.js',
    ],
    testPathIgnorePatterns: platform === 'ios' ? [] : IOS_ONLY_PATTERNS,
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    // Metro loads this source too; the compiled worklets don't run.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/helpers/setup.js'],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: ['ios', 'android'].map(createProject),
};
