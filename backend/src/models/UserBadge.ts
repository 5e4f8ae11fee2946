import type { BadgeCode } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface UserBadgeRow {
  userId: string;
  badgeCode: BadgeCode;
  earnedAt: Instant;
}

export function defineUserBadge(sequelize: Sequelize): Table<UserBadgeRow> {
  return defineTable<UserBadgeRow>(sequelize, 'user_badges', {
    userId: 'key',
    badgeCode: 'key',
    earnedAt: 'number',
  });
}
