import { INSTANT, INTEGER, nullable, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** A deleted group keeps its row, emptied, so that a replay cannot bring it back. */
export const TOPIC_GROUPS = defineTable('topic_groups', {
  seq: SEQ,
  id: TEXT,
  name: TEXT,
  description: TEXT,
  coverKey: nullable(TEXT),
  memberCount: INTEGER,
  creatorId: TEXT,
  deletedAt: nullable(INSTANT),
});

export type GroupRow = RowOf<typeof TOPIC_GROUPS>;
