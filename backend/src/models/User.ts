import type { Role } from '@wlc/domain';
import { INSTANT, INTEGER, nullable, oneOf, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** An erased account keeps this row, emptied, so that what refers to it stays whole. */
export const USERS = defineTable('users', {
  id: primaryKey(TEXT),
  authId: TEXT,
  displayName: nullable(TEXT),
  avatarKey: nullable(TEXT),
  goal: nullable(TEXT),
  role: oneOf<Role>(),
  points: INTEGER,
  createdAt: INSTANT,
  deletionRequestedAt: nullable(INSTANT),
  erasedAt: nullable(INSTANT),
});

export type UserRow = RowOf<typeof USERS>;
