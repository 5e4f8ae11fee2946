import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { finishOrLeaveToUpkeep } from '../../context/finishing.ts';
import { sql } from '../../database/sql.ts';
import { POSTS } from '../../models/Post.ts';
import type { Caller } from '../../requests/caller.ts';
import { isPostOpenTo, POST_EXISTS } from '../lookups/visibility.ts';
import { discardPhotos } from '../media/attachments.ts';
import { requireAuthorOrModerator, requireModerator } from '../permissions/permissions.ts';
import { blankPosts } from './blanking.ts';
import { clearDeletedGroup, clearDeletedPost } from './clearing.ts';
import { lockPostAndCaller } from './feeds.ts';
import { lockGroup } from './groups.ts';

// One short transaction takes the post or group out of sight. What it holds is cleared in steps.

export async function deletePost(context: Context, caller: Caller, id: string): Promise<void> {
  const isInReach = caller.role === 'moderator' ? POST_EXISTS : isPostOpenTo(caller.id);
  await context.db.write(async tx => {
    await lockPostAndCaller(tx, caller, id);
    const post = await tx.first(
      POSTS.as('p').pick('authorId'),
      sql`FROM posts p WHERE p.id = ${id} AND ${isInReach}`,
    );
    if (!post) {
      throw new Refusal('not_found', 'This post is no longer there.');
    }
    requireAuthorOrModerator(post.authorId, caller);
    await blankPosts(context, tx, sql`id = ${id}`);
  });
  await finishOrLeaveToUpkeep(context, 'clearing a post', () => clearDeletedPost(context, id));
}

export async function deleteGroup(context: Context, caller: Caller, id: string): Promise<void> {
  await context.db.write(async tx => {
    const { coverKey } = await lockGroup(tx, caller, id);
    requireModerator(caller);
    await discardPhotos(tx, [coverKey]);
    await tx.execute(sql`UPDATE topic_groups
      SET name = '', description = '', coverKey = NULL, deletedAt = ${context.now()} WHERE id = ${id}`);
  });
  await finishOrLeaveToUpkeep(context, 'clearing a group', () => clearDeletedGroup(context, id));
}
