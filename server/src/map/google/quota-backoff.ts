const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** The exponential backoff that Google asks for after a quota error. */
export class QuotaBackoff {
  private delayMs = INITIAL_DELAY_MS;
  private resumeAtMs = 0;

  isActive(): boolean {
    return Date.now() < this.resumeAtMs;
  }

  recordFailure(): void {
    // The tiles of one screen fail together, and count as one failure.
    if (!this.isActive()) {
      this.resumeAtMs = Date.now() + this.delayMs;
      this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
    }
  }

  recordSuccess(): void {
    this.delayMs = INITIAL_DELAY_MS;
  }
}
