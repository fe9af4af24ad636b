import type { KnipConfig } from 'knip';
import { RELEASE_SETTINGS } from './dev/checks/releaseSettings';

Object.assign(process.env, RELEASE_SETTINGS);

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  // A `.web.ts` file may answer two of its native twin's names with one function.
  rules: { duplicates: 'off' },
  workspaces: {
    // It comes with Jest.
    '.': { ignoreDependencies: ['babel-jest'] },
    domain: { includeEntryExports: true },
    functions: { includeEntryExports: true },
    mobile: { entry: ['app/**/*.tsx', '**/*.{web,test}.{ts,tsx}'] },
    dev: {
      entry: ['*.web.ts', 'desk/page/desk.js', '**/*.test.tsx'],
      // The app is imported as `@/`, and brings its own native modules.
      ignoreDependencies: ['@pipfold/mobile', 'expo-system-ui'],
    },
    e2e: {},
    bench: { entry: ['areas/*.ts'], ignore: ['areas/wallet/blankApp/**'] },
  },
} satisfies KnipConfig;
