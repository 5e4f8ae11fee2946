import type { Model, ModelStatic, Sequelize } from 'sequelize';
import type { Column } from './columns.ts';
import { Selection } from './selection.ts';
import { Sql } from './sql.ts';

/** A row before it is inserted: the database gives it its `seq`. */
export type NewRow<Row> = Omit<Row, 'seq'>;

/** Queries give plain rows, not instances. */
export type ModelOf<Row extends object> = ModelStatic<Model<Row, NewRow<Row>> & Row>;

/** A table's declaration. As a selection, it is all of the table's columns. */
export class Table<Row> extends Selection<Row> {
  readonly name: Sql;
  readonly keyColumns: readonly string[];
  /** Every column but `seq`. */
  readonly insertedColumns: readonly string[];

  constructor(name: string, columns: Record<string, Column>) {
    super(
      Object.entries(columns).map(([name, column]) => ({
        name,
        column,
        expression: new Sql(name),
      })),
    );
    this.name = new Sql(name);
    this.keyColumns = Object.keys(columns).filter(name => columns[name]?.primaryKey);
    this.insertedColumns = Object.keys(columns).filter(name => !columns[name]?.autoIncrement);
  }

  /** All of the table's columns, in a query that calls the table `alias`. */
  as(alias: string): Selection<Row> {
    return new Selection(
      this.fields.map(field => ({ ...field, expression: new Sql(`${alias}.${field.name}`) })),
    );
  }
}

/** Lengths, indexes and foreign keys are the migrations' to declare. */
export function defineTable<Columns extends Record<string, Column>>(
  name: string,
  columns: Columns,
): Table<{ [Name in keyof Columns]: Exclude<Columns[Name]['valueType'], undefined> }> {
  return new Table(name, columns);
}

/** A table's Sequelize model, which is defined on first use. */
export function modelOf<Row extends object>(sequelize: Sequelize, table: Table<Row>): ModelOf<Row> {
  const tableName = table.name.text;
  if (!sequelize.isDefined(tableName)) {
    // Sequelize writes to the attributes that it is given, and tables share their columns.
    const attributes = Object.fromEntries(
      table.fields.map(({ name, column }) => [name, { ...column }]),
    );
    sequelize.define(tableName, attributes, {
      tableName,
      timestamps: false,
      defaultScope: { raw: true },
    });
  }
  return sequelize.model(tableName) as ModelOf<Row>;
}
