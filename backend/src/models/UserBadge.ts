import type { BadgeCode } from '@wlc/domain';
import { INSTANT, oneOf, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const USER_BADGES = defineTable('user_badges', {
  userId: primaryKey(TEXT),
  badgeCode: primaryKey(oneOf<BadgeCode>()),
  earnedAt: INSTANT,
});

export type UserBadgeRow = RowOf<typeof USER_BADGES>;
