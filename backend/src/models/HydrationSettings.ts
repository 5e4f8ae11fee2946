import { FLAG, INSTANT, INTEGER, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const HYDRATION_SETTINGS = defineTable('hydration_settings', {
  userId: primaryKey(TEXT),
  goalMl: INTEGER,
  cupMl: INTEGER,
  startTime: TEXT,
  endTime: TEXT,
  intervalMin: INTEGER,
  enabled: FLAG,
  savedAt: INSTANT,
});

export type HydrationSettingsRow = RowOf<typeof HYDRATION_SETTINGS>;
