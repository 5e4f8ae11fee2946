import type { ParticipationState } from '@wlc/domain';
import { FLAG, INSTANT, INTEGER, oneOf, primaryKey, TEXT } from '../database/columns.ts';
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
  /** They had already left when they were removed, so readmitting does not put them back. */
  leftBeforeRemoval: FLAG,
});

export type ParticipationRow = RowOf<typeof PARTICIPATIONS>;
