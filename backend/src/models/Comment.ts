import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface CommentRow {
  seq: number;
  id: string;
  postId: string;
  authorId: string;
  text: string;
  createdAt: Instant;
  deletedAt: Instant | null;
}

export function defineComment(sequelize: Sequelize): Table<CommentRow> {
  return defineTable<CommentRow>(sequelize, 'comments', {
    seq: 'seq',
    id: 'text',
    postId: 'text',
    authorId: 'text',
    text: 'text',
    createdAt: 'number',
    deletedAt: 'number',
  });
}
