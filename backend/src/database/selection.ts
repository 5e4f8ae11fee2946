import { nullable, type Column } from './columns.ts';
import { commaSeparated, Sql, sql, type SqlValue } from './sql.ts';

interface Field {
  name: string;
  column: Column;
  expression: Sql;
}

type OrNull<Row> = { [Name in keyof Row]: Row[Name] | null };

export type RowOf<Selected> = Selected extends Selection<infer Row> ? Row : never;

/**
 * What a query selects, and with it the type of its rows. Build one at module level where the
 * query is a frequent one.
 */
export class Selection<Row> {
  /** Never set: it only carries the type. */
  readonly rowType?: Row;
  readonly fields: readonly Field[];
  /** The `SELECT` clause. */
  readonly clause: Sql;

  constructor(fields: readonly Field[]) {
    if (new Set(fields.map(({ name }) => name)).size < fields.length) {
      throw new Error(`A name is selected twice: ${fields.map(({ name }) => name).join(', ')}`);
    }
    this.fields = fields;
    const named = fields.map(({ name, expression }) =>
      expression.text.replace(/^\w+\./, '') === name
        ? expression
        : sql`${expression} AS ${new Sql(name)}`,
    );
    this.clause = sql`SELECT ${commaSeparated(named)}`;
  }

  pick<Name extends keyof Row & string>(...names: [Name, ...Name[]]): Selection<Pick<Row, Name>> {
    return new Selection(this.fields.filter(field => names.some(name => name === field.name)));
  }

  /** One column under another name. */
  pickAs<Name extends keyof Row & string, As extends string>(
    name: Name,
    as: As,
  ): Selection<Record<As, Row[Name]>> {
    return new Selection(this.pick(name).fields.map(field => ({ ...field, name: as })));
  }

  and<Other>(other: Selection<Other>): Selection<Row & Other> {
    return new Selection([...this.fields, ...other.fields]);
  }

  /** The same columns from a `LEFT JOIN`, which may find no row. */
  orNull(): Selection<OrNull<Row>> {
    return new Selection(this.fields.map(field => ({ ...field, column: nullable(field.column) })));
  }
}

/** A column that the query works out, such as a sum. */
export function computed<Name extends string, Value extends SqlValue>(
  name: Name,
  column: Column<Value>,
  expression: Sql,
): Selection<Record<Name, Value>> {
  return new Selection([{ name, column, expression }]);
}
