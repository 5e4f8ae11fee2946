import { Umzug } from 'umzug';
import { OperatorError } from '../config/settings.ts';
import type { Database } from '../database/database.ts';
import { sql } from '../database/sql.ts';
import { createAccountTables } from './001-accounts.ts';
import { createChallengeTables } from './002-challenges.ts';
import { createCommunityTables } from './003-community.ts';
import { createTable, type MigrationContext } from './table.ts';

const MIGRATIONS: Record<string, (context: MigrationContext) => Promise<void>> = {
  '001-accounts': createAccountTables,
  '002-challenges': createChallengeTables,
  '003-community': createCommunityTables,
};

// Held by name in MySQL, where a change of schema ends the transaction and its row locks.
const LOCK_NAME = sql`MD5(CONCAT(DATABASE(), ' migrations'))`;
const LOCK_WAIT_SECONDS = 24 * 60 * 60;

async function runPending(context: MigrationContext): Promise<void> {
  const { tx } = context;
  await createTable(context, 'migrations', { columns: 'name VARCHAR(100) PRIMARY KEY' });
  const executed = (await tx.select<{ name: string }>(sql`SELECT name FROM migrations`)).map(
    row => row.name,
  );
  const unknown = executed.find(name => !(name in MIGRATIONS));
  if (unknown !== undefined) {
    throw new OperatorError(
      `The database is newer than this program (it has migration ${unknown}), and was left untouched. Upgrade the program.`,
    );
  }
  await new Umzug({
    migrations: Object.entries(MIGRATIONS).map(([name, up]) => ({ name, up: () => up(context) })),
    storage: {
      executed: async () => executed,
      logMigration: async ({ name }) =>
        void (await tx.execute(sql`INSERT INTO migrations (name) VALUES (${name})`)),
      unlogMigration: async ({ name }) =>
        void (await tx.execute(sql`DELETE FROM migrations WHERE name = ${name}`)),
    },
    logger: undefined,
  }).up();
}

/** Nodes that start together take turns. */
export function migrate(db: Database): Promise<void> {
  const dialect = db.engine.sequelize.getDialect() as MigrationContext['dialect'];
  return db.write(async tx => {
    if (dialect === 'sqlite') {
      return runPending({ tx, dialect });
    }
    await tx.select(sql`SELECT GET_LOCK(${LOCK_NAME}, ${LOCK_WAIT_SECONDS})`);
    await runPending({ tx, dialect }).finally(() =>
      tx.select(sql`SELECT RELEASE_LOCK(${LOCK_NAME})`),
    );
  });
}
