module.exports = {
  workspaces: {
    '.': {
      entry: [
        '*.config.js',
        'admin/{main.js,vite.config.mjs}',
        'dev/{index,drawingSheet,renderIcons}.js',
        'dev/functions/index.js',
        'dev/web/**/{main,vite.config}.js',
        'test/**/*.{test,spec}.js',
        'test/bench/rows/*.js',
      ],
      project: ['**/*.{js,mjs}', '!dev/functions/watched-*/**'],
      // react-native-dotenv's virtual module.
      ignoreDependencies: ['@env'],
    },
    // us-atlas is loaded through createRequire, which knip does not follow.
    functions: { entry: ['scripts/*.js'], ignoreDependencies: ['us-atlas'] },
  },
};
