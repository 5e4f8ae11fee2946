import { Refusal, type Page, type PageQuery, type Post } from '@wlc/domain';
import type { Reader, Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { POSTS, type PostRow } from '../../models/Post.ts';
import { POST_LIKES } from '../../models/PostLike.ts';
import type { Caller } from '../../requests/caller.ts';
import { presentSeqPage, seqBelow } from '../../requests/paging.ts';
import { isoOf } from '../../time/instants.ts';
import { readPublicProfile } from '../accounts/presenter.ts';
import { lockUser, PERSON, presentPerson } from '../lookups/users.ts';
import { readGroup } from './groups.ts';

const SHOWN_POST = POSTS.as('p')
  .and(PERSON)
  .and(POST_LIKES.as('l').pickAs('userId', 'likedBy').orNull());

/** A post hidden by reports is still its author's to see. */
function postsSeenBy(caller: Caller): Sql {
  return sql`FROM posts p JOIN users u ON u.id = p.authorId
    LEFT JOIN post_likes l ON l.postId = p.id AND l.userId = ${caller.id}
    WHERE p.deletedAt IS NULL AND (p.hidden = 0 OR p.authorId = ${caller.id})`;
}

export function imageKeysOf({ imageKeys }: Pick<PostRow, 'imageKeys'>): string[] {
  return JSON.parse(imageKeys) as string[];
}

function presentPost(row: RowOf<typeof SHOWN_POST>): Post {
  const { id, groupId, authorId, title, description, likeCount, commentCount } = row;
  return {
    id,
    groupId,
    authorId,
    author: presentPerson(authorId, row),
    title,
    description,
    imageKeys: imageKeysOf(row),
    likeCount,
    commentCount,
    liked: row.likedBy !== null,
    createdAt: isoOf(row.createdAt),
    editedAt: isoOf(row.editedAt),
    hidden: row.hidden === 1,
  };
}

export async function readPost(db: Reader, caller: Caller, id: string): Promise<Post> {
  const row = await db.first(SHOWN_POST, sql`${postsSeenBy(caller)} AND p.id = ${id}`);
  if (!row) {
    throw new Refusal('not_found', 'This post is no longer there.');
  }
  return presentPost(row);
}

export async function lockPostAndCaller(tx: Writer, caller: Caller, id: string): Promise<void> {
  await lockRows(tx, POSTS, [id]);
  await lockUser(tx, caller.id);
}

async function feedOf(
  db: Reader,
  caller: Caller,
  source: Sql,
  query: PageQuery,
): Promise<Page<Post>> {
  const rows = await db.select(
    SHOWN_POST,
    sql`${postsSeenBy(caller)} AND ${source} AND p.seq < ${seqBelow(query)}
    ORDER BY p.seq DESC LIMIT ${query.limit + 1}`,
  );
  return presentSeqPage(rows, query, presentPost);
}

export async function listGroupPosts(
  db: Reader,
  caller: Caller,
  groupId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await readGroup(db, caller, groupId);
  return feedOf(db, caller, sql`p.groupId = ${groupId}`, query);
}

export async function listUserPosts(
  db: Reader,
  caller: Caller,
  authorId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await readPublicProfile(db, authorId);
  return feedOf(db, caller, sql`p.authorId = ${authorId}`, query);
}
