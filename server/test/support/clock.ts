import { milliseconds } from 'date-fns/milliseconds';
import type { Duration } from 'date-fns';

/** Moves `Date` for the test and its in-process server. Timers stay real. */
export const advanceClock = (duration: Duration): void => {
  vi.setSystemTime(Date.now() + milliseconds(duration));
};
