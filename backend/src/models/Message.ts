import { INSTANT, nullable, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const MESSAGES = defineTable('messages', {
  seq: SEQ,
  id: TEXT,
  challengeId: TEXT,
  senderId: nullable(TEXT),
  text: TEXT,
  imageKey: nullable(TEXT),
  createdAt: INSTANT,
  /** When the message was sent or, later, deleted. */
  changedAt: INSTANT,
  deletedAt: nullable(INSTANT),
});

export type MessageRow = RowOf<typeof MESSAGES>;
