import { inBatches } from './batches.ts';
import { TEXT } from './columns.ts';
import type { Writer } from './database.ts';
import type { LockMode } from './engine.ts';
import { computed } from './selection.ts';
import { list, sql } from './sql.ts';
import type { Table } from './table.ts';

const ID = computed('id', TEXT, sql`id`);

/** Locks rows of one table in the order of their ids. See `Writer.lock` for the order of tables. */
export async function lockRows(
  tx: Writer,
  table: Table<{ id: string }>,
  ids: readonly (string | null)[],
  mode?: LockMode,
): Promise<void> {
  for (const batch of inBatches([...new Set(ids)].sort())) {
    await tx.lock(ID, sql`FROM ${table.name} WHERE id IN ${list(batch)} ORDER BY id`, mode);
  }
}
