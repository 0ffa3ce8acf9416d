module.exports = {
  workspaces: {
    '.': {
      entry: [
        'index.js',
        '*.config.js',
        'admin/{main,vite.config}.js',
        'dev/{index,drawingSheet,renderIcons}.js',
        'dev/functions/index.js',
        'dev/web/**/{main,vite.config}.js',
        'test/**/*.{test,spec}.js',
        'test/support/browser/globalSetup.js',
      ],
      project: ['**/*.{js,mjs}', '!dev/functions/watched-*/**'],
    },
    functions: { entry: ['index.js', 'scripts/*.js'] },
  },
};
