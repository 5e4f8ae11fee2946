import { SEQ, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** The blocker is shown nothing that the blocked person writes. */
export const BLOCKS = defineTable('blocks', {
  seq: SEQ,
  blockerId: TEXT,
  blockedId: TEXT,
});
