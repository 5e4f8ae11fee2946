import { closeSync, existsSync, openSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import Driver from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { Sequelize, Transaction } from 'sequelize';
import { OWNER_ONLY } from '../config/dataFolder.ts';
import type { Engine } from './engine.ts';
import { sql } from './sql.ts';
import { sqlite3Over, type Prepare } from './sqlite3Adapter.ts';

// How long to wait while another process, such as `wlc`, writes.
const BUSY_TIMEOUT_MS = 10_000;

function connect(file: string, pragmas: string[]): { handle: Driver.Database; prepare: Prepare } {
  const handle = new Driver(file, { timeout: BUSY_TIMEOUT_MS });
  pragmas.forEach(pragma => handle.pragma(pragma));
  const statements = new LRUCache<string, Driver.Statement>({
    max: 500,
    memoMethod: text => handle.prepare(text),
  });
  return { handle, prepare: text => statements.memo(text) };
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
  ]);
  const reader = connect(file, ['query_only = ON']);
  const sequelize = new Sequelize({
    dialect: 'sqlite',
    storage: file,
    dialectModule: sqlite3Over(reader.prepare, writer.prepare),
    transactionType: Transaction.TYPES.IMMEDIATE,
    logging: false,
  });
  const inTurn = pLimit(1);

  return {
    sequelize,
    forUpdate: sql``,
    select: async ({ text, values }, transaction) =>
      (transaction ? writer : reader).prepare(text).all(values),
    execute: async ({ text, values }) => writer.prepare(text).run(values).changes,
    transact: work =>
      inTurn(async () => {
        // The driver is synchronous: without this, a run of writes would starve every socket.
        await setImmediate();
        return sequelize.transaction(work);
      }),
    scrub: () => inTurn(() => void writer.handle.pragma('wal_checkpoint(TRUNCATE)')),
    close: () =>
      inTurn(async () => {
        await sequelize.close();
        reader.handle.close();
        writer.handle.close();
      }),
  };
}
