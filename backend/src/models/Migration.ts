import { primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** The migrations that have run. */
export const MIGRATIONS = defineTable('migrations', { name: primaryKey(TEXT) });
