import {
  DataTypes,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

// Columns hold only text and whole numbers, so a row reads the same from a model or from bound
// SQL, on SQLite and on MySQL.

/** Milliseconds since 1970. */
export type Instant = number;
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Queries give plain rows, not instances. */
export type Table<Row extends object> = ModelStatic<Model<Row, Omit<Row, 'seq'>> & Row>;

const COLUMNS = {
  text: { type: DataTypes.TEXT },
  number: { type: DataTypes.BIGINT },
  key: { type: DataTypes.STRING, primaryKey: true },
  numberKey: { type: DataTypes.BIGINT, primaryKey: true },
  seq: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
} satisfies Record<string, ModelAttributeColumnOptions>;

/** Lengths, indexes and constraints are the migrations' to declare. */
export function defineTable<Row extends object>(
  sequelize: Sequelize,
  tableName: string,
  columns: Record<keyof Row, keyof typeof COLUMNS>,
): Table<Row> {
  const attributes = Object.fromEntries(
    Object.entries<keyof typeof COLUMNS>(columns).map(([name, kind]) => [
      name,
      { ...COLUMNS[kind] },
    ]),
  );
  return sequelize.define(tableName, attributes, {
    tableName,
    timestamps: false,
    defaultScope: { raw: true },
  }) as Table<Row>;
}
