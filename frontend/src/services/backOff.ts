/**
 * Waits that double, from `firstMs` up to `longestMs`. Each is cut by up to half at random, so
 * that phones which lost the server together do not all return together.
 */
export class BackOff {
  private readonly firstMs: number;
  private readonly longestMs: number;
  private waits = 0;
  private jitter = Math.random();
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(firstMs: number, longestMs: number) {
    this.firstMs = firstMs;
    this.longestMs = longestMs;
  }

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  get nextWaitMs(): number {
    const ceiling = Math.min(this.firstMs * 2 ** this.waits, this.longestMs);
    return Math.round(ceiling * (1 - this.jitter / 2));
  }

  /** Runs `retry` after the next wait, in place of any wait under way. */
  schedule(retry: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      retry();
    }, this.nextWaitMs);
    this.waits += 1;
    this.jitter = Math.random();
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.waits = 0;
  }
}
