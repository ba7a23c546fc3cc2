import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    // The figures that the tests print are their point.
    reporters: ['verbose'],
    testTimeout: (process.env.FAULTS === 'long' ? 30 : 10) * 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    maxWorkers: 3,
  },
});
