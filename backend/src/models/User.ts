import type { Role } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

/** An erased account keeps this row, emptied, so that what refers to it stays whole. */
export interface UserRow {
  id: string;
  authId: string;
  displayName: string | null;
  avatarKey: string | null;
  goal: string | null;
  role: Role;
  points: number;
  createdAt: Instant;
  deletionRequestedAt: Instant | null;
  erasedAt: Instant | null;
}

export function defineUser(sequelize: Sequelize): Table<UserRow> {
  return defineTable<UserRow>(sequelize, 'users', {
    id: 'key',
    authId: 'text',
    displayName: 'text',
    avatarKey: 'text',
    goal: 'text',
    role: 'text',
    points: 'number',
    createdAt: 'number',
    deletionRequestedAt: 'number',
    erasedAt: 'number',
  });
}
