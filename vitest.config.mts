import path from 'node:path';
import { defineConfig } from 'vitest/config';
import { emulatorEnv } from './dev/stack/emulatorEnv';
import { serverTestOffset } from './dev/stack/ports';

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        resolve: { alias: { '@': path.join(import.meta.dirname, 'mobile') } },
        test: {
          name: 'unit',
          include: ['{domain,mobile,dev,bench}/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'functions',
          include: ['functions/**/*.test.ts'],
          globalSetup: 'dev/checks/serverTestEmulators.ts',
          env: emulatorEnv(serverTestOffset()),
          // Colliding transactions back off for seconds on the emulator.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
