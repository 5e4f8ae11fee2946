import { INSTANT, nullable, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** Credentials are kept apart from the user, so that a deleted account's e-mail is free at once. */
export const CREDENTIALS = defineTable('credentials', {
  authId: primaryKey(TEXT),
  email: TEXT,
  passwordHash: TEXT,
  resetCodeHash: nullable(TEXT),
  resetCodeExpiresAt: nullable(INSTANT),
});

export type CredentialRow = RowOf<typeof CREDENTIALS>;
