import { FLAG, primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** All that is left of a withdrawn entry, so that a replay cannot bring it back. */
export const WITHDRAWALS = defineTable('withdrawals', {
  entryId: primaryKey(TEXT),
  userId: primaryKey(TEXT),
  /** 0 when the withdrawal overtook the entry, which is then turned away. */
  hadArrived: FLAG,
});
