const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 3000;

/** A timer whose delay doubles with each use, until it is reset. */
export class RetryTimer {
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private delayMs = INITIAL_DELAY_MS;

  schedule(callback: () => void): void {
    this.cancel();
    this.timeout = setTimeout(callback, this.delayMs);
    this.delayMs = Math.min(this.delayMs * 2, MAX_DELAY_MS);
  }

  cancel(): void {
    clearTimeout(this.timeout);
  }

  reset(): void {
    this.cancel();
    this.delayMs = INITIAL_DELAY_MS;
  }
}
