import { primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** A deleted post whose comments and likes have yet to be erased. */
export const UNCLEARED_POSTS = defineTable('uncleared_posts', {
  postId: primaryKey(TEXT),
  groupId: TEXT,
  authorId: TEXT,
});
