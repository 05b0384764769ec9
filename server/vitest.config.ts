import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Worker threads inherit these arguments, and need them to load TypeScript.
    execArgv: ['--import', 'tsx'],
    globalSetup: 'test/support/globalSetup.ts',
    // A server opens up to 16 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
