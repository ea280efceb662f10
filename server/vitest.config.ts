import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { TEST_TIMEOUT_MS } from './test/support/timeout.js';

// A test file opens up to 20 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    globals: true,
    include: ['{src,dev}/**/*.spec.ts', 'test/**/*.e2e-spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    restoreMocks: true,
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: TEST_TIMEOUT_MS,
    hookTimeout: TEST_TIMEOUT_MS,
  },
});
