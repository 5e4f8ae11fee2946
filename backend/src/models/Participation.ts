import type { ParticipationState } from '@wlc/domain';
import { INSTANT, INTEGER, oneOf, primaryKey, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const PARTICIPATIONS = defineTable('participations', {
  userId: primaryKey(TEXT),
  challengeId: primaryKey(TEXT),
  /** `joinedAt` and `timeZone` are from the first join: a return changes neither. */
  joinedAt: INSTANT,
  timeZone: TEXT,
  score: INTEGER,
  state: oneOf<ParticipationState>(),
});

export type ParticipationRow = RowOf<typeof PARTICIPATIONS>;
