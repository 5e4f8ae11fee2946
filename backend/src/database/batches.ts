import type { Writer } from './database.ts';
import { list, type Sql, type SqlValue } from './sql.ts';

const VALUES_PER_STATEMENT = 500;

/** Runs `change` on any number of values, a bracketed list of them at a time. */
export async function executeForValues(
  tx: Writer,
  values: SqlValue[],
  change: (batch: Sql) => Sql,
): Promise<void> {
  for (let start = 0; start < values.length; start += VALUES_PER_STATEMENT) {
    await tx.execute(change(list(values.slice(start, start + VALUES_PER_STATEMENT))));
  }
}

/**
 * Runs `change` on the values of a one-column query. It stands in for `IN (SELECT …)` in an
 * `UPDATE` or `DELETE`, for which MariaDB reads the whole table.
 */
export async function executeForFound(
  tx: Writer,
  query: Sql,
  change: (batch: Sql) => Sql,
): Promise<void> {
  const rows = await tx.select<Record<string, SqlValue>>(query);
  await executeForValues(
    tx,
    rows.flatMap(row => Object.values(row)),
    change,
  );
}
