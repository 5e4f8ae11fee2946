import { addColumn, type MigrationContext } from './table.ts';

export function allowDeletedWaterLogs(context: MigrationContext): Promise<void> {
  return addColumn(context, 'water_logs', 'deletedAt', 'BIGINT');
}
