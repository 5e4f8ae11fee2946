import type { Writer } from './database.ts';
import { list, type Sql, type SqlValue } from './sql.ts';

const ITEMS_PER_STATEMENT = 500;

/** Cuts any number of values or rows into lots that each fit one statement. */
export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ITEMS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ITEMS_PER_STATEMENT, (index + 1) * ITEMS_PER_STATEMENT),
  );
}

/**
 * Runs `change` on any number of values, a bracketed list of them at a time. It stands in for
 * `IN (SELECT …)` in an `UPDATE` or `DELETE`, for which MariaDB reads the whole table.
 */
export async function executeForValues(
  tx: Writer,
  values: readonly SqlValue[],
  change: (batch: Sql) => Sql,
): Promise<void> {
  for (const batch of inBatches(values)) {
    await tx.execute(change(list(batch)));
  }
}
