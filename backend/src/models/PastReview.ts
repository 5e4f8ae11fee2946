import { BIGINT, SEQ, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** A decided entry's place in a queue's Reviewed list. A second look gives it a new one. */
export const PAST_REVIEWS = defineTable('past_reviews', {
  seq: SEQ,
  entrySeq: BIGINT,
  queue: TEXT,
  challengeId: TEXT,
  activityId: TEXT,
  userId: TEXT,
});
