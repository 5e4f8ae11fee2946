import { INSTANT, nullable, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** Credentials are kept apart from the user, so that a deleted account's e-mail is free at once. */
export const CREDENTIALS = defineTable('credentials', {
  authId: primaryKey(TEXT),
  email: TEXT,
  passwordHash: TEXT,
  /** The `requestId` of the request that set this password, if it had one. */
  passwordRequestId: nullable(TEXT),
  resetCodeHash: nullable(TEXT),
  resetCodeExpiresAt: nullable(INSTANT),
});

export type CredentialRow = RowOf<typeof CREDENTIALS>;
