import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**'];
const barred = (message, ...group) => ({ group, message });
const importRule = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const OTHER_APP = barred('The two apps share code only through core.', '@inclusive/server*', '@inclusive/tablet*');
const SERVER_ONLY = barred(
  'The app does not bundle what only the server needs.',
  '@inclusive/core/compose/*',
  '@inclusive/core/practice/*',
  '@inclusive/core/tools/*/draft',
  '@inclusive/core/generation/stand-in',
);
const SQLITE = barred('Only data/ touches SQLite.', 'expo-sqlite');
const DEVICE = barred(
  'Only platform/ touches the network and the device.',
  '@react-native-community/netinfo',
  'expo/fetch',
  ...['clipboard', 'document-picker', 'file-system', 'image-picker', 'localization'].map((name) => `expo-${name}`),
  ...['print', 'secure-store', 'sharing', 'speech'].map((name) => `expo-${name}`),
);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.ts', 'evals/out/', 'test-results/', 'playwright-report/']),
  { files: ['apps/tablet/**'], extends: [expo] },
  { files: ['**/*.{ts,tsx}'], ignores: ['apps/tablet/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  {
    // Hermes lacks these, and tests under Node would not notice.
    files: ['packages/core/src/**', 'apps/tablet/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'AbortSignal', property: 'timeout' },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      ...importRule(barred('Core is plain TypeScript.', 'node:*', 'react*', 'expo*', '@inclusive/*')),
      'no-restricted-globals': ['error', 'fetch'],
    },
  },
  { files: ['apps/server/src/**'], rules: importRule(OTHER_APP) },
  {
    files: ['apps/tablet/src/**'],
    ignores: TESTS,
    rules: { ...importRule(OTHER_APP, SERVER_ONLY, SQLITE, DEVICE), 'no-restricted-globals': ['error', 'fetch'] },
  },
  { files: ['apps/tablet/src/data/**'], ignores: TESTS, rules: importRule(OTHER_APP, SERVER_ONLY, DEVICE) },
  {
    files: ['apps/tablet/src/platform/**'],
    ignores: TESTS,
    rules: { ...importRule(OTHER_APP, SERVER_ONLY, SQLITE), 'no-restricted-globals': 'off' },
  },
);
