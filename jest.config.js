// Packages that ship modules or JSX, and so need Babel.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
  'country-to-currency',
  'color',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED.join('|')}))`,
    'node_modules/@react-native/babel-preset',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Each worker compiles the whole app, so more of them gain little.
  maxWorkers: 2,
  testTimeout: 180_000,
};
