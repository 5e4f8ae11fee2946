import { DELETED_MESSAGE_TEXT, type Message } from '@wlc/domain';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { MESSAGES } from '../../models/Message.ts';
import { USERS } from '../../models/User.ts';
import { isoOf } from '../../time/instants.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';

export const SHOWN_MESSAGE = MESSAGES.as('m')
  .and(PERSON.orNull())
  .and(USERS.as('u').pick('deletionRequestedAt'));
export const JOIN_SENDER = sql`LEFT JOIN users u ON u.id = m.senderId`;

/** A deleted account's messages read as erased, also before their turn to be erased has come. */
export function presentMessage(row: RowOf<typeof SHOWN_MESSAGE>): Message {
  const { id, challengeId, seq } = row;
  const senderId = row.deletionRequestedAt === null ? row.senderId : null;
  const deleted = row.deletedAt !== null || senderId === null;
  return {
    id,
    challengeId,
    seq,
    senderId,
    sender: senderId === null ? null : presentPerson(senderId, row),
    text: deleted ? DELETED_MESSAGE_TEXT : row.text,
    imageKey: deleted ? null : row.imageKey,
    createdAt: isoOf(row.createdAt),
    deleted,
  };
}
