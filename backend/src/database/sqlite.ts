import { closeSync, existsSync, openSync } from 'node:fs';
import Driver from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { Sequelize, type Transaction } from 'sequelize';
import { OWNER_ONLY } from '../config/dataFolder.ts';
import type { Engine } from './engine.ts';
import type { Selection } from './selection.ts';
import { sharingCommits } from './sharedCommits.ts';
import { sql, type Sql } from './sql.ts';
import { sqlite3Over, type Prepare } from './sqlite3Adapter.ts';

// The driver waits for a lock on the event loop. That is harmless only while the file is opened.
const BUSY_TIMEOUT_MS = { opening: 10_000, reading: 50, writing: 0 };
const CHECKPOINT_RETRY_MS = 1000;

// The system caches the file too, and each commit empties the reader's cache.
const CACHE_KB = 4000;

interface Connection {
  handle: Driver.Database;
  prepare: Prepare;
  select(clause: Sql, from: Sql): unknown[];
}

type RowReader = (values: Sql['values']) => unknown[];

function memoised<Value extends object>(make: (text: string) => Value): (text: string) => Value {
  const values = new LRUCache<string, Value>({ max: 500, memoMethod: text => make(text) });
  return text => values.memo(text);
}

/** Naming the columns here takes half the time that the driver takes to. */
function rowReader(statement: Driver.Statement): RowReader {
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map(name => [name, null]));
  return values =>
    (statement.all(values) as unknown[][]).map(cells => {
      const row = { ...blank };
      names.forEach((name, index) => (row[name] = cells[index]));
      return row;
    });
}

function connect(file: string, pragmas: string[]): Connection {
  const handle = new Driver(file, { timeout: BUSY_TIMEOUT_MS.opening });
  try {
    [`cache_size = -${CACHE_KB}`, ...pragmas].forEach(pragma => handle.pragma(pragma));
  } catch (error) {
    handle.close();
    throw error;
  }
  // Statements are found by their two parts: joining them for every query would cost more.
  const readersFrom = memoised(() => new Map<string, RowReader>());
  return {
    handle,
    prepare: memoised(text => handle.prepare(text)),
    select(clause, from) {
      const readers = readersFrom(from.text);
      let read = readers.get(clause.text);
      if (!read) {
        read = rowReader(handle.prepare(`${clause.text} ${from.text}`));
        readers.set(clause.text, read);
      }
      return read([...clause.values, ...from.values]);
    },
  };
}

/** One connection writes, a transaction at a time; another reads what has been committed. */
export function openSqlite(file: string): Engine {
  if (!existsSync(file)) {
    // SQLite gives its journal files the permissions of this one.
    closeSync(openSync(file, 'a', OWNER_ONLY.file));
  }
  const writer = connect(file, [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
    // What undoes a savepoint would otherwise be written to a file outside the data folder.
    'temp_store = MEMORY',
    `busy_timeout = ${BUSY_TIMEOUT_MS.writing}`,
  ]);
  const reader = connect(file, ['query_only = ON', `busy_timeout = ${BUSY_TIMEOUT_MS.reading}`]);
  const sequelize = new Sequelize({
    dialect: 'sqlite',
    storage: file,
    dialectModule: sqlite3Over(writer.prepare),
    logging: false,
  });
  const inTurn = pLimit(1);
  const run = (text: string): void => void writer.prepare(text).run();

  async function transact(work: (transaction: Transaction) => Promise<void>): Promise<void> {
    try {
      await sequelize.transaction(work);
    } finally {
      // Sequelize answers a failed commit by closing the connection, and ours stays open.
      if (writer.handle.inTransaction) {
        run('ROLLBACK');
      }
    }
  }

  let checkpointRetry: NodeJS.Timeout | undefined;

  /** Another process's snapshot or write keeps the journal in use, so this tries until it is over. */
  function checkpoint(): Promise<void> {
    return inTurn(() => {
      clearTimeout(checkpointRetry);
      // The first column tells whether another connection was in the way.
      if (
        writer.handle.open &&
        writer.handle.pragma('wal_checkpoint(TRUNCATE)', { simple: true })
      ) {
        // A failing disk is left to the next upkeep, which logs it.
        const retry = (): void => void checkpoint().catch(() => undefined);
        checkpointRetry = setTimeout(retry, CHECKPOINT_RETRY_MS).unref();
      }
    });
  }

  return {
    sequelize,
    // The one writer holds the whole database.
    lockClauses: { exclusive: sql``, shared: sql`` },
    orderedJoin: sql`CROSS JOIN`,
    select: async <Row>({ clause }: Selection<Row>, from: Sql, transaction?: Transaction) =>
      (transaction ? writer : reader).select(clause, from) as Row[],
    async execute({ text, values }) {
      const { changes, lastInsertRowid } = writer.prepare(text).run(values);
      return { matchedRows: changes, insertedSeq: Number(lastInsertRowid) };
    },
    transact: sharingCommits({ inTurn, transact, run }),
    checkpoint,
    close: () =>
      inTurn(async () => {
        clearTimeout(checkpointRetry);
        await sequelize.close();
        reader.handle.close();
        writer.handle.close();
      }),
  };
}
