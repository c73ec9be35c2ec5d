import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    projects: [
      // Core holds no state, and loading the library afresh for each file takes longer than the tests do.
      { extends: true, test: { name: 'core', include: ['packages/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: {
          name: 'server',
          globalSetup: 'scripts/before-tests.mjs',
          include: ['apps/server/**/*.test.ts', 'evals/**/*.test.ts'],
        },
      },
    ],
  },
});
