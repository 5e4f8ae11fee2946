import type { MigrationContext } from './table.ts';

export async function allowLongWork(_context: MigrationContext): Promise<void> {}
