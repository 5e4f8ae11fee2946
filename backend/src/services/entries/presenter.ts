import type { EntrySummary, ProgressEntry } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { EntryRow } from '../../models/Entry.ts';
import { isoOf } from '../../time/instants.ts';

type SummaryRow = Pick<EntryRow, keyof EntrySummary>;

function presentSummary({
  id,
  activityId,
  dayDate,
  status,
  resubmittedLater,
  reviewedAt,
}: SummaryRow): EntrySummary {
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
  const rows = await db.select<SummaryRow>(sql`
    SELECT id, activityId, dayDate, status, resubmittedLater, reviewedAt FROM entries
    WHERE userId = ${userId} AND challengeId = ${challengeId} ORDER BY seq`);
  return rows.map(presentSummary);
}

export function presentEntry(row: Omit<EntryRow, 'seq'>, hasModerator = true): ProgressEntry {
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

    needsAnotherModerator:
      row.status === 'pending' && row.audience === 'moderators' && !hasModerator,
  };
}

export async function hasModeratorBesides(db: Reader, userId: string): Promise<boolean> {
  const moderator = await db.first(
    sql`SELECT 1 FROM users WHERE role = 'moderator' AND id <> ${userId} LIMIT 1`,
  );
  return moderator !== undefined;
}
