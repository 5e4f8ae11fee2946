import { INSTANT, nullable, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const COMMENTS = defineTable('comments', {
  seq: SEQ,
  id: TEXT,
  postId: TEXT,
  authorId: TEXT,
  text: TEXT,
  createdAt: INSTANT,
  deletedAt: nullable(INSTANT),
});

export type CommentRow = RowOf<typeof COMMENTS>;
