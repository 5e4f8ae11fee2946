import { INTEGER, nullable, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const TOPIC_GROUPS = defineTable('topic_groups', {
  seq: SEQ,
  id: TEXT,
  name: TEXT,
  description: TEXT,
  coverKey: nullable(TEXT),
  memberCount: INTEGER,
  creatorId: TEXT,
});

export type GroupRow = RowOf<typeof TOPIC_GROUPS>;
