import { BIGINT, INTEGER, primaryKey } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** How many hold a score on one leaderboard, so that a rank costs the same at any size. */
export const SCORE_COUNTS = defineTable('score_counts', {
  challengeSeq: primaryKey(BIGINT),
  week: primaryKey(INTEGER),
  score: primaryKey(INTEGER),
  total: INTEGER,
});
