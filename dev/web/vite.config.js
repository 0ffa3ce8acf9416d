import { readdirSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const root = import.meta.dirname;
const projectRoot = path.resolve(root, '../..');

const pages = readdirSync(root, { recursive: true })
  .filter(file => path.basename(file) === 'index.html')
  .map(file => path.join(root, file));

// Metro applies this Babel plugin to every package; Vite runs no Babel over node_modules.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(sortables|reanimated|worklets|gesture-handler)\/.*\.js$/,
      code: /['"]worklet['"]|use(Animated|Derived|Frame)\w+\(|with(Timing|Spring|Decay|Repeat)\(/,
    },
    handler: async (source, filename) => {
      const { code } = await transformAsync(source, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code, map: null };
    },
  },
};

export default defineConfig({
  root,
  cacheDir: path.join(projectRoot, 'out/node_modules/.vite'),
  plugins: [rnw({ exclude: /\/node_modules\/(?!react-native-linear-gradient)/ }), workletsPlugin],
  // The default list also has `jsnext:main`, which gives moment's locales a second copy of moment.
  resolve: { mainFields: ['browser', 'module', 'main'] },
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin] } },
  build: {
    outDir: path.join(projectRoot, 'out/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { input: pages },
  },
});
