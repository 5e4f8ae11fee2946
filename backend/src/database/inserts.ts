import { commaSeparated, list, Sql, sql, type SqlValue } from './sql.ts';
import type { NewRow, Table } from './table.ts';

function insertClause({ name }: Table<unknown>, columns: readonly string[]): Sql {
  return new Sql(`INSERT INTO ${name.text} (${columns.join(', ')})`);
}

export function insertInto<Row>(table: Table<Row>, rows: readonly NewRow<NoInfer<Row>>[]): Sql {
  const columns = table.insertedColumns;
  const tuples = (rows as readonly Record<string, SqlValue>[]).map(row =>
    list(columns.map(column => row[column] ?? null)),
  );
  return sql`${insertClause(table, columns)} VALUES ${commaSeparated(tuples)}`;
}
