import { createTable, type MigrationContext } from './table.ts';

export function createHealthChecks(context: MigrationContext): Promise<void> {
  return createTable(context, 'health_checks', {
    columns: 'id INTEGER NOT NULL PRIMARY KEY, flip INTEGER NOT NULL',
  });
}
