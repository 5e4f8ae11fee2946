import type Driver from 'better-sqlite3';

export type Prepare = (text: string) => Driver.Statement;

type Bindings = unknown[] | Record<string, unknown>;
type Callback = (this: unknown, error: unknown, rows?: unknown[]) => void;

// Sequelize sends this before every transaction. The connection has it on already, and setting it
// makes SQLite compile each prepared statement again.
const REDUNDANT_PRAGMA = 'PRAGMA FOREIGN_KEYS=ON';

// The engine has begun the transaction already, because it may have had to wait for the lock.
const BEGIN = /^BEGIN\b/;

/** sqlite3 names a parameter `$1` where better-sqlite3 names it `1`. */
function withoutSigils(bindings: Bindings): Bindings {
  return Array.isArray(bindings)
    ? bindings
    : Object.fromEntries(Object.entries(bindings).map(([name, value]) => [name.slice(1), value]));
}

/** Sequelize's `dialectModule`: as much of the `sqlite3` package as it uses, on one connection. */
export function sqlite3Over(prepare: Prepare): object {
  class Database {
    constructor(_file: string, _mode: number, opened: (error: null) => void) {
      queueMicrotask(() => opened(null));
    }

    all(text: string, second: Bindings | Callback = [], third?: Callback): void {
      const [bindings, done] = typeof second === 'function' ? [[], second] : [second, third];
      if (BEGIN.test(text)) {
        done?.call({}, null, []);
        return;
      }
      try {
        const statement = prepare(text);
        if (statement.reader) {
          done?.call({}, null, statement.all(withoutSigils(bindings)));
        } else {
          const { lastInsertRowid, changes } = statement.run(withoutSigils(bindings));
          done?.call({ lastID: lastInsertRowid, changes }, null, []);
        }
      } catch (error) {
        done?.call({}, error);
      }
    }

    run(text: string, second?: Bindings | Callback, third?: Callback): void {
      if (text !== REDUNDANT_PRAGMA) {
        this.all(text, second, third);
      }
    }

    serialize(work: () => void): void {
      work();
    }

    close(closed?: (error: null) => void): void {
      closed?.(null);
    }
  }
  return { Database };
}
