// The app under the iOS and Android presets, against the built server.
const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
  'countries-and-timezones',
  'country-to-currency',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: module.path,
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
  globalSetup: '<rootDir>/../../e2e/support/jest-start.ts',
  globalTeardown: '<rootDir>/../../e2e/support/jest-stop.ts',
  setupFilesAfterEnv: ['<rootDir>/src/testing/device.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 240_000 };
