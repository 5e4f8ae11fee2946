/** Waits that double, from `firstMs` up to `longestMs`. */
export class BackOff {
  private readonly firstMs: number;
  private readonly longestMs: number;
  private waits = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(firstMs: number, longestMs: number) {
    this.firstMs = firstMs;
    this.longestMs = longestMs;
  }

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  get nextWaitMs(): number {
    return Math.min(this.firstMs * 2 ** this.waits, this.longestMs);
  }

  /** Replaces any wait under way. */
  schedule(retry: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timer = undefined;
      retry();
    }, this.nextWaitMs);
    this.waits += 1;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.waits = 0;
  }
}
