import { DEFAULT_PAGE_SIZE, type ServerFrame } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { list, sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, walkInSteps } from '../../database/steps.ts';
import { MESSAGES } from '../../models/Message.ts';
import { releaseMessages } from '../chat/messages.ts';
import { lockChallenge } from '../lookups/challenges.ts';

// Left to itself, MariaDB merges two other indexes and sorts all of the sender's messages.
const FROM_MESSAGES = sql`FROM messages ${throughIndex('messages_by_sender_in_chat')}`;
const SENT = MESSAGES.pick('seq', 'id', 'deletedAt');

/** Blanks the newest of a sender's messages in one chat, and resolves to whether there are more. */
async function blankSome(
  { now, events }: Context,
  tx: Writer,
  { challengeId, senderId }: { challengeId: string; senderId: string },
  isFirstStep: boolean,
): Promise<boolean> {
  const found = await tx.select(
    SENT,
    sql`${FROM_MESSAGES} WHERE senderId = ${senderId} AND challengeId = ${challengeId}
      ORDER BY seq DESC LIMIT ${ROWS_PER_STEP + 1}`,
  );
  const messages = found.slice(0, ROWS_PER_STEP);
  const hasMore = found.length > messages.length;
  const these = sql`seq IN ${list(messages.map(({ seq }) => seq))}`;
  await releaseMessages(tx, these);
  await tx.execute(sql`
    UPDATE messages SET text = '', imageKey = NULL, senderId = NULL, changedAt = ${now()},
      deletedAt = COALESCE(deletedAt, ${now()}) WHERE ${these}`);

  // Those likely to be on screen go first, in the frame that every version understands.
  const frames = messages
    .filter(({ deletedAt }) => deletedAt === null)
    .slice(0, isFirstStep ? DEFAULT_PAGE_SIZE : 0)
    .map(({ id }): ServerFrame => ({ type: 'message.deleted', id }));
  // This one comes last, so that an app which connects after it fetches every change.
  if (messages.length > 0 && !hasMore) {
    frames.push({ type: 'messages.deleted', senderId });
  }
  tx.afterCommit(() =>
    frames.forEach(frame => events.publish({ type: 'chat', challengeId, frame })),
  );
  return hasMore;
}

/** Each message keeps its place in its chat, as "Message deleted" with no sender. */
export function blankMessagesOf(context: Context, senderId: string): Promise<void> {
  // The position is the chat that is partly done, if any.
  return walkInSteps<string | null>(context.db, null, async (tx, begun) => {
    const anyChat = sql`${FROM_MESSAGES} WHERE senderId = ${senderId} LIMIT 1`;
    const challengeId = begun ?? (await tx.pluck(MESSAGES, 'challengeId', anyChat))[0];
    if (challengeId === undefined) {
      return undefined;
    }
    await lockChallenge(tx, challengeId);
    const hasMore = await blankSome(context, tx, { challengeId, senderId }, begun === null);
    return hasMore ? challengeId : null;
  });
}
