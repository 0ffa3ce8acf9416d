// Each layer may import only the layers after it.
const APP_LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks', 'src/api/services'],
  ['src/store', 'src/machines', 'src/utils', 'src/config', 'src/theme'],
];

const layerZones = APP_LAYERS.slice(1).map((target, index) => ({
  target,
  from: APP_LAYERS.slice(0, index + 1).flat(),
}));

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: [
    'out/',
    'coverage/',
    'admin/dist/',
    'dev/functions/watched-*',
    'android/',
    'ios/',
    '!.*.js',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'off',
    'react/react-in-jsx-scope': 'off',
    'import/default': 'error',
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    // The plugin's resolver cannot read package `exports`; knip checks package imports.
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['src', 'functions', 'admin', 'index.js', 'App.js'], from: ['dev', 'test'] },
          { target: [...APP_LAYERS.flat(), 'src/api', 'App.js'], from: 'src/device' },
          { target: ['src', 'admin', 'functions/domain'], from: 'functions/src' },
          { target: 'functions', from: ['src', 'admin'] },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    {
      files: ['src/**', 'App.js', 'index.js', 'functions/domain/**'],
      rules: {
        'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'Intl', '__DEV__'],
      },
    },
    {
      files: ['functions/**', 'dev/**', 'test/**', '*.config.*'],
      excludedFiles: ['functions/domain/**'],
      env: { node: true },
    },
    { files: ['admin/**', 'dev/**', 'test/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true }, globals: { vi: 'readonly' } },
  ],
};
