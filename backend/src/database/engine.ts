import type { Sequelize, Transaction } from 'sequelize';
import type { Sql } from './sql.ts';

/** What differs between SQLite and MySQL. */
export interface Engine {
  sequelize: Sequelize;
  /** These two go straight to the driver: Sequelize's own raw query costs several times as much. */
  select(statement: Sql, transaction?: Transaction): Promise<unknown[]>;
  /** Resolves to the number of rows matched. */
  execute(statement: Sql, transaction: Transaction): Promise<number>;
  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** What makes a `SELECT` lock its rows. */
  forUpdate: Sql;
  /** Leaves no copy of deleted rows in the data folder. */
  checkpoint(): Promise<void>;
  close(): Promise<void>;
}
