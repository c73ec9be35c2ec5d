import { defineConfig } from 'vitest/config';

const globalSetup = 'scripts/before-tests.mjs';

export default defineConfig({
  test: {
    testTimeout: 90_000,
    projects: [
      // Projects start in the order of their names, and these are the longest tests.
      {
        extends: true,
        test: {
          name: 'built server',
          globalSetup,
          include: ['apps/server/test/*.test.ts'],
        },
      },
      // Core holds no state, and loading the library afresh for each file takes longer than the tests do.
      { extends: true, test: { name: 'core', include: ['packages/**/*.test.ts'], isolate: false } },
      {
        extends: true,
        test: { name: 'server', globalSetup, include: ['apps/server/src/**/*.test.ts', 'evals/**/*.test.ts'] },
      },
    ],
  },
});
