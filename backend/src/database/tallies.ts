import type { Writer } from './database.ts';
import { Sql, sql, type SqlValue } from './sql.ts';
import type { Table } from './table.ts';

/** Moves the `total` of one row of a counting table, which holds no zeros. Lock its parent first. */
export async function tally<Row extends { total: number }>(
  tx: Writer,
  table: Table<Row>,
  key: Omit<NoInfer<Row>, 'total'>,
  change: number,
): Promise<void> {
  const row = { ...key, total: change } as Row & Record<string, SqlValue>;
  const matches = new Sql(
    table.keyColumns.map(name => `${name} = ?`).join(' AND '),
    table.keyColumns.map(name => row[name] ?? null),
  );
  const moved = await tx.execute(
    sql`UPDATE ${table.name} SET total = total + ${change} WHERE ${matches} AND total <> ${-change}`,
  );
  if (moved === 0) {
    await (change > 0
      ? tx.insert(table, row)
      : tx.execute(sql`DELETE FROM ${table.name} WHERE ${matches}`));
  }
}
