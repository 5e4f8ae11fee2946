import type { Sequelize } from 'sequelize';
import { defineTable, type Table } from './table.ts';

export interface PostLikeRow {
  userId: string;
  postId: string;
}

export function definePostLike(sequelize: Sequelize): Table<PostLikeRow> {
  return defineTable<PostLikeRow>(sequelize, 'post_likes', {
    userId: 'key',
    postId: 'key',
  });
}
