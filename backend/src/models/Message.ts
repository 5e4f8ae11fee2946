import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface MessageRow {
  seq: number;
  id: string;
  challengeId: string;
  senderId: string | null;
  text: string;
  imageKey: string | null;
  createdAt: Instant;
  /** Its creation or its deletion, whichever is later. */
  changedAt: Instant;
  deletedAt: Instant | null;
}

export function defineMessage(sequelize: Sequelize): Table<MessageRow> {
  return defineTable<MessageRow>(sequelize, 'messages', {
    seq: 'seq',
    id: 'text',
    challengeId: 'text',
    senderId: 'text',
    text: 'text',
    imageKey: 'text',
    createdAt: 'number',
    changedAt: 'number',
    deletedAt: 'number',
  });
}
