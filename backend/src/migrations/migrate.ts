import { Umzug } from 'umzug';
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

export async function migrate(db: Database): Promise<void> {
  const dialect = db.engine.sequelize.getDialect() as MigrationContext['dialect'];
  await db.write(async tx => {
    const context = { tx, dialect };
    await createTable(context, 'migrations', { columns: 'name VARCHAR(100) PRIMARY KEY' });
    await new Umzug({
      migrations: Object.entries(MIGRATIONS).map(([name, up]) => ({ name, up: () => up(context) })),
      storage: {
        executed: async () =>
          (await tx.select<{ name: string }>(sql`SELECT name FROM migrations`)).map(
            row => row.name,
          ),
        logMigration: async ({ name }) =>
          void (await tx.execute(sql`INSERT INTO migrations (name) VALUES (${name})`)),
        unlogMigration: async ({ name }) =>
          void (await tx.execute(sql`DELETE FROM migrations WHERE name = ${name}`)),
      },
      logger: undefined,
    }).up();
  });
}
