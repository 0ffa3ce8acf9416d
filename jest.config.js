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

const createProject = (name, setupFileNames) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  setupFilesAfterEnv: setupFileNames.map(fileName => `<rootDir>/test/support/jest/${fileName}`),
  preset: '@react-native/jest-preset',
  roots: ['test', 'functions/domain'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
});

module.exports = {
  projects: [
    createProject('unit', ['setup.js']),
    createProject('screens', ['actTimers.js', 'setup.js']),
  ],
  collectCoverageFrom: ['functions/domain/**/*.js'],
  coverageDirectory: 'coverage/domain',
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { lines: 95 } },
};
