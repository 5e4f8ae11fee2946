import type { Writer } from './database.ts';
import { insertInto, joined, Sql, sql, type SqlValue } from './sql.ts';

/** Moves the `total` of one row of a counting table, which holds no zeros. Lock its parent first. */
export async function tally(
  tx: Writer,
  table: Sql,
  key: Record<string, SqlValue>,
  change: number,
): Promise<void> {
  const matches = joined(
    Object.entries(key).map(([column, value]) => sql`${new Sql(column)} = ${value}`),
    ' AND ',
  );
  const moved = await tx.execute(
    sql`UPDATE ${table} SET total = total + ${change} WHERE ${matches} AND total <> ${-change}`,
  );
  if (moved === 0) {
    await tx.execute(
      change > 0
        ? insertInto(table, { ...key, total: change })
        : sql`DELETE FROM ${table} WHERE ${matches}`,
    );
  }
}
