import { primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const POST_LIKES = defineTable('post_likes', {
  userId: primaryKey(TEXT),
  postId: primaryKey(TEXT),
});

export type PostLikeRow = RowOf<typeof POST_LIKES>;
