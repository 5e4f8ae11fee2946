import type { Writer } from '../database/database.ts';
import { Sql, sql } from '../database/sql.ts';

export interface MigrationContext {
  tx: Writer;
  dialect: 'sqlite' | 'mysql';
}

interface Table {
  /** Gives the table `seq`, a primary key that rises with each row and is never reused. */
  numbered?: true;
  columns: string;
  /** Each index's name, and its columns. */
  indexes?: Record<string, string>;
}

/** Safe to run again, because MySQL cannot roll back a migration that stopped halfway. */
export async function createTable(
  { tx, dialect }: MigrationContext,
  name: string,
  { numbered, columns, indexes = {} }: Table,
): Promise<void> {
  const create = `CREATE TABLE IF NOT EXISTS ${name}`;
  const keys = Object.entries(indexes).map(([key, on]) => ({ key: `${name}_${key}`, on }));
  const statements = {
    sqlite: [
      numbered
        ? `${create} (seq INTEGER PRIMARY KEY AUTOINCREMENT, ${columns})`
        : `${create} (${columns}) WITHOUT ROWID`,
      ...keys.map(({ key, on }) => `CREATE INDEX IF NOT EXISTS ${key} ON ${name} (${on})`),
    ],
    mysql: [
      `${create} (${numbered ? 'seq BIGINT PRIMARY KEY AUTO_INCREMENT,' : ''} ${columns}
        ${keys.map(({ key, on }) => `, INDEX ${key} (${on})`).join('')}
      ) ENGINE InnoDB CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`,
    ],
  };
  for (const statement of statements[dialect]) {
    await tx.execute(new Sql(statement));
  }
}

/** Safe to run again, like `createTable`. The column must allow null, or have a default. */
export async function addColumn(
  { tx, dialect }: MigrationContext,
  table: string,
  column: string,
  type: string,
): Promise<void> {
  const existing = {
    sqlite: sql`FROM pragma_table_info(${table}) WHERE name = ${column}`,
    mysql: sql`FROM information_schema.columns
      WHERE table_schema = DATABASE() AND table_name = ${table} AND column_name = ${column}`,
  };
  if (!(await tx.exists(existing[dialect]))) {
    await tx.execute(new Sql(`ALTER TABLE ${table} ADD COLUMN ${column} ${type}`));
  }
}

function hasIndex({ tx, dialect }: MigrationContext, table: string, key: string): Promise<boolean> {
  const existing = {
    sqlite: sql`FROM sqlite_master WHERE type = 'index' AND name = ${key}`,
    mysql: sql`FROM information_schema.statistics
      WHERE table_schema = DATABASE() AND table_name = ${table} AND index_name = ${key}`,
  };
  return tx.exists(existing[dialect]);
}

/** Safe to run again, like `createTable`. */
export async function addIndex(
  context: MigrationContext,
  table: string,
  name: string,
  columns: string,
): Promise<void> {
  const key = `${table}_${name}`;
  if (!(await hasIndex(context, table, key))) {
    await context.tx.execute(new Sql(`CREATE INDEX ${key} ON ${table} (${columns})`));
  }
}

/** Safe to run again, like `createTable`. */
export async function dropIndex(
  context: MigrationContext,
  table: string,
  name: string,
): Promise<void> {
  const key = `${table}_${name}`;
  if (await hasIndex(context, table, key)) {
    const statement = { sqlite: `DROP INDEX ${key}`, mysql: `DROP INDEX ${key} ON ${table}` };
    await context.tx.execute(new Sql(statement[context.dialect]));
  }
}
