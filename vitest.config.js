import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Most suites load real models or a real database, and each takes memory and both cores.
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 600_000,
    include: ['{cli,contract,engine,server}/**/*.test.ts'],
  },
});
