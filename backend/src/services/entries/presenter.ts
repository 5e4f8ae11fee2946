import type { EntrySummary, PastDecision, ProgressEntry } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import type { NewRow } from '../../database/table.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import { isoOf } from '../../time/instants.ts';
import { decisionsOn } from './decisions.ts';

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

export function presentEntry(
  row: NewRow<EntryRow>,
  decisions: PastDecision[] = [],
  hasModerator = true,
): ProgressEntry {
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
    forYesterday: row.forYesterday === 1,
    sentLate: row.sentLate === 1,
    moderatorAsked: row.audience === 'both',
    decisions,
    needsAnotherModerator: awaitsModerator(row) && !hasModerator,
  };
}

/** Stored entries of one member, each with its decisions. */
export async function presentEntries(db: Reader, rows: EntryRow[]): Promise<ProgressEntry[]> {
  const decisions = await decisionsOn(db, rows);
  const waiting = rows.find(awaitsModerator);
  const hasModerator = !waiting || (await hasModeratorBesides(db, waiting.userId));
  return rows.map(row => presentEntry(row, decisions.get(row.seq), hasModerator));
}

export function hasModeratorBesides(db: Reader, userId: string): Promise<boolean> {
  return db.exists(sql`FROM users WHERE role = 'moderator' AND id <> ${userId}`);
}
