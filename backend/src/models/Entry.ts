import type { EntryStatus, ProofAudience } from '@wlc/domain';
import { FLAG, INSTANT, nullable, oneOf, SEQ, TEXT } from '../database/columns.ts';
import type { RowOf } from '../database/selection.ts';
import { defineTable } from '../database/table.ts';

export const ENTRIES = defineTable('entries', {
  seq: SEQ,
  id: TEXT,
  challengeId: TEXT,
  activityId: TEXT,
  userId: TEXT,
  dayDate: TEXT,
  /** The slot is part of a unique key. A rejection sets it to null, which frees it. */
  slot: nullable(TEXT),
  note: nullable(TEXT),
  photoKey: nullable(TEXT),
  status: oneOf<EntryStatus>(),
  /** The audience is stored, so that a hand-over to moderators leaves decided proofs private. */
  audience: oneOf<ProofAudience>(),
  reviewerId: nullable(TEXT),
  reason: nullable(TEXT),
  resubmitOf: nullable(TEXT),
  resubmittedLater: FLAG,
  sentLate: FLAG,
  reusedPhoto: FLAG,
  loggedAt: INSTANT,
  createdAt: INSTANT,
  reviewedAt: nullable(INSTANT),
  forYesterday: FLAG,
});

export type EntryRow = RowOf<typeof ENTRIES>;
