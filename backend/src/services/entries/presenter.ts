import type { EntrySummary, ProgressEntry } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import { isoOf } from '../../time/instants.ts';

const SUMMARY = ENTRIES.pick(
  'id',
  'activityId',
  'dayDate',
  'status',
  'resubmittedLater',
  'reviewedAt',
);

function presentSummary({
  id,
  activityId,
  dayDate,
  status,
  resubmittedLater,
  reviewedAt,
}: RowOf<typeof SUMMARY>): EntrySummary {
  return {
    id,
    activityId,
    dayDate,
    status,
    resubmittedLater: resubmittedLater === 1,
    reviewedAt: isoOf(reviewedAt),
  };
}

export async function entrySummariesOf(
  db: Reader,
  challengeId: string,
  userId: string,
): Promise<EntrySummary[]> {
  const rows = await db.select(
    SUMMARY,
    sql`FROM entries
    WHERE userId = ${userId} AND challengeId = ${challengeId} ORDER BY seq`,
  );
  return rows.map(presentSummary);
}

/** Whether nobody but a moderator can decide the entry. */
export function awaitsModerator({ status, audience }: NewRow<EntryRow>): boolean {
  return status === 'pending' && audience === 'moderators';
}

export function presentEntry(row: NewRow<EntryRow>, hasModerator = true): ProgressEntry {
  const { challengeId, userId, note, photoKey, reviewerId, reason, resubmitOf } = row;
  return {
    ...presentSummary(row),
    challengeId,
    userId,
    note,
    photoKey,
    reviewerId,
    reason,
    resubmitOf,
    loggedAt: isoOf(row.loggedAt),
    createdAt: isoOf(row.createdAt),
    needsAnotherModerator: awaitsModerator(row) && !hasModerator,
  };
}

export function hasModeratorBesides(db: Reader, userId: string): Promise<boolean> {
  return db.exists(sql`FROM users WHERE role = 'moderator' AND id <> ${userId}`);
}
