import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface SignInRow {
  id: string;
  userId: string;
  refreshTokenHash: string;
  lastUsedAt: Instant;
}

export function defineSignIn(sequelize: Sequelize): Table<SignInRow> {
  return defineTable<SignInRow>(sequelize, 'sign_ins', {
    id: 'key',
    userId: 'text',
    refreshTokenHash: 'text',
    lastUsedAt: 'number',
  });
}
