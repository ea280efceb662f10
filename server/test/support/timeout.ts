/** Only ends a test that hangs: no result depends on the machine's speed. */
export const TEST_TIMEOUT_MS = 600_000;
