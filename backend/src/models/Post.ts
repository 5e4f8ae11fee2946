import type { Sequelize } from 'sequelize';
import { defineTable, type Flag, type Instant, type Table } from './table.ts';

/** A deleted post keeps its row, emptied, so that a replay cannot bring it back. */
export interface PostRow {
  seq: number;
  id: string;
  groupId: string;
  authorId: string;
  title: string;
  description: string;
  /** A JSON array. */
  imageKeys: string;
  likeCount: number;
  commentCount: number;
  hidden: Flag;
  createdAt: Instant;
  editedAt: Instant | null;
  deletedAt: Instant | null;
}

export function definePost(sequelize: Sequelize): Table<PostRow> {
  return defineTable<PostRow>(sequelize, 'posts', {
    seq: 'seq',
    id: 'text',
    groupId: 'text',
    authorId: 'text',
    title: 'text',
    description: 'text',
    imageKeys: 'text',
    likeCount: 'number',
    commentCount: 'number',
    hidden: 'number',
    createdAt: 'number',
    editedAt: 'number',
    deletedAt: 'number',
  });
}
