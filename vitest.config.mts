import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    // Server tests mostly wait for the emulator, so even two cores keep three busy.
    maxWorkers: 3,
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
          // Each file has an emulator project of its own, so they can share one loaded server.
          isolate: false,
          // Colliding transactions back off for seconds on the emulator.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
