import type { ResultSetHeader } from 'mysql2';
import type { Transaction } from 'sequelize';
import { codeOf } from '../config/log.ts';
import type { Engine } from './engine.ts';
import { openReadingPool, openWritingPool } from './mysqlPools.ts';
import type { Selection } from './selection.ts';
import { sql, type Sql } from './sql.ts';

const ATTEMPTS = 8;

// A duplicate means that a twin request won the race: a second run sees its row and answers right.
const RETRIED_ERRORS = ['ER_LOCK_DEADLOCK', 'ER_DUP_ENTRY'];

function lostARace(error: unknown): boolean {
  return RETRIED_ERRORS.includes(String(codeOf(error)));
}

export function openMysql(url: string): Engine {
  const { sequelize, runIn } = openWritingPool(url);
  const reading = openReadingPool(url);

  return {
    sequelize,
    lockClauses: { exclusive: sql`FOR UPDATE`, shared: sql`LOCK IN SHARE MODE` },
    orderedJoin: sql`STRAIGHT_JOIN`,
    async select<Row>({ clause }: Selection<Row>, from: Sql, transaction?: Transaction) {
      const query = sql`${clause} ${from}`;
      return (await (transaction ? runIn(transaction, query) : reading.read(query))) as Row[];
    },
    async execute(statement, transaction) {
      const { affectedRows, insertId } = (await runIn(transaction, statement)) as ResultSetHeader;
      return { matchedRows: affectedRows, insertedSeq: insertId };
    },
    async transact(work) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await sequelize.transaction(work);
        } catch (error) {
          if (attempt === ATTEMPTS || !lostARace(error)) {
            throw error;
          }
        }
      }
    },
    // MySQL keeps nothing in the data folder.
    checkpoint: () => Promise.resolve(),
    async close() {
      await sequelize.close();
      await reading.close();
    },
  };
}
