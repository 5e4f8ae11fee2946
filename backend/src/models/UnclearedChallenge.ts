import { primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** Deleted challenges whose queues, seats, standings, notes or chat are still being cleared. */
export const UNCLEARED_CHALLENGES = defineTable('uncleared_challenges', {
  challengeId: primaryKey(TEXT),
});
