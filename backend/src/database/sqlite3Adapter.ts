import type Driver from 'better-sqlite3';

export type Prepare = (text: string) => Driver.Statement;

type Bindings = unknown[] | Record<string, unknown>;
type Callback = (this: unknown, error: unknown, rows?: unknown[]) => void;

/** sqlite3 names a parameter `$1` where better-sqlite3 names it `1`. */
function withoutSigils(bindings: Bindings): Bindings {
  return Array.isArray(bindings)
    ? bindings
    : Object.fromEntries(Object.entries(bindings).map(([name, value]) => [name.slice(1), value]));
}

/** As much of the `sqlite3` package's interface as Sequelize uses, over two open connections. */
export function sqlite3Over(reader: Prepare, writer: Prepare): object {
  class Database {
    /** Sequelize sets this on the connection of a transaction. */
    uuid: string | undefined;

    constructor(_file: string, _mode: number, opened: (error: null) => void) {
      queueMicrotask(() => opened(null));
    }

    all(text: string, second: Bindings | Callback = [], third?: Callback): void {
      const [bindings, done] = typeof second === 'function' ? [[], second] : [second, third];
      try {
        const statement = (this.uuid === undefined ? reader : writer)(text);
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
      this.all(text, second, third);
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
