import type { Context } from '../../context/context.ts';
import { executeForValues } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { POSTS } from '../../models/Post.ts';
import { UNCLEARED_POSTS } from '../../models/UnclearedPost.ts';
import { discardPhotos } from '../media/attachments.ts';
import { resolveReportsOn } from '../reports/closing.ts';
import { imageKeysOf } from './feeds.ts';

/** Erases the text of the comments that match. Their posts must be locked. */
export async function blankComments({ now }: Context, tx: Writer, where: Sql): Promise<void> {
  const matching = await tx.select(
    COMMENTS.pick('seq', 'id', 'postId', 'deletedAt'),
    sql`FROM comments WHERE ${where}`,
  );
  const comments = matching.filter(comment => comment.deletedAt === null);
  await resolveReportsOn(tx, 'comment', comments);
  await executeForValues(
    tx,
    comments.map(comment => comment.seq),
    seqs => sql`UPDATE comments SET text = '', deletedAt = ${now()} WHERE seq IN ${seqs}`,
  );
  const lostByPost = new Map<string, number>();
  comments.forEach(({ postId }) => lostByPost.set(postId, (lostByPost.get(postId) ?? 0) + 1));
  for (const [postId, lost] of lostByPost) {
    await tx.execute(
      sql`UPDATE posts SET commentCount = commentCount - ${lost} WHERE id = ${postId}`,
    );
  }
}

/**
 * Erases the text and images of the posts that match, which must be locked. Their comments and
 * likes can be any number, so they are left for `clearPosts`.
 */
export async function blankPosts({ now }: Context, tx: Writer, where: Sql): Promise<void> {
  const matching = await tx.select(
    POSTS.pick('id', 'groupId', 'authorId', 'imageKeys', 'likeCount', 'commentCount', 'deletedAt'),
    sql`FROM posts WHERE ${where}`,
  );
  const posts = matching.filter(post => post.deletedAt === null);
  await discardPhotos(tx, posts.flatMap(imageKeysOf));
  await resolveReportsOn(tx, 'post', posts);
  await executeForValues(
    tx,
    posts.map(post => post.id),
    ids => sql`UPDATE posts SET title = '', description = '', imageKeys = '[]', deletedAt = ${now()}
      WHERE id IN ${ids}`,
  );
  for (const { id, groupId, authorId, likeCount, commentCount } of posts) {
    if (likeCount + commentCount > 0) {
      await tx.insert(UNCLEARED_POSTS, { postId: id, groupId, authorId });
    }
  }
}
