import type { Context } from '../../context/context.ts';
import { executeForFound } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { blankMessages } from '../chat/messages.ts';
import { blankComments } from '../groups/comments.ts';
import { blankPosts } from '../groups/posts.ts';
import { refreshHiding } from '../reports/hiding.ts';

/** What deleting an account does at once to chats, groups, posts and reports. */
export async function withdrawFromCommunity(
  context: Context,
  tx: Writer,
  userId: string,
): Promise<void> {
  await blankMessages(context, tx, sql`senderId = ${userId}`);
  await blankPosts(context, tx, sql`authorId = ${userId}`);
  await blankComments(context, tx, sql`authorId = ${userId}`);
  const reported = await tx.select<{ targetId: string }>(sql`
    SELECT targetId FROM reports WHERE reporterId = ${userId} AND targetType = 'post' AND state = 'open'`);
  await executeForFound(
    tx,
    sql`SELECT postId FROM post_likes WHERE userId = ${userId}`,
    ids => sql`UPDATE posts SET likeCount = likeCount - 1 WHERE id IN ${ids} AND deletedAt IS NULL`,
  );
  await executeForFound(
    tx,
    sql`SELECT groupId FROM group_members WHERE userId = ${userId}`,
    ids => sql`UPDATE topic_groups SET memberCount = memberCount - 1 WHERE id IN ${ids}`,
  );
  await executeForFound(
    tx,
    sql`SELECT id FROM media WHERE ownerId = ${userId} AND purpose = 'cover'`,
    keys => sql`UPDATE topic_groups SET coverKey = NULL WHERE coverKey IN ${keys}`,
  );
  for (const statement of [
    sql`UPDATE messages SET senderId = NULL, changedAt = ${context.now()} WHERE senderId = ${userId}`,
    sql`DELETE FROM post_likes WHERE userId = ${userId}`,
    sql`DELETE FROM group_members WHERE userId = ${userId}`,
    sql`DELETE FROM reports WHERE reporterId = ${userId}`,
  ]) {
    await tx.execute(statement);
  }
  for (const { targetId } of reported) {
    await refreshHiding(tx, targetId);
  }
}
