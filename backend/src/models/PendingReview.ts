import { BIGINT, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** A pending entry's place in a review queue. */
export const PENDING_REVIEWS = defineTable('pending_reviews', {
  entrySeq: primaryKey(BIGINT),
  /** A name from `entryQueues`. */
  queue: primaryKey(TEXT),
  challengeId: TEXT,
  activityId: TEXT,
  userId: TEXT,
});

export type PendingReviewRow = RowOf<typeof PENDING_REVIEWS>;
