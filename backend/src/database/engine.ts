import type { Sequelize, Transaction } from 'sequelize';
import type { Selection } from './selection.ts';
import type { Sql } from './sql.ts';

/** A shared lock is what a new row's foreign key takes on its parent. */
export type LockMode = 'exclusive' | 'shared';

export interface Executed {
  matchedRows: number;
  insertedSeq: number;
}

/**
 * What differs between SQLite and MySQL. On both, Sequelize runs the transactions and models, and
 * a read outside a transaction has a connection of its own.
 */
export interface Engine {
  sequelize: Sequelize;
  /** `select` and `execute` go straight to the driver: `sequelize.query` costs several times more. */
  select<Row>(selection: Selection<Row>, from: Sql, transaction?: Transaction): Promise<Row[]>;
  execute(statement: Sql, transaction: Transaction): Promise<Executed>;
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** What makes a `SELECT` lock its rows. */
  lockClauses: Record<LockMode, Sql>;
  /** A `JOIN` that reads its left side first, whatever the planner would guess. */
  orderedJoin: Sql;
  /**
   * Empties SQLite's write-ahead log, so that no copy of a deleted row stays in the data folder.
   * While another process uses the log, this resolves at once and finishes the job afterwards.
   */
  checkpoint(): Promise<void>;
  close(): Promise<void>;
}
