import { FLAG, INSTANT, INTEGER, nullable, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** A deleted post keeps its row, emptied, so that a replay cannot bring it back. */
export const POSTS = defineTable('posts', {
  seq: SEQ,
  id: TEXT,
  groupId: TEXT,
  authorId: TEXT,
  title: TEXT,
  description: TEXT,
  /** A JSON array. */
  imageKeys: TEXT,
  likeCount: INTEGER,
  commentCount: INTEGER,
  hidden: FLAG,
  createdAt: INSTANT,
  editedAt: nullable(INSTANT),
  deletedAt: nullable(INSTANT),
});

export type PostRow = RowOf<typeof POSTS>;
