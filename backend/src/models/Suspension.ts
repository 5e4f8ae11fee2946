import { INSTANT, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** A member who may not sign in. */
export const SUSPENSIONS = defineTable('suspensions', {
  seq: SEQ,
  userId: TEXT,
  reason: TEXT,
  suspendedAt: INSTANT,
});

export type SuspensionRow = RowOf<typeof SUSPENSIONS>;
