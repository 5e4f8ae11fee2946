import { entryQueues, type ProofAudience } from '@wlc/domain';
import { inBatches } from '../../database/batches.ts';
import type { Writer } from '../../database/database.ts';
import { insertInto } from '../../database/inserts.ts';
import { list, sql, type Sql } from '../../database/sql.ts';
import { tally } from '../../database/tallies.ts';
import type { EntryRow } from '../../models/Entry.ts';
import { PAST_REVIEWS } from '../../models/PastReview.ts';
import { PENDING_REVIEWS, type PendingReviewRow } from '../../models/PendingReview.ts';
import { REVIEW_COUNTS } from '../../models/ReviewCount.ts';
import type { Reviewable } from '../lookups/entries.ts';

// A pending entry has a row of `pending_reviews` in each queue that `entryQueues` names, and
// `review_counts` has the queues' lengths. The entry's challenge must be locked to change them.

function placesOf(entry: Reviewable): PendingReviewRow[] {
  const { seq: entrySeq, challengeId, activityId, userId } = entry;
  return entryQueues(entry).map(queue => ({ entrySeq, queue, challengeId, activityId, userId }));
}

async function countPlaces(tx: Writer, places: PendingReviewRow[], step: 1 | -1): Promise<void> {
  const changes = new Map<string, { place: PendingReviewRow; change: number }>();
  for (const place of places) {
    const key = `${place.queue} ${place.activityId}`;
    changes.set(key, { place, change: (changes.get(key)?.change ?? 0) + step });
  }
  for (const { place, change } of changes.values()) {
    await tally(tx, REVIEW_COUNTS, place, change);
  }
}

async function addPlaces(tx: Writer, places: PendingReviewRow[]): Promise<void> {
  await tx.execute(insertInto(PENDING_REVIEWS, places));
  await countPlaces(tx, places, 1);
}

/** Resolves to whether any row matched. */
async function removePlaces(tx: Writer, where: Sql): Promise<boolean> {
  const matching = sql`FROM pending_reviews WHERE ${where}`;
  await countPlaces(tx, await tx.select(PENDING_REVIEWS, matching), -1);
  return (await tx.execute(sql`DELETE ${matching}`)) > 0;
}

export async function enqueue(tx: Writer, entry: Reviewable): Promise<void> {
  await addPlaces(tx, placesOf(entry));
  await tx.execute(
    sql`UPDATE challenges SET pendingCount = pendingCount + 1 WHERE id = ${entry.challengeId}`,
  );
}

export async function dequeue(
  tx: Writer,
  { seq, challengeId, userId }: Pick<EntryRow, 'seq' | 'challengeId' | 'userId'>,
): Promise<void> {
  if (await removePlaces(tx, sql`entrySeq = ${seq}`)) {
    await tx.execute(sql`
      UPDATE challenges SET pendingCount = pendingCount - 1
      WHERE id = ${challengeId} AND EXISTS (
        SELECT 1 FROM participations
        WHERE userId = ${userId} AND challengeId = ${challengeId} AND state = 'active')`);
  }
}

/** For entries that `pendingCount` no longer counts: their owner has left, or their challenge is deleted. */
export async function dequeueUncounted(tx: Writer, seqs: number[]): Promise<void> {
  await removePlaces(tx, sql`entrySeq IN ${list(seqs)}`);
}

/** Gives pending entries another audience, and moves them to its queues. */
export async function changeAudience(
  tx: Writer,
  entries: Reviewable[],
  audience: ProofAudience,
): Promise<void> {
  for (const batch of inBatches(entries)) {
    const seqs = list(batch.map(({ seq }) => seq));
    await removePlaces(tx, sql`entrySeq IN ${seqs}`);
    await tx.execute(sql`UPDATE entries SET audience = ${audience} WHERE seq IN ${seqs}`);
    await addPlaces(
      tx,
      batch.flatMap(entry => placesOf({ ...entry, audience })),
    );
  }
}

/** Puts an entry that was just decided at the head of its queues' Reviewed lists. */
export async function listAsReviewed(tx: Writer, entry: Reviewable): Promise<void> {
  if (entry.status !== 'pending') {
    await tx.execute(sql`DELETE FROM past_reviews WHERE entrySeq = ${entry.seq}`);
  }
  await tx.execute(insertInto(PAST_REVIEWS, placesOf(entry)));
}
