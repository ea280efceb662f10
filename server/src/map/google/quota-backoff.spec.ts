import { QuotaBackoff } from './quota-backoff.js';

const measurePauseSeconds = (backoff: QuotaBackoff) => {
  backoff.recordFailure();
  let seconds = 0;
  while (backoff.isActive()) {
    vi.advanceTimersByTime(1000);
    seconds += 1;
  }
  return seconds;
};

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('QuotaBackoff', () => {
  it('doubles the pause after each failure, up to a minute', () => {
    const backoff = new QuotaBackoff();

    const pausesSeconds = Array.from({ length: 8 }, () => measurePauseSeconds(backoff));

    expect(pausesSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  it('counts simultaneous failures as one', () => {
    const backoff = new QuotaBackoff();

    backoff.recordFailure();

    expect(measurePauseSeconds(backoff)).toBe(1);
  });

  it('returns to the shortest pause after a success', () => {
    const backoff = new QuotaBackoff();
    measurePauseSeconds(backoff);

    backoff.recordSuccess();

    expect(measurePauseSeconds(backoff)).toBe(1);
  });
});
