import { defineConfig } from 'vitest/config';

// The slow tests of what is shipped: `npm run test:release`.
export default defineConfig({ test: { dir: import.meta.dirname, testTimeout: 600_000 } });
