import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { refusalSchema } from '../refusal.ts';
import { personSchema } from './account.ts';
import { idField, mediaKeyField, textField } from './fields.ts';

export const CHAT_PATH = '/ws';
/** Browsers cannot send headers, so the token follows this name as a second subprotocol. */
export const CHAT_SUBPROTOCOL = 'bearer';
export const CHAT_CLOSE_CODES = {
  signedOut: 4401,
  notParticipant: 4403,
  tooManySockets: 4409,
  flooding: 4429,
} as const;
export const DELETED_MESSAGE_TEXT = 'Message deleted';

export const messageSchema = z.object({
  id: z.string(),
  challengeId: z.string(),
  /** Rises in the order of receipt, which `createdAt` alone cannot settle. */
  seq: z.number(),
  /** Null, like `sender`, once that account is deleted. */
  senderId: z.string().nullable(),
  sender: personSchema.nullable(),
  text: z.string(),
  imageKey: z.string().nullable(),
  createdAt: z.string(),
  deleted: z.boolean(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageInput = z
  .object({
    id: idField.optional(),
    text: textField(TEXT_LIMITS.message).default(''),
    imageKey: mediaKeyField.nullish(),
  })
  .refine(({ text, imageKey }) => text !== '' || Boolean(imageKey), {
    path: ['text'],
    error: 'Write something or add an image.',
  });
export type MessageInput = z.output<typeof messageInput>;

/** An app cannot see protocol-level pings, so it checks the connection with a `ping` frame. */
export type ClientFrame = ({ type: 'message.send' } & MessageInput) | { type: 'ping' };

export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.new'), message: messageSchema }),
  z.object({ type: z.literal('message.deleted'), id: z.string() }),
  /** An account was deleted, and with it every message that it sent. */
  z.object({ type: z.literal('messages.deleted'), senderId: z.string() }),
  refusalSchema.extend({ type: z.literal('error'), id: z.string().optional() }),
  z.object({ type: z.literal('pong') }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
