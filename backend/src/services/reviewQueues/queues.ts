import type { Visibility } from '@wlc/domain';
import { executeForFound } from '../../database/batches.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { tally } from '../../database/tallies.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { EntryRow } from '../../models/Entry.ts';
import type { Caller } from '../../requests/caller.ts';

// Each pending entry waits in one queue: its creator's, named by their id, or one of the
// moderators' two, named 'public' and 'private'. `review_counts` has each queue's length.

export function queuesOf(caller: Caller, visibility?: Visibility): string[] {
  const moderators = caller.role === 'moderator' ? ['public', 'private'] : [];
  return [...moderators, caller.id].filter(
    queue => !visibility || (queue === 'public') === (visibility === 'public'),
  );
}

export type Reviewable = EntryRow & Pick<ChallengeRow, 'creatorId'>;

/** Undefined once its challenge or its owner's account is deleted. */
export function findReviewable(db: Reader, entryId: string): Promise<Reviewable | undefined> {
  return db.first(sql`
    SELECT e.*, c.creatorId FROM entries e
    JOIN challenges c ON c.id = e.challengeId JOIN users u ON u.id = e.userId
    WHERE e.id = ${entryId} AND c.deletedAt IS NULL AND u.deletionRequestedAt IS NULL`);
}

export async function enqueue(
  tx: Writer,
  { visibility, creatorId }: ChallengeRow,
  { id, audience, challengeId, activityId }: Omit<EntryRow, 'seq'>,
): Promise<void> {
  const queue = audience === 'creator' ? creatorId : visibility;
  await tx.execute(sql`
    INSERT INTO pending_reviews (entrySeq, queue, challengeId, activityId, userId)
    SELECT seq, ${queue}, challengeId, activityId, userId FROM entries WHERE id = ${id}`);
  await tally(tx, sql`review_counts`, { queue, challengeId, activityId }, 1);
  await tx.execute(
    sql`UPDATE challenges SET pendingCount = pendingCount + 1 WHERE id = ${challengeId}`,
  );
}

export async function dequeue(
  tx: Writer,
  { seq, challengeId, activityId, userId }: EntryRow,
): Promise<void> {
  const waiting = await tx.first<{ queue: string }>(
    sql`SELECT queue FROM pending_reviews WHERE entrySeq = ${seq}`,
  );
  if (!waiting) {
    return;
  }
  await tx.execute(sql`DELETE FROM pending_reviews WHERE entrySeq = ${seq}`);
  await tally(tx, sql`review_counts`, { queue: waiting.queue, challengeId, activityId }, -1);
  await tx.execute(sql`
    UPDATE challenges SET pendingCount = pendingCount - 1
    WHERE id = ${challengeId} AND EXISTS (
      SELECT 1 FROM participations
      WHERE userId = ${userId} AND challengeId = ${challengeId} AND state = 'active')`);
}

/** What a deleted creator had not decided yet. */
export async function handQueueToModerators(tx: Writer, creatorId: string): Promise<void> {
  const counts = await tx.select<{ challengeId: string; activityId: string; total: number }>(sql`
    SELECT challengeId, activityId, total FROM review_counts WHERE queue = ${creatorId}`);
  for (const { total, ...key } of counts) {
    await tally(tx, sql`review_counts`, { queue: 'private', ...key }, total);
  }
  await tx.execute(sql`DELETE FROM review_counts WHERE queue = ${creatorId}`);
  await executeForFound(
    tx,
    sql`SELECT entrySeq FROM pending_reviews WHERE queue = ${creatorId}`,
    seqs => sql`UPDATE entries SET audience = 'moderators' WHERE seq IN ${seqs}`,
  );
  await tx.execute(sql`UPDATE pending_reviews SET queue = 'private' WHERE queue = ${creatorId}`);
}
