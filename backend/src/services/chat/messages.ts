import { randomUUID } from 'node:crypto';
import { Refusal, type Message, type MessageInput } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { BLOCKS } from '../../models/Block.ts';
import { MESSAGES, type MessageRow } from '../../models/Message.ts';
import type { Caller } from '../../requests/caller.ts';
import { createOnce, requireOwnId, type Created } from '../../requests/replay.ts';
import { findChallengeFor, lockChallengeFor, statusFor } from '../lookups/challenges.ts';
import { lockUser } from '../lookups/users.ts';
import { attachPhotos, discardPhotos } from '../media/attachments.ts';
import { requireActive, requireAuthor } from '../permissions/permissions.ts';
import { resolveReportsOn } from '../reports/closing.ts';
import { JOIN_SENDER, presentMessage, SHOWN_MESSAGE } from './presenter.ts';

export async function replayMessage(
  db: Reader,
  caller: Caller,
  id: string,
): Promise<Message | undefined> {
  const stored = await db.first(
    SHOWN_MESSAGE,
    sql`FROM messages m ${JOIN_SENDER} WHERE m.id = ${id}`,
  );
  if (!stored) {
    return undefined;
  }
  requireOwnId(stored.senderId, caller.id);
  return presentMessage(stored);
}

export async function requireChatAccess(
  db: Reader,
  caller: Pick<Caller, 'id'>,
  challengeId: string,
): Promise<void> {
  requireActive((await findChallengeFor(db, caller, challengeId)).participation);
}

/** Those in the chat who have blocked the sender. An event names them, so no node keeps a list. */
function blockersIn(db: Reader, challengeId: string, senderId: string): Promise<string[]> {
  return db.pluck(
    BLOCKS,
    'blockerId',
    sql`FROM blocks b WHERE blockedId = ${senderId} AND 'active' = (
      SELECT state FROM participations p WHERE p.userId = b.blockerId AND p.challengeId = ${challengeId})`,
  );
}

export function sendMessage(
  context: Context,
  caller: Caller,
  challengeId: string,
  input: MessageInput,
): Promise<Created<Message>> {
  const { id = randomUUID(), text } = input;
  const imageKey = input.imageKey || null;
  return context.db.write(async tx => {
    const view = await lockChallengeFor(tx, caller, challengeId);
    await lockUser(tx, caller.id);
    return createOnce(await replayMessage(tx, caller, id), async () => {
      requireActive(view.participation);
      if (statusFor(context, view, caller) === 'ended') {
        throw new Refusal('challenge_ended', 'This challenge has ended, so its chat is read-only.');
      }
      await attachPhotos(context, tx, [imageKey], {
        ownerId: caller.id,
        purpose: 'message',
        recordId: id,
        field: 'imageKey',
      });
      const now = context.now();
      await tx.insert(MESSAGES, {
        id,
        challengeId,
        senderId: caller.id,
        text,
        imageKey,
        createdAt: now,
        changedAt: now,
        deletedAt: null,
      });
      const message = (await replayMessage(tx, caller, id)) as Message;
      const hiddenFrom = await blockersIn(tx, challengeId, caller.id);
      tx.afterCommit(() =>
        context.events.publish({
          type: 'chat',
          challengeId,
          frame: { type: 'message.new', message },
          hiddenFrom,
        }),
      );
      return message;
    });
  });
}

/** Discards the photos of the messages that match, and closes the reports on them. */
export async function releaseMessages(
  tx: Writer,
  where: Sql,
): Promise<Pick<MessageRow, 'id' | 'challengeId' | 'imageKey'>[]> {
  const rows = await tx.select(
    MESSAGES.pick('id', 'challengeId', 'imageKey'),
    sql`FROM messages WHERE ${where}`,
  );
  await discardPhotos(
    tx,
    rows.map(row => row.imageKey),
  );
  await resolveReportsOn(tx, 'message', rows);
  return rows;
}

/** Blanked messages keep their place in the chat, and read "Message deleted". */
export async function blankMessages(
  { now, events }: Context,
  tx: Writer,
  where: Sql,
): Promise<void> {
  const live = sql`${where} AND deletedAt IS NULL`;
  const rows = await releaseMessages(tx, live);
  await tx.execute(
    sql`UPDATE messages SET text = '', imageKey = NULL, deletedAt = ${now()}, changedAt = ${now()} WHERE ${live}`,
  );
  tx.afterCommit(() =>
    rows.forEach(({ id, challengeId }) =>
      events.publish({ type: 'chat', challengeId, frame: { type: 'message.deleted', id } }),
    ),
  );
}

/** A message that the caller can read, or wrote. */
export async function findMessageFor(db: Reader, caller: Caller, id: string): Promise<MessageRow> {
  const message = await db.first(
    MESSAGES.as('m'),
    sql`FROM messages m JOIN participations p ON p.challengeId = m.challengeId
    WHERE m.id = ${id} AND p.userId = ${caller.id} AND (p.state = 'active' OR m.senderId = p.userId)`,
  );
  if (!message) {
    throw new Refusal('not_found');
  }
  return message;
}

export function deleteMessage(context: Context, caller: Caller, id: string): Promise<void> {
  return context.db.write(async tx => {
    const { senderId, challengeId } = await findMessageFor(tx, caller, id);
    requireAuthor(senderId, caller);
    await lockChallengeFor(tx, caller, challengeId);
    await blankMessages(context, tx, sql`id = ${id}`);
  });
}
