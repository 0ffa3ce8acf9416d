const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'react-error-boundary',
  '@bugsnag',
  '@noble',
  'uuid',
  '@?firebase',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['test', 'functions/domain'],
  testMatch: ['<rootDir>/test/{unit,screens}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  collectCoverageFrom: ['functions/domain/**/*.js'],
  coverageDirectory: 'coverage/domain',
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { lines: 95 } },
};
