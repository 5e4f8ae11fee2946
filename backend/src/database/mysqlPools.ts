import { promisify } from 'node:util';
import { createPool, type Connection, type QueryResult } from 'mysql2';
import { ConnectionError, QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { sql, type Sql } from './sql.ts';

const CONNECTIONS = { writing: 16, reading: 8 };

// With these options, rows and counts read exactly as SQLite's do.
const DRIVER_OPTIONS = { charset: 'utf8mb4_bin', decimalNumbers: true, typeCast: true, flags: [] };

async function run(connection: Connection, { text, values }: Sql): Promise<QueryResult> {
  try {
    return await new Promise((resolve, reject) => {
      connection.query(text, [...values], (error, result) =>
        error ? reject(error) : resolve(result),
      );
    });
  } catch (error) {
    // The log needs the caller's stack. mysql2's promise interface takes one for every query.
    Error.captureStackTrace(error as Error);
    throw error;
  }
}

async function prepareSession(connection: Connection): Promise<void> {
  // Whatever the server's default, escaping must mean what the driver takes it to mean.
  await run(connection, sql`SET SESSION sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY'`);
  // After waiting for a lock, a transaction must see what its holder wrote.
  await run(connection, sql`SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED`);
}

interface ReadingPool {
  read(query: Sql): Promise<QueryResult>;
  close(): Promise<void>;
}

export function openReadingPool(uri: string): ReadingPool {
  const pool = createPool({ uri, ...DRIVER_OPTIONS, connectionLimit: CONNECTIONS.reading });
  const acquire = promisify(pool.getConnection.bind(pool));
  const prepared = new WeakSet<Connection>();
  return {
    async read(query) {
      const connection = await acquire().catch((error: Error) => {
        throw new ConnectionError(error);
      });
      try {
        if (!prepared.has(connection)) {
          await prepareSession(connection);
          prepared.add(connection);
        }
        return await run(connection, query);
      } finally {
        connection.release();
      }
    },
    close: () => pool.promise().end(),
  };
}

interface WritingPool {
  sequelize: Sequelize;
  runIn(transaction: Transaction, statement: Sql): Promise<QueryResult>;
}

/**
 * Sequelize shows its connections to hooks, and does not say which one a transaction has. So each
 * is given a number in its session, and a transaction is asked for that number once.
 */
export function openWritingPool(url: string): WritingPool {
  const numbers = new Map<Connection, number>();
  const connections = new WeakMap<Transaction, Connection>();
  let opened = 0;
  const sequelize = new Sequelize(url, {
    logging: false,
    pool: { max: CONNECTIONS.writing },
    dialectOptions: { ...DRIVER_OPTIONS },
    hooks: {
      async afterConnect(opening) {
        const [connection, number] = [opening as Connection, (opened += 1)];
        await prepareSession(connection);
        await run(connection, sql`SET @connection_number = ${number}`);
        numbers.set(connection, number);
      },
      beforeDisconnect: connection => void numbers.delete(connection as Connection),
    },
  });

  async function findConnection(transaction: Transaction): Promise<Connection> {
    const [session] = await sequelize.query<Record<string, unknown>>(
      'SELECT @connection_number AS number',
      {
        transaction,
        type: QueryTypes.SELECT,
      },
    );
    const [connection] = [...numbers].find(([, number]) => number === session?.number) ?? [];
    if (!connection) {
      throw new ConnectionError(new Error('The transaction has lost its connection.'));
    }
    return connection;
  }

  return {
    sequelize,
    async runIn(transaction, statement) {
      const connection = connections.get(transaction) ?? (await findConnection(transaction));
      connections.set(transaction, connection);
      return run(connection, statement);
    },
  };
}
