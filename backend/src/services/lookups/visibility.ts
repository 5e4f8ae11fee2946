import { FLAG, type Flag } from '../../database/columns.ts';
import { computed, type Selection } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';

// Deleting an account, a group or a post takes many steps. These conditions hide what goes with it
// from the first step on.

export function isNotDeleted(userId: Sql): Sql {
  return sql`NOT EXISTS (SELECT 1 FROM users gone WHERE gone.id = ${userId} AND gone.deletionRequestedAt IS NOT NULL)`;
}

export function isNotBlocked(userId: Sql, readerId: string): Sql {
  return sql`NOT EXISTS (SELECT 1 FROM blocks b WHERE b.blockedId = ${userId} AND b.blockerId = ${readerId})`;
}

/** Of `posts p`. */
export const POST_EXISTS = sql`p.deletedAt IS NULL AND ${isNotDeleted(sql`p.authorId`)}
  AND EXISTS (SELECT 1 FROM topic_groups g WHERE g.id = p.groupId AND g.deletedAt IS NULL)`;

/** Of `posts p`. A post hidden by reports is still its author's to see. */
export function isPostOpenTo(readerId: string): Sql {
  return sql`${POST_EXISTS} AND (p.hidden = 0 OR p.authorId = ${readerId})`;
}

/** Of `comments c`. */
export const COMMENT_EXISTS = sql`c.deletedAt IS NULL AND ${isNotDeleted(sql`c.authorId`)}
  AND EXISTS (SELECT 1 FROM posts p WHERE p.id = c.postId AND ${POST_EXISTS})`;

/** Of `messages m`. */
export const MESSAGE_EXISTS = sql`m.deletedAt IS NULL AND ${isNotDeleted(sql`m.senderId`)}
  AND EXISTS (SELECT 1 FROM challenges c WHERE c.id = m.challengeId AND c.deletedAt IS NULL)`;

/** The column that tells `readShownPage` which rows to pass over. */
export function shownIf(condition: Sql): Selection<{ isShown: Flag }> {
  return computed('isShown', FLAG, sql`CASE WHEN ${condition} THEN 1 ELSE 0 END`);
}
