import { BIGINT, INSTANT, INTEGER, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

/** An active participant's score on one leaderboard, indexed in leaderboard order. */
export const STANDINGS = defineTable('standings', {
  userId: primaryKey(TEXT),
  challengeSeq: primaryKey(BIGINT),
  /** From 1, or 0 for the whole challenge. */
  week: primaryKey(INTEGER),
  score: INTEGER,
  joinedAt: INSTANT,
});

export type StandingRow = RowOf<typeof STANDINGS>;
