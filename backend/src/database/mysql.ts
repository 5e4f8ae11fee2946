import type { Connection, QueryResult, ResultSetHeader } from 'mysql2';
import { Sequelize, type Transaction } from 'sequelize';
import type { Engine } from './engine.ts';
import { sql, type Sql } from './sql.ts';

const ATTEMPTS = 8;

// A duplicate means that a twin request won the race: a second run sees its row and answers right.
const WORTH_ANOTHER_RUN = ['ER_LOCK_DEADLOCK', 'ER_DUP_ENTRY'];

function lostARace(error: unknown): boolean {
  const { code, parent } = error as { code?: string; parent?: { code?: string } };
  return WORTH_ANOTHER_RUN.includes(code ?? parent?.code ?? '');
}

async function run(connection: unknown, { text, values }: Sql): Promise<QueryResult> {
  const [result] = await (connection as Connection).promise().query(text, [...values]);
  return result;
}

export function openMysql(url: string): Engine {
  const sequelize = new Sequelize(url, {
    logging: false,
    pool: { max: 16 },
    // Rows and counts then read exactly as SQLite's do.
    dialectOptions: { charset: 'utf8mb4_bin', decimalNumbers: true, typeCast: true, flags: [] },
    hooks: {
      async afterConnect(connection) {
        // Whatever the server's default, escaping must mean what the driver takes it to mean.
        await run(connection, sql`SET SESSION sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY'`);
        // After waiting for a lock, a transaction must see what its holder wrote.
        await run(connection, sql`SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED`);
      },
    },
  });

  async function query(statement: Sql, transaction?: Transaction): Promise<QueryResult> {
    if (transaction) {
      return run((transaction as unknown as { connection: unknown }).connection, statement);
    }
    const connection = await sequelize.connectionManager.getConnection({ type: 'read' });
    try {
      return await run(connection, statement);
    } finally {
      sequelize.connectionManager.releaseConnection(connection);
    }
  }

  return {
    sequelize,
    forUpdate: sql`FOR UPDATE`,
    select: async (statement, transaction) => (await query(statement, transaction)) as unknown[],
    execute: async (statement, transaction) =>
      ((await query(statement, transaction)) as ResultSetHeader).affectedRows,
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
    close: () => sequelize.close(),
  };
}
