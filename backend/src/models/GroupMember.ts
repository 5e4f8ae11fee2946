import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface GroupMemberRow {
  userId: string;
  groupId: string;
  joinedAt: Instant;
}

export function defineGroupMember(sequelize: Sequelize): Table<GroupMemberRow> {
  return defineTable<GroupMemberRow>(sequelize, 'group_members', {
    userId: 'key',
    groupId: 'key',
    joinedAt: 'number',
  });
}
