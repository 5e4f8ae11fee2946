import type { Visibility } from '@wlc/domain';
import { INSTANT, INTEGER, nullable, oneOf, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const CHALLENGES = defineTable('challenges', {
  seq: SEQ,
  id: TEXT,
  title: TEXT,
  description: TEXT,
  visibility: oneOf<Visibility>(),
  /** Null unless public and not deleted. */
  month: nullable(TEXT),
  /** Equals `month` on the featured challenge; its unique key allows no second. */
  featuredMonth: nullable(TEXT),
  startDate: TEXT,
  endDate: TEXT,
  inviteCode: nullable(TEXT),
  /** Null once the creator's account is deleted. */
  creatorId: nullable(TEXT),
  participantCount: INTEGER,
  /** Pending entries of active participants. */
  pendingCount: INTEGER,
  createdAt: INSTANT,
  deletedAt: nullable(INSTANT),
});

export type ChallengeRow = RowOf<typeof CHALLENGES>;
