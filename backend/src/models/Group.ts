import type { Sequelize } from 'sequelize';
import { defineTable, type Table } from './table.ts';

export interface GroupRow {
  seq: number;
  id: string;
  name: string;
  description: string;
  coverKey: string | null;
  memberCount: number;
  creatorId: string;
}

export function defineGroup(sequelize: Sequelize): Table<GroupRow> {
  return defineTable<GroupRow>(sequelize, 'topic_groups', {
    seq: 'seq',
    id: 'text',
    name: 'text',
    description: 'text',
    coverKey: 'text',
    memberCount: 'number',
    creatorId: 'text',
  });
}
