import { Sql, sql, type SqlValue } from './sql.ts';

test('one template binds a value, splices a statement and writes a limit, call after call', () => {
  const where = (part: SqlValue | Sql) => sql`WHERE id = ${part}`;
  const limit = (count: number) => sql`LIMIT ${count}`;
  expect([where(1), where(sql`${2} + 1`), where('a'), limit(1), limit(2)]).toEqual([
    new Sql('WHERE id = ?', [1]),
    new Sql('WHERE id = ? + 1', [2]),
    new Sql('WHERE id = ?', ['a']),
    new Sql('LIMIT 1'),
    new Sql('LIMIT 2'),
  ]);
});
