import { INTEGER, primaryKey, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** How many entries of an activity wait in a review queue. */
export const REVIEW_COUNTS = defineTable('review_counts', {
  queue: primaryKey(TEXT),
  challengeId: primaryKey(TEXT),
  activityId: primaryKey(TEXT),
  total: INTEGER,
});
