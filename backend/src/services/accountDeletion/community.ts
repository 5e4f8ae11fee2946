import type { Context } from '../../context/context.ts';
import { executeForValues } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql } from '../../database/sql.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { TOPIC_GROUPS } from '../../models/Group.ts';
import { GROUP_MEMBERS } from '../../models/GroupMember.ts';
import { MEDIA } from '../../models/Media.ts';
import { MESSAGES } from '../../models/Message.ts';
import { POSTS } from '../../models/Post.ts';
import { POST_LIKES } from '../../models/PostLike.ts';
import { REPORTS } from '../../models/Report.ts';
import { blankMessages } from '../chat/messages.ts';
import { blankComments } from '../groups/comments.ts';
import { blankPosts } from '../groups/posts.ts';
import { refreshHiding } from '../reports/hiding.ts';

/** The ids of the groups and posts whose rows show something of a user's. */
interface CommunityTies {
  joinedGroups: string[];
  coveredGroups: (string | null)[];
  likedPosts: string[];
  reportedPosts: string[];
}

/** Locks every group, then every post, that deleting the user's account changes. */
export async function lockCommunityOf(tx: Writer, userId: string): Promise<CommunityTies> {
  const ties = {
    joinedGroups: await tx.pluck(
      GROUP_MEMBERS,
      'groupId',
      sql`FROM group_members WHERE userId = ${userId}`,
    ),
    coveredGroups: await tx.pluck(
      MEDIA,
      'recordId',
      sql`FROM media WHERE ownerId = ${userId} AND purpose = 'cover'`,
    ),
    likedPosts: await tx.pluck(POST_LIKES, 'postId', sql`FROM post_likes WHERE userId = ${userId}`),
    reportedPosts: await tx.pluck(
      REPORTS,
      'targetId',
      sql`FROM reports WHERE reporterId = ${userId} AND targetType = 'post' AND state = 'open'`,
    ),
  };
  await lockRows(tx, TOPIC_GROUPS, [...ties.joinedGroups, ...ties.coveredGroups]);
  await lockRows(tx, POSTS, [
    ...ties.likedPosts,
    ...ties.reportedPosts,
    ...(await tx.pluck(POSTS, 'id', sql`FROM posts WHERE authorId = ${userId}`)),
    ...(await tx.pluck(COMMENTS, 'postId', sql`FROM comments WHERE authorId = ${userId}`)),
  ]);
  return ties;
}

/** What deleting an account does at once to chats, groups, posts and reports. */
export async function withdrawFromCommunity(
  context: Context,
  tx: Writer,
  userId: string,
  ties: CommunityTies,
): Promise<void> {
  const { model, transaction } = tx;
  await blankMessages(context, tx, sql`senderId = ${userId}`);
  await blankPosts(context, tx, sql`authorId = ${userId}`);
  await blankComments(context, tx, sql`authorId = ${userId}`);
  await executeForValues(
    tx,
    ties.likedPosts,
    ids => sql`UPDATE posts SET likeCount = likeCount - 1 WHERE id IN ${ids} AND deletedAt IS NULL`,
  );
  await executeForValues(
    tx,
    ties.joinedGroups,
    ids => sql`UPDATE topic_groups SET memberCount = memberCount - 1 WHERE id IN ${ids}`,
  );
  await executeForValues(
    tx,
    ties.coveredGroups,
    ids => sql`UPDATE topic_groups SET coverKey = NULL WHERE id IN ${ids}
      AND EXISTS (SELECT 1 FROM media m WHERE m.id = coverKey AND m.ownerId = ${userId})`,
  );
  await model(MESSAGES).update(
    { senderId: null, changedAt: context.now() },
    { where: { senderId: userId }, transaction },
  );
  await model(POST_LIKES).destroy({ where: { userId }, transaction });
  await model(GROUP_MEMBERS).destroy({ where: { userId }, transaction });
  await model(REPORTS).destroy({ where: { reporterId: userId }, transaction });
  for (const postId of ties.reportedPosts) {
    await refreshHiding(tx, postId);
  }
}
