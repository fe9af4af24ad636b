import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        resolve: { alias: { '@': path.join(import.meta.dirname, 'mobile') } },
        test: {
          name: 'unit',
          include: ['{domain,mobile,dev,bench}/**/*.test.ts'],
          exclude: ['**/node_modules', 'dev/checks'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'functions',
          include: ['{functions,dev/checks}/**/*.test.ts'],
          setupFiles: 'dev/checks/serverTestFile.ts',
          globalSetup: 'dev/checks/serverTestEmulators.ts',
          // Colliding transactions back off for seconds on the emulator.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
