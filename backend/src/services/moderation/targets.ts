import { Refusal, type OpenReport, type ReportTargetType } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { MESSAGES } from '../../models/Message.ts';
import { POSTS } from '../../models/Post.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { blankMessages, findMessageFor } from '../chat/messages.ts';
import { blankComments, findComment } from '../groups/comments.ts';
import { imageKeysOf, readPost } from '../groups/feeds.ts';
import { blankPosts } from '../groups/posts.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';

/** What differs between the kinds of item that can be reported. */
interface Target {
  table: Sql;
  /** Locks the post or challenge under whose lock the item, and the reports on it, change. */
  lock(tx: Writer, id: string): Promise<void>;
  /** The id of the item's author. Refuses when the caller cannot see the item. */
  authorSeenBy(db: Reader, caller: Caller, id: string): Promise<string | null>;
  /** The item as a moderator is shown it. */
  present(db: Reader, id: string): Promise<OpenReport['target'] | undefined>;
  remove(context: Context, tx: Writer, where: Sql): Promise<void>;
}

const AUTHOR = PERSON.and(USERS.as('u').pickAs('id', 'authorId'));
const REPORTED_POST = POSTS.as('t').pick('title', 'description', 'imageKeys', 'hidden').and(AUTHOR);
const REPORTED_COMMENT = COMMENTS.as('t').pick('text').and(AUTHOR);
const REPORTED_MESSAGE = MESSAGES.as('t').pick('text', 'imageKey').and(AUTHOR);

function presentText(row: RowOf<typeof AUTHOR>, text: string): OpenReport['target'] {
  return {
    author: presentPerson(row.authorId, row),
    title: null,
    text,
    imageKeys: [],
    hidden: false,
  };
}

export const TARGETS: Record<ReportTargetType, Target> = {
  post: {
    table: sql`posts`,
    lock: (tx, id) => lockRows(tx, POSTS, [id]),
    authorSeenBy: async (db, caller, id) => (await readPost(db, caller, id)).authorId,
    async present(db, id) {
      const row = await db.first(
        REPORTED_POST,
        sql`FROM posts t JOIN users u ON u.id = t.authorId WHERE t.id = ${id}`,
      );
      return (
        row && {
          ...presentText(row, row.description),
          title: row.title,
          imageKeys: imageKeysOf(row),
          hidden: row.hidden === 1,
        }
      );
    },
    remove: blankPosts,
  },
  comment: {
    table: sql`comments`,
    async lock(tx, id) {
      const postIds = await tx.pluck(COMMENTS, 'postId', sql`FROM comments WHERE id = ${id}`);
      await lockRows(tx, POSTS, postIds);
    },
    async authorSeenBy(db, caller, id) {
      const { postId, authorId } = await findComment(db, id);
      await readPost(db, caller, postId);
      return authorId;
    },
    async present(db, id) {
      const row = await db.first(
        REPORTED_COMMENT,
        sql`FROM comments t JOIN users u ON u.id = t.authorId WHERE t.id = ${id}`,
      );
      return row && presentText(row, row.text);
    },
    remove: blankComments,
  },
  message: {
    table: sql`messages`,
    async lock(tx, id) {
      const challengeIds = await tx.pluck(
        MESSAGES,
        'challengeId',
        sql`FROM messages WHERE id = ${id}`,
      );
      await lockRows(tx, CHALLENGES, challengeIds);
    },
    async authorSeenBy(db, caller, id) {
      const { senderId, deletedAt } = await findMessageFor(db, caller, id);
      if (deletedAt !== null) {
        throw new Refusal('not_found', 'This message is no longer there.');
      }
      return senderId;
    },
    async present(db, id) {
      const row = await db.first(
        REPORTED_MESSAGE,
        sql`FROM messages t JOIN users u ON u.id = t.senderId WHERE t.id = ${id}`,
      );
      return (
        row && { ...presentText(row, row.text), imageKeys: row.imageKey ? [row.imageKey] : [] }
      );
    },
    remove: blankMessages,
  },
};
