import { primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** Each of `nameKeys` for each user's name, so that a search costs the same at any size. */
export const NAME_KEYS = defineTable('name_keys', {
  userId: primaryKey(TEXT),
  nameKey: primaryKey(TEXT),
});
