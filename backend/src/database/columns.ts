import { DataTypes, type ModelAttributeColumnOptions } from 'sequelize';
import type { SqlValue } from './sql.ts';

// Columns hold only text and whole numbers, so a row reads the same from a model or from bound
// SQL, on SQLite and on MySQL.

/** A Sequelize attribute that also knows the type of its values. */
export interface Column<Value extends SqlValue = SqlValue> extends ModelAttributeColumnOptions {
  /** Never set: it only carries the type. */
  valueType?: Value;
}

/** Milliseconds since 1970. */
export type Instant = number;
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Text that is one of a few known words. */
export function oneOf<Word extends string>(): Column<Word> {
  return { type: DataTypes.TEXT, allowNull: false };
}

export const TEXT: Column<string> = { type: DataTypes.TEXT, allowNull: false };
export const INTEGER: Column<number> = { type: DataTypes.INTEGER, allowNull: false };
export const BIGINT: Column<number> = { type: DataTypes.BIGINT, allowNull: false };
export const INSTANT: Column<Instant> = BIGINT;
export const FLAG: Column<Flag> = { type: DataTypes.SMALLINT, allowNull: false };
/** A primary key that the database gives out, rising with each row. Its column is named `seq`. */
export const SEQ: Column<number> = { ...BIGINT, primaryKey: true, autoIncrement: true };

export function nullable<Value extends SqlValue>(column: Column<Value>): Column<Value | null> {
  return { ...column, allowNull: true };
}

export function primaryKey<Value extends SqlValue>(column: Column<Value>): Column<Value> {
  return { ...column, primaryKey: true };
}
