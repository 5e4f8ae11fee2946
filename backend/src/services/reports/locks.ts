import type { ReportTargetType } from '@wlc/domain';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { list, sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { COMMENTS } from '../../models/Comment.ts';
import { MESSAGES } from '../../models/Message.ts';
import { POSTS } from '../../models/Post.ts';
import type { ReportSubject } from '../../models/Report.ts';
import { USERS } from '../../models/User.ts';

/** Locks the rows under whose locks these items, and the reports on them, change. */
export async function lockSubjects(tx: Writer, subjects: ReportSubject[]): Promise<void> {
  const idsOf = (type: ReportTargetType): string[] =>
    subjects.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId);
  const chats = await tx.pluck(
    MESSAGES,
    'challengeId',
    sql`FROM messages WHERE id IN ${list(idsOf('message'))}`,
  );
  const threads = await tx.pluck(
    COMMENTS,
    'postId',
    sql`FROM comments WHERE id IN ${list(idsOf('comment'))}`,
  );
  await lockRows(tx, CHALLENGES, [...idsOf('challenge'), ...chats]);
  await lockRows(tx, POSTS, [...idsOf('post'), ...threads]);
  await lockRows(tx, USERS, idsOf('user'));
}
