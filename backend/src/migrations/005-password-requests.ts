import { addColumn, type MigrationContext } from './table.ts';

export function rememberPasswordRequests(context: MigrationContext): Promise<void> {
  return addColumn(context, 'credentials', 'passwordRequestId', 'VARCHAR(36)');
}
