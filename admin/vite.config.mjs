import path from 'node:path';
import { defineConfig, loadEnv } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const SETTING_NAMES = ['FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY'];

export default defineConfig(({ mode }) => {
  const settings = loadEnv(mode, PROJECT_ROOT, SETTING_NAMES);
  const missingNames = SETTING_NAMES.filter(name => !settings[name]);
  if (missingNames.length > 0) {
    throw new Error(`Set ${missingNames.join(' and ')} in .env; see .env.example.`);
  }
  return {
    base: './',
    envDir: PROJECT_ROOT,
    envPrefix: SETTING_NAMES,
    // The default list also has `jsnext:main`, which gives moment's locales a second copy of moment.
    resolve: { mainFields: ['browser', 'module', 'main'] },
    build: {
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        // The libraries' "use client" directives matter only with server components.
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
