import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { lockRows } from '../../database/locks.ts';
import { list, sql, type Sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, writeInSteps } from '../../database/steps.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { TOPIC_GROUPS } from '../../models/Group.ts';
import { GROUP_MEMBERS } from '../../models/GroupMember.ts';
import { POSTS } from '../../models/Post.ts';
import { POST_LIKES } from '../../models/PostLike.ts';
import { UNCLEARED_POSTS } from '../../models/UnclearedPost.ts';
import { blankComments, blankPosts } from './blanking.ts';

// A function here that takes `tx` is one step for `writeInSteps`, and takes its own locks.

const POSTS_PER_STEP = Math.ceil(ROWS_PER_STEP / 5);

async function blankSomePosts(context: Context, tx: Writer, where: Sql): Promise<boolean> {
  const ids = await tx.pluck(
    POSTS,
    'id',
    sql`FROM posts WHERE ${where} AND deletedAt IS NULL LIMIT ${POSTS_PER_STEP}`,
  );
  await lockRows(tx, POSTS, ids);
  await blankPosts(context, tx, sql`id IN ${list(ids)}`);
  return ids.length > 0;
}

/** Erases up to `most` comments and likes of a locked post, and resolves to how many. */
async function clearPostRows(
  context: Context,
  tx: Writer,
  postId: string,
  most: number,
): Promise<number> {
  const comments = await tx.pluck(
    COMMENTS,
    'seq',
    sql`FROM comments WHERE postId = ${postId} AND deletedAt IS NULL LIMIT ${most}`,
  );
  await blankComments(context, tx, sql`seq IN ${list(comments)}`);
  const likers = await tx.pluck(
    POST_LIKES,
    'userId',
    sql`FROM post_likes WHERE postId = ${postId} LIMIT ${most - comments.length}`,
  );
  if (likers.length > 0) {
    await tx.execute(
      sql`DELETE FROM post_likes WHERE postId = ${postId} AND userId IN ${list(likers)}`,
    );
    await tx.execute(
      sql`UPDATE posts SET likeCount = likeCount - ${likers.length} WHERE id = ${postId}`,
    );
  }
  return comments.length + likers.length;
}

/** Erases comments and likes of the deleted posts that match. */
async function clearPosts(context: Context, tx: Writer, where: Sql): Promise<boolean> {
  const ids = await tx.pluck(
    UNCLEARED_POSTS,
    'postId',
    sql`FROM uncleared_posts WHERE ${where} LIMIT ${POSTS_PER_STEP}`,
  );
  await lockRows(tx, POSTS, ids);
  let rowsLeft = ROWS_PER_STEP;
  for (const id of ids) {
    rowsLeft -= await clearPostRows(context, tx, id, rowsLeft);
    if (rowsLeft === 0) {
      return true;
    }
    await tx.execute(sql`DELETE FROM uncleared_posts WHERE postId = ${id}`);
  }
  return ids.length === POSTS_PER_STEP;
}

async function dismissMembers(tx: Writer, groupId: string): Promise<boolean> {
  await lockRows(tx, TOPIC_GROUPS, [groupId]);
  const members = await tx.pluck(
    GROUP_MEMBERS,
    'userId',
    sql`FROM group_members WHERE groupId = ${groupId} LIMIT ${ROWS_PER_STEP}`,
  );
  await tx.execute(
    sql`DELETE FROM group_members WHERE groupId = ${groupId} AND userId IN ${list(members)}`,
  );
  await tx.execute(
    sql`UPDATE topic_groups SET memberCount = memberCount - ${members.length} WHERE id = ${groupId}`,
  );
  return members.length === ROWS_PER_STEP;
}

export function clearDeletedPost(context: Context, id: string): Promise<void> {
  return writeInSteps(context.db, tx => clearPosts(context, tx, sql`postId = ${id}`));
}

export async function clearDeletedGroup(context: Context, id: string): Promise<void> {
  const { db } = context;
  await writeInSteps(db, tx => blankSomePosts(context, tx, sql`groupId = ${id}`));
  await writeInSteps(db, tx => clearPosts(context, tx, sql`groupId = ${id}`));
  await writeInSteps(db, tx => dismissMembers(tx, id));
}

/** Finishes each deletion of a group or post that a crash cut short. */
export async function clearDeletedGroupsAndPosts(context: Context): Promise<void> {
  const { db } = context;
  const groups = await db.pluck(
    TOPIC_GROUPS,
    'id',
    sql`FROM topic_groups g WHERE deletedAt IS NOT NULL AND (memberCount > 0
      OR EXISTS (SELECT 1 FROM posts p WHERE p.groupId = g.id AND p.deletedAt IS NULL))`,
  );
  for (const id of groups) {
    await clearDeletedGroup(context, id);
  }
  await writeInSteps(db, tx => clearPosts(context, tx, sql`1 = 1`));
}

/** Follow it with `clearPostsOf`. */
export function blankPostsOf(context: Context, tx: Writer, userId: string): Promise<boolean> {
  return blankSomePosts(context, tx, sql`authorId = ${userId}`);
}

export function clearPostsOf(context: Context, tx: Writer, userId: string): Promise<boolean> {
  return clearPosts(context, tx, sql`authorId = ${userId}`);
}

export async function blankCommentsOf(
  context: Context,
  tx: Writer,
  userId: string,
): Promise<boolean> {
  const comments = await tx.select(
    COMMENTS.pick('seq', 'postId'),
    sql`FROM comments WHERE authorId = ${userId} AND deletedAt IS NULL LIMIT ${ROWS_PER_STEP}`,
  );
  await lockRows(
    tx,
    POSTS,
    comments.map(comment => comment.postId),
  );
  await blankComments(context, tx, sql`seq IN ${list(comments.map(comment => comment.seq))}`);
  return comments.length > 0;
}

export async function deleteLikesOf(tx: Writer, userId: string): Promise<boolean> {
  const theirs = sql`FROM post_likes WHERE userId = ${userId}`;
  const ids = await tx.pluck(POST_LIKES, 'postId', sql`${theirs} LIMIT ${ROWS_PER_STEP}`);
  await lockRows(tx, POSTS, ids);
  // The likes are read again, since a post may have been cleared before it was locked.
  const liked = await tx.pluck(
    POST_LIKES,
    'postId',
    // Left to itself, MariaDB reads all of the user's likes at each step.
    sql`FROM post_likes ${throughIndex('PRIMARY')} WHERE userId = ${userId} AND postId IN ${list(ids)}`,
  );
  await tx.execute(sql`DELETE ${theirs} AND postId IN ${list(liked)}`);
  await tx.execute(sql`UPDATE posts SET likeCount = likeCount - 1 WHERE id IN ${list(liked)}`);
  return ids.length > 0;
}
