import type { Activity } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Flag, type Table } from './table.ts';

export interface ActivityRow {
  id: string;
  challengeId: string;
  position: number;
  name: string;
  points: number;
  proofRequired: Flag;
  frequency: Activity['frequency'];
}

export function defineActivity(sequelize: Sequelize): Table<ActivityRow> {
  return defineTable<ActivityRow>(sequelize, 'activities', {
    id: 'key',
    challengeId: 'text',
    position: 'number',
    name: 'text',
    points: 'number',
    proofRequired: 'number',
    frequency: 'text',
  });
}
