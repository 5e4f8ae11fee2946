import type { Transaction } from 'sequelize';
import { dataFolderAt } from '../config/dataFolder.ts';
import type { Settings } from '../config/settings.ts';
import { defineModels, type Models } from '../models/index.ts';
import type { Engine } from './engine.ts';
import { openMysql } from './mysql.ts';
import { sql, type Sql } from './sql.ts';
import { openSqlite } from './sqlite.ts';

/** Somewhere to read from: the database, or a transaction in it. */
export interface Reader {
  models: Models;
  /** Pass to every model call. */
  transaction: Transaction | undefined;
  select<Row>(statement: Sql): Promise<Row[]>;
  first<Row>(statement: Sql): Promise<Row | undefined>;
}

export interface Writer extends Reader {
  transaction: Transaction;
  /** Resolves to the number of rows matched. */
  execute(statement: Sql): Promise<number>;
  /**
   * Like `first`, and holds the row until the commit. Lock parents before touching their children,
   * and in this order: challenges, groups, posts, users; several of one kind by id.
   */
  lock<Row>(statement: Sql): Promise<Row | undefined>;
  afterCommit(effect: () => void): void;
}

export interface Database extends Reader {
  engine: Engine;
  /** One transaction. `work` may run more than once, and awaits nothing but its own queries. */
  write<Result>(work: (tx: Writer) => Promise<Result>): Promise<Result>;
}

export function openDatabase({ databaseUrl, dataDir }: Settings): Database {
  const engine =
    databaseUrl === null ? openSqlite(dataFolderAt(dataDir).database) : openMysql(databaseUrl);
  const models = defineModels(engine.sequelize);

  function readerIn(transaction?: Transaction): Reader {
    return {
      models,
      transaction,
      select: <Row>(statement: Sql) => engine.select(statement, transaction) as Promise<Row[]>,
      first: async <Row>(statement: Sql) =>
        (await engine.select(statement, transaction))[0] as Row | undefined,
    };
  }

  async function write<Result>(work: (tx: Writer) => Promise<Result>): Promise<Result> {
    // Sequelize's own afterCommit hooks also run when the commit fails.
    let effects: (() => void)[] = [];
    const result = await engine.transact(transaction => {
      const reader = readerIn(transaction);
      effects = [];
      return work({
        ...reader,
        transaction,
        execute: statement => engine.execute(statement, transaction),
        lock: statement => reader.first(sql`${statement} ${engine.forUpdate}`),
        afterCommit: effect => effects.push(effect),
      });
    });
    effects.forEach(effect => effect());
    return result;
  }

  return { ...readerIn(), engine, write };
}
