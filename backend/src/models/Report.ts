import type { Report, ReportTargetType } from '@wlc/domain';
import { INSTANT, oneOf, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const REPORTS = defineTable('reports', {
  seq: SEQ,
  id: TEXT,
  targetType: oneOf<ReportTargetType>(),
  targetId: TEXT,
  reporterId: TEXT,
  reason: TEXT,
  state: oneOf<Report['state']>(),
  createdAt: INSTANT,
});

export type ReportRow = RowOf<typeof REPORTS>;
