import { Umzug } from 'umzug';
import { OperatorError } from '../config/settings.ts';
import type { Database } from '../database/database.ts';
import { sql } from '../database/sql.ts';
import { MIGRATIONS } from '../models/Migration.ts';
import { createAccountTables } from './001-accounts.ts';
import { createChallengeTables } from './002-challenges.ts';
import { createCommunityTables } from './003-community.ts';
import { allowDeletedWaterLogs } from './004-deleted-water-logs.ts';
import { rememberPasswordRequests } from './005-password-requests.ts';
import { allowCorrections } from './006-corrections.ts';
import { indexNames } from './007-name-search.ts';
import { addModerationTables } from './008-moderation.ts';
import { allowLongWork } from './009-long-work.ts';
import { createHealthChecks } from './010-health-checks.ts';
import { createTable, type MigrationContext } from './table.ts';

const STEPS: Record<string, (context: MigrationContext) => Promise<void>> = {
  '001-accounts': createAccountTables,
  '002-challenges': createChallengeTables,
  '003-community': createCommunityTables,
  '004-deleted-water-logs': allowDeletedWaterLogs,
  '005-password-requests': rememberPasswordRequests,
  '006-corrections': allowCorrections,
  '007-name-search': indexNames,
  '008-moderation': addModerationTables,
  '009-long-work': allowLongWork,
  '010-health-checks': createHealthChecks,
};

// The lock is held by name in MySQL, where a change of schema would release a row lock.
const LOCK_NAME = sql`MD5(CONCAT(DATABASE(), ' migrations'))`;
const LOCK_WAIT_SECONDS = 24 * 60 * 60;

async function runPending(context: MigrationContext): Promise<void> {
  const { tx } = context;
  await createTable(context, 'migrations', { columns: 'name VARCHAR(100) PRIMARY KEY' });
  const executed = await tx.pluck(MIGRATIONS, 'name', sql`FROM migrations`);
  const unknown = executed.find(name => !(name in STEPS));
  if (unknown !== undefined) {
    throw new OperatorError(
      `The database is newer than this program (it has migration ${unknown}), and was left untouched. Upgrade the program.`,
    );
  }
  await new Umzug({
    migrations: Object.entries(STEPS).map(([name, up]) => ({ name, up: () => up(context) })),
    storage: {
      executed: async () => executed,
      logMigration: async ({ name }) => void (await tx.insert(MIGRATIONS, { name })),
      unlogMigration: async ({ name }) =>
        void (await tx.model(MIGRATIONS).destroy({ where: { name }, transaction: tx.transaction })),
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
    await tx.execute(sql`DO GET_LOCK(${LOCK_NAME}, ${LOCK_WAIT_SECONDS})`);
    await runPending({ tx, dialect }).finally(() => tx.execute(sql`DO RELEASE_LOCK(${LOCK_NAME})`));
  });
}
