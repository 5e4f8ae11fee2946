import type { MigrationContext } from './table.ts';

export async function addModerationTables(_context: MigrationContext): Promise<void> {}
