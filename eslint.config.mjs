import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '{functions,mobile}/test/**', 'e2e/tests/**'];

const workspaces = (...names) => ({
  regex: `^(@pipfold/|(\\.\\./)+)(${names.join('|')})/`,
  message: 'Imports point one way: dev → mobile and functions → domain.',
});
const firebaseInTheApp = {
  regex: '^@?firebase(/|$)',
  message: 'Only mobile/lib/firebase imports Firebase, which keeps it out of the first bundle.',
};
const everyIcon = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: "Import icons one by one: 'lucide-react-native/icons/wallet'.",
};
const platformsInTheDomain = {
  regex: '^(@?firebase|react|expo|node:)',
  message: 'The domain is pure: it runs on the phone and on the server alike.',
};

const forbid = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
});

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.pipfold,test-results,playwright-report}/',
    '**/{expo,nativewind}-env.d.ts',
    'mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [expo],
    rules: {
      // TypeScript checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    // Metro, Babel and Tailwind load CommonJS, and a Jest mock's factory cannot use an import.
    files: ['**/*.{js,cjs}', '**/*.test.tsx', 'mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['domain/**/*.ts'],
    rules: forbid(workspaces('functions', 'mobile', 'dev', 'e2e', 'bench'), platformsInTheDomain),
  },
  { files: ['functions/**/*.ts'], rules: forbid(workspaces('mobile', 'dev', 'e2e', 'bench')) },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: forbid(workspaces('functions', 'dev', 'e2e', 'bench'), firebaseInTheApp, everyIcon),
  },
  {
    files: ['mobile/lib/firebase/**/*.ts'],
    rules: forbid(workspaces('functions', 'dev', 'e2e', 'bench')),
  },
  { files: ['dev/**/*.{ts,tsx}'], rules: forbid(workspaces('e2e', 'bench'), everyIcon) },
  { files: ['dev/desk/page/*.js'], languageOptions: { globals: globals.browser } },
);
