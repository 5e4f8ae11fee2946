import type { ReportTargetType } from '@wlc/domain';
import { INSTANT, oneOf, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { sql } from '../database/sql.ts';
import { defineTable } from '../database/table.ts';

export const REPORTS = defineTable('reports', {
  seq: SEQ,
  id: TEXT,
  targetType: oneOf<ReportTargetType>(),
  targetId: TEXT,
  reporterId: TEXT,
  reason: TEXT,
  /** Paused while its reporter is suspended. Upheld when a moderator removed the item. */
  state: oneOf<'open' | 'paused' | 'resolved' | 'upheld'>(),
  createdAt: INSTANT,
});

export type ReportRow = RowOf<typeof REPORTS>;
export type ReportSubject = Pick<ReportRow, 'targetType' | 'targetId'>;

export const CLOSED_STATES = sql`('resolved', 'upheld')`;

export function isClosed({ state }: Pick<ReportRow, 'state'>): boolean {
  return state === 'resolved' || state === 'upheld';
}
