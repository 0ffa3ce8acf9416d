import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{server,rules}/**/*.test.js'],
    globals: true,
    globalSetup: 'test/support/ensureEmulators.js',
    setupFiles: 'test/support/serverSetup.js',
    // Each test has its own Firebase project, so files can share a process and its loaded modules.
    isolate: false,
    // More workers than two cores have: tests spend much of their time waiting on the emulator.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    coverage: {
      include: ['functions/src/**/*.js'],
      reportsDirectory: 'coverage/server',
      reporter: ['text-summary', 'html'],
      thresholds: { lines: 90 },
    },
  },
});
