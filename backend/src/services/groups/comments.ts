import { randomUUID } from 'node:crypto';
import {
  Refusal,
  type Comment,
  type commentInput,
  type Page,
  type PageQuery,
  type Tombstone,
} from '@wlc/domain';
import type { z } from 'zod';
import type { Context } from '../../context/context.ts';
import type { Reader } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { POSTS } from '../../models/Post.ts';
import type { Caller } from '../../requests/caller.ts';
import { seqAbove } from '../../requests/paging.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { readShownPage } from '../../requests/shownPages.ts';
import { isoOf } from '../../time/instants.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';
import { COMMENT_EXISTS, isNotBlocked, isNotDeleted, shownIf } from '../lookups/visibility.ts';
import { requireAuthorOrModerator } from '../permissions/permissions.ts';
import { blankComments } from './blanking.ts';
import { lockPostAndCaller, readPost } from './feeds.ts';
import { requireGroupMember } from './groups.ts';

const SHOWN_COMMENT = COMMENTS.as('c').and(PERSON.orNull());
const STORED_COMMENT = SHOWN_COMMENT.and(shownIf(COMMENT_EXISTS));
const FROM_COMMENTS = sql`FROM comments c LEFT JOIN users u ON u.id = c.authorId`;

function presentComment(row: RowOf<typeof SHOWN_COMMENT>): Comment {
  const { id, postId, authorId, text } = row;
  return {
    id,
    postId,
    authorId,
    author: presentPerson(authorId, row),
    text,
    createdAt: isoOf(row.createdAt),
  };
}

export async function listComments(
  db: Reader,
  caller: Caller,
  postId: string,
  query: PageQuery,
): Promise<Page<Comment>> {
  await readPost(db, caller, postId);
  const author = sql`c.authorId`;
  const selection = SHOWN_COMMENT.and(
    shownIf(sql`${isNotDeleted(author)} AND ${isNotBlocked(author, caller.id)}`),
  );
  return readShownPage(query, {
    start: seqAbove(query),
    read: (after, count) =>
      db.select(
        selection,
        sql`${FROM_COMMENTS} WHERE c.postId = ${postId} AND c.deletedAt IS NULL AND c.seq > ${after}
        ORDER BY c.seq LIMIT ${count}`,
      ),
    positionOf: row => row.seq,
    present: presentComment,
  });
}

export async function replayComment(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Comment | Tombstone | undefined> {
  const stored = await db.first(STORED_COMMENT, sql`${FROM_COMMENTS} WHERE c.id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.authorId, caller.id);
  return stored.isShown === 1 ? presentComment(stored) : tombstone(id);
}

export function createComment(
  { db, now }: Context,
  caller: Caller,
  postId: string,
  { id = randomUUID(), text }: z.output<typeof commentInput>,
): Promise<Created<Comment | Tombstone>> {
  return db.write(async tx => {
    await lockPostAndCaller(tx, caller, postId);
    return createOnce(await replayComment(tx, caller, id), async () => {
      await requireGroupMember(tx, caller, (await readPost(tx, caller, postId)).groupId);
      await tx
        .model(COMMENTS)
        .create(
          { id, postId, authorId: caller.id, text, createdAt: now(), deletedAt: null },
          { transaction: tx.transaction },
        );
      await tx.execute(sql`UPDATE posts SET commentCount = commentCount + 1 WHERE id = ${postId}`);
      return (await replayComment(tx, caller, id)) as Comment;
    });
  });
}

export function deleteComment(context: Context, caller: Caller, id: string): Promise<void> {
  return context.db.write(async tx => {
    const comment = await tx.first(
      COMMENTS.as('c'),
      sql`FROM comments c WHERE c.id = ${id} AND ${COMMENT_EXISTS}`,
    );
    if (!comment) {
      throw new Refusal('not_found', 'This comment is no longer there.');
    }
    requireAuthorOrModerator(comment.authorId, caller);
    await lockRows(tx, POSTS, [comment.postId]);
    await blankComments(context, tx, sql`id = ${id}`);
  });
}
