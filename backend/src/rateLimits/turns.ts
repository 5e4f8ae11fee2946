import { performance } from 'node:perf_hooks';
import { LRUCache } from 'lru-cache';
import { backlog } from '../config/backlog.ts';
import { FairQueue, type QueueLimits, type Sender } from './fairQueue.ts';

// A request that takes longer is waiting for something, and lets its sender's next one begin.
const LONGEST_TURN_MS = 50;
// An address may use the event loop for this long without a rest, and then for half of the time.
const BURST_MS = 40;
const LONGEST_REST_MS = 100;
// With this many requests waiting, an address also gives way to new connections.
const FLOOD = 8;

/** Tells how long the event loop has worked for a turn. Turns that overlap share the time. */
class BusyClock {
  private turns = 0;
  private busyMs = 0;
  private msPerTurn = 0;

  /** Counts a turn in or out. The difference between its two readings is its share. */
  read(change: 1 | -1): number {
    const busyMs = performance.now() - performance.nodeTiming.idleTime;
    this.msPerTurn += this.turns > 0 ? (busyMs - this.busyMs) / this.turns : 0;
    this.busyMs = busyMs;
    this.turns += change;
    return this.msPerTurn;
  }
}

/**
 * Shares the event loop. A limit on concurrent requests would not: on SQLite each runs to its end
 * before the next is even read. So a turn is held until the loop has gone round, and an address
 * that keeps the loop busy rests.
 */
export class Turns {
  private readonly queue: FairQueue;
  private readonly clock = new BusyClock();
  /** For each address, when it will have rested for as long as it has worked. */
  private readonly restedAt = new LRUCache<string, number>({ max: 1000 });

  /** Most of a flood waits in `otherQueues`, which let only a few requests on to their turns. */
  constructor(
    limits: QueueLimits,
    private readonly otherQueues: FairQueue[] = [],
  ) {
    this.queue = new FairQueue(limits);
  }

  run<Result>(sender: Sender, task: () => Promise<Result> | Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.queue
        .run(sender, () => this.hold(sender, async () => task(), resolve, reject))
        .catch(reject);
    });
  }

  /** The task's outcome is passed on at once. This resolves when the next turn may begin. */
  private hold<Result>(
    { address }: Sender,
    task: () => Promise<Result>,
    resolve: (result: Result) => void,
    reject: (error: unknown) => void,
  ): Promise<void> {
    return new Promise(release => {
      const [beganAt, reading] = [performance.now(), this.clock.read(1)];
      let isOver = false;
      const end = (): void => {
        if (!isOver) {
          isOver = true;
          clearTimeout(deadline);
          const restMs = this.restAfter(address, beganAt, this.clock.read(-1) - reading);
          const handOver = (): void =>
            release(this.isFlooding(address) ? backlog.cleared() : undefined);
          void (restMs >= 1 ? setTimeout(handOver, restMs) : setImmediate(handOver));
        }
      };
      const deadline = setTimeout(end, LONGEST_TURN_MS);
      void task().then(resolve, reject).then(end);
    });
  }

  private isFlooding(address: string): boolean {
    const queues = [this.queue, ...this.otherQueues];
    return queues.reduce((sum, queue) => sum + queue.waitingAt(address), 0) >= FLOOD;
  }

  private restAfter(address: string, beganAt: number, workedMs: number): number {
    const now = performance.now();
    const restedAt = Math.min(
      Math.max(this.restedAt.get(address) ?? 0, beganAt) + 2 * workedMs,
      now + BURST_MS + LONGEST_REST_MS,
    );
    this.restedAt.set(address, restedAt);
    return restedAt - now - BURST_MS;
  }
}
