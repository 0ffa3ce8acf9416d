const path = require('node:path');

const RELEASE_ENTRY = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Only the release entry reads .env, and a missing value fails its build.
      test: filename => filename === RELEASE_ENTRY,
      plugins: [['module:react-native-dotenv', { allowUndefined: false, quiet: true }]],
    },
  ],
};
