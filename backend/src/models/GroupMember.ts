import { INSTANT, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const GROUP_MEMBERS = defineTable('group_members', {
  userId: primaryKey(TEXT),
  groupId: primaryKey(TEXT),
  joinedAt: INSTANT,
});

export type GroupMemberRow = RowOf<typeof GROUP_MEMBERS>;
