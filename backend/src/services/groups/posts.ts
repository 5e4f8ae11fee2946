import { randomUUID } from 'node:crypto';
import {
  applyEdit,
  changedFields,
  type Post,
  type postChanges,
  type postInput,
  type Tombstone,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { sql } from '../../database/sql.ts';
import { TOPIC_GROUPS } from '../../models/Group.ts';
import { POSTS } from '../../models/Post.ts';
import { POST_LIKES } from '../../models/PostLike.ts';
import type { Caller } from '../../requests/caller.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { lockUser } from '../lookups/users.ts';
import { POST_EXISTS, shownIf } from '../lookups/visibility.ts';
import { attachPhotos, replacePhotos } from '../media/attachments.ts';
import { requireAuthor } from '../permissions/permissions.ts';
import { allowReportsAgain } from '../reports/closing.ts';
import { lockPostAndCaller, readPost } from './feeds.ts';
import { requireGroupMember } from './groups.ts';

const STORED_POST = POSTS.as('p').pick('authorId').and(shownIf(POST_EXISTS));

export async function replayPost(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Post | Tombstone | undefined> {
  const stored = await db.first(STORED_POST, sql`FROM posts p WHERE p.id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.authorId, caller.id);
  return stored.isShown === 1 ? readPost(db, caller, id) : tombstone(id);
}

export function createPost(
  context: Context,
  caller: Caller,
  groupId: string,
  { id = randomUUID(), title, description, imageKeys }: z.output<typeof postInput>,
): Promise<Created<Post | Tombstone>> {
  return context.db.write(async tx => {
    await lockRows(tx, TOPIC_GROUPS, [groupId], 'shared');
    await lockUser(tx, caller.id);
    return createOnce(await replayPost(tx, caller, id), async () => {
      await requireGroupMember(tx, caller, groupId);
      await attachPhotos(context, tx, imageKeys, {
        ownerId: caller.id,
        purpose: 'post',
        recordId: id,
        field: 'imageKeys',
      });
      await tx.model(POSTS).create(
        {
          id,
          groupId,
          authorId: caller.id,
          title,
          description,
          imageKeys: JSON.stringify(imageKeys),
          likeCount: 0,
          commentCount: 0,
          hidden: 0,
          createdAt: context.now(),
          editedAt: null,
          deletedAt: null,
        },
        { transaction: tx.transaction },
      );
      return readPost(tx, caller, id);
    });
  });
}

export function updatePost(
  context: Context,
  caller: Caller,
  id: string,
  changes: z.output<typeof postChanges>,
): Promise<Post> {
  return context.db.write(async tx => {
    await lockPostAndCaller(tx, caller, id);
    const post = await readPost(tx, caller, id);
    requireAuthor(post.authorId, caller);
    const { title, description, imageKeys } = applyEdit(post, changes);
    if (changedFields(post, changes).length > 0) {
      await allowReportsAgain(tx, 'post', id);
    }
    await replacePhotos(context, tx, post.imageKeys, imageKeys, {
      ownerId: caller.id,
      purpose: 'post',
      recordId: id,
      field: 'imageKeys',
    });
    await tx
      .model(POSTS)
      .update(
        { title, description, imageKeys: JSON.stringify(imageKeys), editedAt: context.now() },
        { where: { id }, transaction: tx.transaction },
      );
    return readPost(tx, caller, id);
  });
}

export function setLike(
  { db }: Context,
  caller: Caller,
  postId: string,
  liked: boolean,
): Promise<void> {
  return db.write(async tx => {
    const { model, transaction } = tx;
    await lockPostAndCaller(tx, caller, postId);
    const post = await readPost(tx, caller, postId);
    if (post.liked === liked) {
      return;
    }
    const like = { postId, userId: caller.id };
    if (liked) {
      await requireGroupMember(tx, caller, post.groupId);
      await model(POST_LIKES).create(like, { transaction });
    } else {
      await model(POST_LIKES).destroy({ where: like, transaction });
    }
    await tx.execute(
      sql`UPDATE posts SET likeCount = likeCount + ${liked ? 1 : -1} WHERE id = ${postId}`,
    );
  });
}
