import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/server/**/*.test.ts', 'evals/**/*.test.ts'],
    testTimeout: 30_000,
  },
});
