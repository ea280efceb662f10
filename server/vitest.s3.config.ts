import { defineConfig } from 'vitest/config';
import { TEST_TIMEOUT_MS } from './test/support/timeout.js';

export default defineConfig({
  test: { globals: true, include: ['test/**/*.s3-spec.ts'], testTimeout: TEST_TIMEOUT_MS },
});
