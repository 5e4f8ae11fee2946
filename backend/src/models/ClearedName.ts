import { primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** Someone whose name a moderator cleared, and who has not chosen another. */
export const CLEARED_NAMES = defineTable('cleared_names', {
  userId: primaryKey(TEXT),
});
