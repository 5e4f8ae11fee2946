import { Refusal } from '@wlc/domain';
import { RateRefusal } from './rateRefusal.ts';

/** Whom some work is for. */
export interface Sender {
  address: string;
  /** An account's id. Without a token, whatever else tells the people at one address apart. */
  account: string;
  /** Aborts when the client has left. */
  left?: AbortSignal;
}

const LEVELS = ['all', 'address', 'account'] as const;

/** A level that is left out has no limit. */
type Bounds = Partial<Record<(typeof LEVELS)[number], number>>;

export interface QueueLimits {
  /** What waits in the queue, in the plural, for a refusal's message. */
  what: string;
  running: Bounds;
  waiting: Bounds;
}

/** The work of everyone, of one address, or of one account there. */
class Line {
  running = 0;
  waiting = 0;
  /** In the order in which they will be served. */
  readonly inner = new Map<string, Line>();
  readonly starters = new Set<() => void>();

  constructor(
    readonly key: string,
    readonly mostRunning: number = Infinity,
  ) {}

  get hasRoom(): boolean {
    return this.running < this.mostRunning;
  }

  lineFor(key: string, mostRunning: number | undefined): Line {
    const line = this.inner.get(key) ?? new Line(key, mostRunning);
    this.inner.set(key, line);
    return line;
  }

  /** Starts the work whose turn it is, and sends its line to the back. */
  startNext(): boolean {
    if (this.waiting === 0 || !this.hasRoom) {
      return false;
    }
    for (const start of this.starters) {
      start();
      return true;
    }
    for (const line of this.inner.values()) {
      if (line.startNext()) {
        this.inner.delete(line.key);
        this.inner.set(line.key, line);
        return true;
      }
    }
    return false;
  }
}

type Lines = readonly [all: Line, address: Line, account: Line];

export function clientLeft(): Refusal {
  return new Refusal('unavailable', 'The connection was closed before its turn came.');
}

/**
 * Runs a few tasks at a time. Addresses take turns, and so do the accounts at one address, so a
 * long line delays only its owner. A task whose client leaves while it waits is never run.
 */
export class FairQueue {
  private readonly all: Line;

  constructor(private readonly limits: QueueLimits) {
    this.all = new Line('', limits.running.all);
  }

  async run<Result>(sender: Sender, task: () => Promise<Result> | Result): Promise<Result> {
    if (sender.left?.aborted) {
      throw clientLeft();
    }
    const { running } = this.limits;
    const address = this.all.lineFor(sender.address, running.address);
    const lines = [this.all, address, address.lineFor(sender.account, running.account)] as const;
    if (lines.every(line => line.hasRoom)) {
      this.count(lines, 'running', 1);
    } else {
      await this.waitForTurn(lines, sender.left);
    }
    try {
      return await task();
    } finally {
      this.count(lines, 'running', -1);
      this.all.startNext();
    }
  }

  waitingAt(address: string): number {
    return this.all.inner.get(address)?.waiting ?? 0;
  }

  /** A line with nothing left in it is forgotten. */
  private count(lines: Lines, state: 'running' | 'waiting', change: number): void {
    lines.forEach((line, depth) => {
      line[state] += change;
      if (line.running + line.waiting === 0) {
        lines[depth - 1]?.inner.delete(line.key);
      }
    });
  }

  private refusalIfFull(lines: Lines): Refusal | undefined {
    const { waiting, what } = this.limits;
    const full = LEVELS.findLast(
      (level, depth) => (lines[depth]?.waiting ?? 0) >= (waiting[level] ?? Infinity),
    );
    if (full === 'all') {
      return new Refusal('unavailable', `The server is busy with ${what}. Please try again soon.`);
    }
    const whose = full === 'address' ? ' from one network' : '';
    return full && new RateRefusal(`${waiting[full]} ${what} waiting at once${whose}`, 1000);
  }

  private waitForTurn(lines: Lines, left: AbortSignal | undefined): Promise<void> {
    const refusal = this.refusalIfFull(lines);
    const { starters } = lines[2];
    this.count(lines, 'waiting', 1);
    return new Promise((resolve, reject) => {
      const stopWaiting = (): void => {
        starters.delete(start);
        left?.removeEventListener('abort', drop);
        this.count(lines, 'waiting', -1);
      };
      const start = (): void => {
        this.count(lines, 'running', 1);
        stopWaiting();
        resolve();
      };
      const drop = (): void => {
        stopWaiting();
        reject(refusal ?? clientLeft());
      };
      if (refusal) {
        drop();
      } else {
        starters.add(start);
        left?.addEventListener('abort', drop);
      }
    });
  }
}
