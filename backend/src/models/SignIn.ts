import { INSTANT, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const SIGN_INS = defineTable('sign_ins', {
  id: primaryKey(TEXT),
  userId: TEXT,
  refreshTokenHash: TEXT,
  lastUsedAt: INSTANT,
});

export type SignInRow = RowOf<typeof SIGN_INS>;
