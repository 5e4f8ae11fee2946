import { Refusal, type ReportTargetType } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';
import { blankMessages, findMessageFor } from '../chat/messages.ts';
import { blankComments, findComment } from '../groups/comments.ts';
import { readPost } from '../groups/feeds.ts';
import { blankPosts } from '../groups/posts.ts';

/** What differs between the kinds of thing that can be reported. */
interface Target {
  table: Sql;
  /** The same names for every kind, read from `t`. */
  columns: Sql;
  author: Sql;
  /** The id of the item's author. Refuses when the caller cannot see the item. */
  authorSeenBy(db: Reader, caller: Caller, id: string): Promise<string | null>;
  remove(context: Context, tx: Writer, where: Sql): Promise<void>;
}

export const TARGETS: Record<ReportTargetType, Target> = {
  post: {
    table: sql`posts`,
    columns: sql`t.title, t.description AS text, t.imageKeys, t.hidden`,
    author: sql`t.authorId`,
    authorSeenBy: async (db, caller, id) => (await readPost(db, caller, id)).authorId,
    remove: blankPosts,
  },
  comment: {
    table: sql`comments`,
    columns: sql`t.text`,
    author: sql`t.authorId`,
    async authorSeenBy(db, caller, id) {
      const { postId, authorId } = await findComment(db, id);
      await readPost(db, caller, postId);
      return authorId;
    },
    remove: blankComments,
  },
  message: {
    table: sql`messages`,
    columns: sql`t.text, t.imageKey`,
    author: sql`t.senderId`,
    async authorSeenBy(db, caller, id) {
      const { senderId, deletedAt } = await findMessageFor(db, caller, id);
      if (deletedAt !== null) {
        throw new Refusal('not_found', 'This message is no longer there.');
      }
      return senderId;
    },
    remove: blankMessages,
  },
};
