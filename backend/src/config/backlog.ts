const LONGEST_WAIT_MS = 100;

/**
 * Node accepts one connection each time the event loop goes round, in the order they came. Whoever
 * connects after a flood therefore waits for all that is done meanwhile, so floods and long work
 * pause.
 */
class Backlog {
  private hasAccepted = false;
  private next: Promise<void> | undefined;

  noteAccepted(): void {
    this.hasAccepted = true;
  }

  /** Resolves once the loop has gone round with no new connection, or has had its time to. */
  cleared(): Promise<void> {
    return (this.next ??= new Promise(resolve => {
      const giveUpAt = performance.now() + LONGEST_WAIT_MS;
      const look = (): void => {
        if (this.hasAccepted && performance.now() < giveUpAt) {
          this.hasAccepted = false;
          setImmediate(look);
        } else {
          this.next = undefined;
          resolve();
        }
      };
      setImmediate(look);
    }));
  }
}

/** A process has one event loop, and so one backlog. */
export const backlog = new Backlog();
