import { INSTANT, SEQ, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** What the daily limit counts. The reports themselves would not do, since an edit can delete them. */
export const RECENT_REPORTS = defineTable('recent_reports', {
  seq: SEQ,
  reporterId: TEXT,
  createdAt: INSTANT,
});
