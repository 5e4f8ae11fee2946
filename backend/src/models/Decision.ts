import type { EntryStatus, PastDecision } from '@wlc/domain';
import { BIGINT, INSTANT, nullable, oneOf, SEQ, TEXT } from '../database/columns.ts';
import { defineTable } from '../database/table.ts';

/** Every decision on an entry. The entry's own row repeats the latest. */
export const DECISIONS = defineTable('decisions', {
  seq: SEQ,
  entrySeq: BIGINT,
  fromStatus: oneOf<EntryStatus>(),
  status: oneOf<PastDecision['status']>(),
  /** Null, like `reason`, once the reviewer's account is erased. */
  reviewerId: nullable(TEXT),
  reason: nullable(TEXT),
  decidedAt: INSTANT,
  /** The member, while this is the latest decision and one that Home tells them of. */
  noticeFor: nullable(TEXT),
});
