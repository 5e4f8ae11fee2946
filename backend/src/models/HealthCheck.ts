import { INTEGER, primaryKey } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** One row, which `/health` changes to see that a write reaches the disk. */
export const HEALTH_CHECKS = defineTable('health_checks', {
  id: primaryKey(INTEGER),
  flip: INTEGER,
});
