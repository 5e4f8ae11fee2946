import type { ReportTargetType } from '@wlc/domain';
import { BIGINT, INTEGER, oneOf, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** The moderators' list: one row for each item that has open reports. */
export const REPORTED_ITEMS = defineTable('reported_items', {
  targetId: primaryKey(TEXT),
  targetType: primaryKey(oneOf<ReportTargetType>()),
  firstReportSeq: BIGINT,
  total: INTEGER,
});

export type ReportedItemRow = RowOf<typeof REPORTED_ITEMS>;
