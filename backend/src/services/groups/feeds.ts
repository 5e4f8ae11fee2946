import { Refusal, type Page, type PageQuery, type Post } from '@wlc/domain';
import type { Reader, Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { lockRows } from '../../database/locks.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { POSTS, type PostRow } from '../../models/Post.ts';
import { POST_LIKES } from '../../models/PostLike.ts';
import type { Caller } from '../../requests/caller.ts';
import { seqBelow } from '../../requests/paging.ts';
import { readShownPage } from '../../requests/shownPages.ts';
import { isoOf } from '../../time/instants.ts';
import { hasBlocked } from '../accounts/blocks.ts';
import { findUser } from '../lookups/otherUsers.ts';
import { lockUser, PERSON, presentPerson } from '../lookups/users.ts';
import { isNotBlocked, isPostOpenTo, shownIf } from '../lookups/visibility.ts';
import { readGroup } from './groups.ts';

const SHOWN_POST = POSTS.as('p')
  .and(PERSON.orNull())
  .and(POST_LIKES.as('l').pickAs('userId', 'likedBy').orNull());

function joinsFor(caller: Caller): Sql {
  return sql`LEFT JOIN users u ON u.id = p.authorId
    LEFT JOIN post_likes l ON l.postId = p.id AND l.userId = ${caller.id}`;
}

function isShownTo({ id }: Caller): Sql {
  return sql`${isPostOpenTo(id)} AND ${isNotBlocked(sql`p.authorId`, id)}`;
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
  const row = await db.first(
    SHOWN_POST,
    sql`FROM posts p ${joinsFor(caller)} WHERE p.id = ${id} AND ${isShownTo(caller)}`,
  );
  if (!row) {
    throw new Refusal('not_found', 'This post is no longer there.');
  }
  return presentPost(row);
}

export async function lockPostAndCaller(tx: Writer, caller: Caller, id: string): Promise<void> {
  await lockRows(tx, POSTS, [id]);
  await lockUser(tx, caller.id);
}

function feedOf(
  db: Reader,
  caller: Caller,
  { source, index }: { source: Sql; index: string },
  query: PageQuery,
): Promise<Page<Post>> {
  const selection = SHOWN_POST.and(shownIf(isShownTo(caller)));
  return readShownPage(query, {
    start: seqBelow(query),
    read: (after, count) =>
      db.select(
        selection,
        sql`FROM posts p ${throughIndex(index)} ${joinsFor(caller)}
        WHERE ${source} AND p.deletedAt IS NULL AND p.seq < ${after}
        ORDER BY p.seq DESC LIMIT ${count}`,
      ),
    positionOf: row => row.seq,
    present: presentPost,
  });
}

export async function listGroupPosts(
  db: Reader,
  caller: Caller,
  groupId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await readGroup(db, caller, groupId);
  return feedOf(
    db,
    caller,
    { source: sql`p.groupId = ${groupId}`, index: 'posts_live_by_group' },
    query,
  );
}

export async function listUserPosts(
  db: Reader,
  caller: Caller,
  authorId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await findUser(db, authorId);
  if (await hasBlocked(db, caller.id, authorId)) {
    return { items: [], nextCursor: null };
  }
  return feedOf(
    db,
    caller,
    { source: sql`p.authorId = ${authorId}`, index: 'posts_live_by_author' },
    query,
  );
}
