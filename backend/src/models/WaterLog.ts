import { INSTANT, INTEGER, nullable, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const WATER_LOGS = defineTable('water_logs', {
  seq: SEQ,
  id: TEXT,
  userId: TEXT,
  amountMl: INTEGER,
  loggedAt: INSTANT,
  dayDate: TEXT,
  /** A cup that was taken back keeps its row, so that a replay cannot bring it back. */
  deletedAt: nullable(INSTANT),
});

export type WaterLogRow = RowOf<typeof WATER_LOGS>;
