import { Refusal, type ReportTargetType } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { MESSAGES } from '../../models/Message.ts';
import { POSTS } from '../../models/Post.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { blankMessages, findMessageFor } from '../chat/messages.ts';
import { blankComments, blankPosts } from '../groups/blanking.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { findChallenge, findChallengeFor } from '../lookups/challenges.ts';
import { findUser } from '../lookups/otherUsers.ts';
import {
  COMMENT_EXISTS,
  isPostOpenTo,
  MESSAGE_EXISTS,
  POST_EXISTS,
} from '../lookups/visibility.ts';
import type { Content } from '../reports/copies.ts';
import { eraseAvatar, eraseName } from './profiles.ts';

export interface Item extends Content {
  authorId: string | null;
  hidden?: boolean;
}

/** What differs between the kinds of item that can be reported. */
interface Target {
  /** What a message calls it. */
  noun: string;
  /** The item as it reads now, unless it is deleted. */
  read(db: Reader, id: string): Promise<Item | undefined>;
  /** Refuses when the item is closed to the caller. A block is no bar to reporting. */
  requireAccess(db: Reader, caller: Caller, id: string): Promise<unknown>;
  /** The item must be locked. */
  remove(context: Context, tx: Writer, id: string): Promise<void>;
}

function keysOf(key: string | null): string {
  return JSON.stringify(key === null ? [] : [key]);
}

export function goneRefusal(type: ReportTargetType): Refusal {
  return new Refusal('not_found', `This ${TARGETS[type].noun} is no longer there.`);
}

export const TARGETS: Record<ReportTargetType, Target> = {
  post: {
    noun: 'post',
    async read(db, id) {
      const post = await db.first(
        POSTS.as('p'),
        sql`FROM posts p WHERE p.id = ${id} AND ${POST_EXISTS}`,
      );
      return post && { ...post, text: post.description, hidden: post.hidden === 1 };
    },
    async requireAccess(db, caller, id) {
      if (!(await db.exists(sql`FROM posts p WHERE p.id = ${id} AND ${isPostOpenTo(caller.id)}`))) {
        throw goneRefusal('post');
      }
    },
    remove: (context, tx, id) => blankPosts(context, tx, sql`id = ${id}`),
  },
  comment: {
    noun: 'comment',
    async read(db, id) {
      const comment = await db.first(
        COMMENTS.as('c'),
        sql`FROM comments c WHERE c.id = ${id} AND ${COMMENT_EXISTS}`,
      );
      return comment && { ...comment, title: null, imageKeys: keysOf(null) };
    },
    async requireAccess(db, caller, id) {
      const isOpen = await db.exists(sql`FROM comments c JOIN posts p ON p.id = c.postId
        WHERE c.id = ${id} AND ${isPostOpenTo(caller.id)}`);
      if (!isOpen) {
        throw goneRefusal('comment');
      }
    },
    remove: (context, tx, id) => blankComments(context, tx, sql`id = ${id}`),
  },
  message: {
    noun: 'message',
    async read(db, id) {
      const message = await db.first(
        MESSAGES.as('m'),
        sql`FROM messages m WHERE m.id = ${id} AND ${MESSAGE_EXISTS}`,
      );
      return (
        message && {
          authorId: message.senderId,
          title: null,
          text: message.text,
          imageKeys: keysOf(message.imageKey),
        }
      );
    },
    requireAccess: findMessageFor,
    remove: (context, tx, id) => blankMessages(context, tx, sql`id = ${id}`),
  },
  user: {
    noun: 'profile',
    async read(db, id) {
      const user = await db.first(
        USERS,
        sql`FROM users WHERE id = ${id} AND deletionRequestedAt IS NULL`,
      );
      return (
        user && {
          authorId: id,
          title: user.displayName,
          text: '',
          imageKeys: keysOf(user.avatarKey),
        }
      );
    },
    requireAccess: (db, _caller, id) => findUser(db, id),
    async remove(_context, tx, id) {
      const user = await findUser(tx, id);
      await eraseName(tx, user);
      await eraseAvatar(tx, user);
    },
  },
  challenge: {
    noun: 'challenge',
    async read(db, id) {
      const challenge = await findChallenge(db, id);
      if (challenge?.deletedAt !== null) {
        return undefined;
      }
      const names = (await activitiesOf(db, id)).map(activity => activity.name).join('\n');
      return {
        authorId: challenge.creatorId,
        title: challenge.title,
        text: `${challenge.description}\n\n${names}`.trim(),
        imageKeys: keysOf(null),
      };
    },
    requireAccess: findChallengeFor,
    // Only the words go, so that nobody loses their month.
    async remove(_context, tx, id) {
      await tx.execute(
        sql`UPDATE challenges SET title = 'Challenge', description = '' WHERE id = ${id}`,
      );
      for (const [index, activity] of (await activitiesOf(tx, id)).entries()) {
        await tx.execute(
          sql`UPDATE activities SET name = ${`Activity ${index + 1}`} WHERE id = ${activity.id}`,
        );
      }
    },
  },
};
