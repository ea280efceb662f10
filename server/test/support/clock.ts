import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';

/** Moves `Date` for the test and its in-process server. Timers stay real. */
export const advanceClock = (duration: Duration): void => {
  vi.setSystemTime(Date.now() + milliseconds(duration));
};

/** Stops `Date`, so that no rate limit window or backoff ends during a slow test. */
export const freezeClock = (): void => {
  vi.setSystemTime(Date.now());
};
