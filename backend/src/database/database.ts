import type { Transaction } from 'sequelize';
import { dataFolderAt } from '../config/dataFolder.ts';
import type { Settings } from '../config/settings.ts';
import { INTEGER } from './columns.ts';
import type { Engine, LockMode } from './engine.ts';
import { insertInto } from './inserts.ts';
import { openMysql } from './mysql.ts';
import { computed, type Selection } from './selection.ts';
import { sql, type Sql } from './sql.ts';
import { openSqlite } from './sqlite.ts';
import { modelOf, type ModelOf, type NewRow, type Table } from './table.ts';

/** The database, or a transaction in it. `from` is the rest of a query, from its `FROM` on. */
export interface Reader {
  select<Row>(selection: Selection<Row>, from: Sql): Promise<Row[]>;
  first<Row>(selection: Selection<Row>, from: Sql): Promise<Row | undefined>;
  /** The values of one column. */
  pluck<Row, Name extends keyof Row & string>(
    table: Selection<Row>,
    name: Name,
    from: Sql,
  ): Promise<Row[Name][]>;
  exists(from: Sql): Promise<boolean>;
}

export interface Writer extends Reader {
  model<Row extends object>(table: Table<Row>): ModelOf<Row>;
  /** Pass it to every call on a model. */
  transaction: Transaction;
  /** Resolves to the number of rows matched. */
  execute(statement: Sql): Promise<number>;
  /**
   * For frequent writes, where a model's `create` costs more than the write itself. Resolves to
   * the row's `seq`, if its table has one.
   */
  insert<Row>(table: Table<Row>, row: NewRow<NoInfer<Row>>): Promise<number>;
  /**
   * Like `select`, and holds the rows until the commit. Take rows in this order: challenges,
   * groups, posts, users; several of one table by id. Changing a row takes it too, and so does
   * inserting one that refers to it. The test server checks every transaction for this.
   */
  lock<Row>(selection: Selection<Row>, from: Sql, mode?: LockMode): Promise<Row[]>;
  afterCommit(effect: () => void): void;
}

export interface Database extends Reader {
  engine: Engine;
  /** One transaction. `work` may run more than once, and awaits nothing but its own queries. */
  write<Result>(work: (tx: Writer) => Promise<Result>): Promise<Result>;
}

const FOUND = computed('found', INTEGER, sql`1`);

export function openDatabase({ databaseUrl, dataDir }: Settings): Database {
  const engine =
    databaseUrl === null ? openSqlite(dataFolderAt(dataDir).database) : openMysql(databaseUrl);

  function readerIn(transaction?: Transaction): Reader {
    const select: Reader['select'] = (selection, from) =>
      engine.select(selection, from, transaction);
    return {
      select,
      first: async (selection, from) => (await select(selection, from))[0],
      pluck: async (table, name, from) =>
        (await select(table.pick(name), from)).map(row => row[name]),
      exists: async from => (await select(FOUND, sql`${from} LIMIT 1`)).length > 0,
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
        model: table => modelOf(engine.sequelize, table),
        transaction,
        execute: async statement => (await engine.execute(statement, transaction)).matchedRows,
        insert: async (table, row) =>
          (await engine.execute(insertInto(table, [row]), transaction)).insertedSeq,
        lock: (selection, from, mode = 'exclusive') =>
          reader.select(selection, sql`${from} ${engine.lockClauses[mode]}`),
        afterCommit: effect => effects.push(effect),
      });
    });
    effects.forEach(effect => effect());
    return result;
  }

  return { ...readerIn(), engine, write };
}
