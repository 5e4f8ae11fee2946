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
import type { Reader, Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { COMMENTS, type CommentRow } from '../../models/Comment.ts';
import { POSTS } from '../../models/Post.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqAbove } from '../../requests/paging.ts';
import { createOnce, requireOwnId, tombstone, type Created } from '../../requests/replay.ts';
import { isoOf } from '../../time/instants.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';
import { requireAuthor } from '../permissions/permissions.ts';
import { resolveReportsOn } from '../reports/closing.ts';
import { lockPostAndCaller, readPost } from './feeds.ts';
import { requireGroupMember } from './groups.ts';

const SHOWN_COMMENT = COMMENTS.as('c').and(PERSON);
const FROM_COMMENTS = sql`FROM comments c JOIN users u ON u.id = c.authorId`;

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
  const rows = await db.select(
    SHOWN_COMMENT,
    sql`${FROM_COMMENTS} WHERE c.postId = ${postId} AND c.deletedAt IS NULL AND c.seq > ${seqAbove(query)}
    ORDER BY c.seq LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, presentComment);
}

export async function replayComment(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Comment | Tombstone | undefined> {
  const stored = await db.first(SHOWN_COMMENT, sql`${FROM_COMMENTS} WHERE c.id = ${id}`);
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.authorId, caller.id);
  return stored.deletedAt === null ? presentComment(stored) : tombstone(id);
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

/** Erases the text of the comments that match. Their posts must be locked. */
export async function blankComments({ now }: Context, tx: Writer, where: Sql): Promise<void> {
  const live = sql`${where} AND deletedAt IS NULL`;
  const comments = await tx.select(COMMENTS.pick('id', 'postId'), sql`FROM comments WHERE ${live}`);
  await resolveReportsOn(tx, 'comment', comments);
  for (const postId of new Set(comments.map(comment => comment.postId))) {
    const blanked = await tx.execute(
      sql`UPDATE comments SET text = '', deletedAt = ${now()} WHERE postId = ${postId} AND ${live}`,
    );
    await tx.execute(
      sql`UPDATE posts SET commentCount = commentCount - ${blanked} WHERE id = ${postId}`,
    );
  }
}

export async function findComment(db: Reader, id: string): Promise<CommentRow> {
  const comment = await db.first(
    COMMENTS,
    sql`FROM comments WHERE id = ${id} AND deletedAt IS NULL`,
  );
  if (!comment) {
    throw new Refusal('not_found', 'This comment is no longer there.');
  }
  return comment;
}

export function deleteComment(context: Context, caller: Caller, id: string): Promise<void> {
  return context.db.write(async tx => {
    const { authorId, postId } = await findComment(tx, id);
    requireAuthor(authorId, caller);
    await lockRows(tx, POSTS, [postId]);
    await blankComments(context, tx, sql`id = ${id}`);
  });
}
