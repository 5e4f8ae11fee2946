import { INSTANT, INTEGER, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const WATER_LOGS = defineTable('water_logs', {
  seq: SEQ,
  id: TEXT,
  userId: TEXT,
  amountMl: INTEGER,
  loggedAt: INSTANT,
  dayDate: TEXT,
});

export type WaterLogRow = RowOf<typeof WATER_LOGS>;
