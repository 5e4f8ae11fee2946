import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Transaction } from 'sequelize';
import { codeOf } from '../config/log.ts';
import type { Engine } from './engine.ts';

// The driver is synchronous, so every socket waits while a commit gathers its writes.
const LONGEST_TURN_MS = 15;

// While another process, such as `wlc`, holds the write lock.
const LOCK_WAIT_MS = 5000;
const LOCK_RETRY_MS = 4;

interface Write {
  askedAt: number;
  work(transaction: Transaction): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface WritingConnection {
  /** Runs one task at a time on the writing connection. */
  inTurn(task: () => Promise<void>): Promise<void>;
  /** Runs `work` in the transaction that has been begun, and ends it. */
  transact(work: (transaction: Transaction) => Promise<void>): Promise<void>;
  run(statement: string): void;
}

/**
 * Writes that wait together share one commit, and so one sync to disk. Each is undone alone if it
 * fails. None is answered before the commit: even a refusal may rest on an earlier one's rows.
 */
export function sharingCommits({ inTurn, transact, run }: WritingConnection): Engine['transact'] {
  const waiting: Write[] = [];

  /** Resolves to a function that answers the write. Throws only if the whole transaction is lost. */
  async function apply(write: Write, transaction: Transaction): Promise<() => void> {
    run('SAVEPOINT one_write');
    let answer: () => void;
    try {
      const result = await write.work(transaction);
      answer = () => write.resolve(result);
    } catch (error) {
      try {
        run('ROLLBACK TO one_write');
      } catch {
        // On a full or failing disk, SQLite has already rolled everything back.
        throw error;
      }
      answer = () => write.reject(error);
    }
    run('RELEASE one_write');
    return answer;
  }

  /** Resolves to false if every waiting write had to be given up first. */
  async function begin(): Promise<boolean> {
    while (waiting.length > 0) {
      try {
        run('BEGIN IMMEDIATE');
        return true;
      } catch (error) {
        const isLocked = String(codeOf(error)).startsWith('SQLITE_BUSY');
        const cutOff = isLocked ? performance.now() - LOCK_WAIT_MS : Infinity;
        while (waiting[0] && waiting[0].askedAt <= cutOff) {
          waiting.shift()?.reject(error);
        }
        await sleep(LOCK_RETRY_MS);
      }
    }
    return false;
  }

  async function commitWaiting(): Promise<void> {
    // Lets the sockets be read, and with them more writes arrive.
    await setImmediate();
    if (!(await begin())) {
      return;
    }
    const taken = waiting.splice(0, 1);
    const answers: (() => void)[] = [];
    try {
      await transact(async transaction => {
        const endOfTurn = performance.now() + LONGEST_TURN_MS;
        for (const write of taken) {
          answers.push(await apply(write, transaction));
          taken.push(...waiting.splice(0, performance.now() < endOfTurn ? 1 : 0));
        }
      });
      answers.forEach(answer => answer());
    } catch (error) {
      taken.forEach(write => write.reject(error));
    }
  }

  return <Result>(work: (transaction: Transaction) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ askedAt: performance.now(), work, resolve, reject });
      void inTurn(async () => (waiting.length > 0 ? commitWaiting() : undefined));
    });
}
