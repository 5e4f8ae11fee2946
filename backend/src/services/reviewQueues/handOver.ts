import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import { ROWS_PER_STEP } from '../../database/steps.ts';
import { PENDING_REVIEWS } from '../../models/PendingReview.ts';
import { REVIEWABLE } from '../lookups/entries.ts';
import { changeAudience } from './queues.ts';

/**
 * Passes to the moderators a step's worth of what a deleted creator had not decided, and resolves
 * to whether there is more. The challenge must be locked.
 */
export async function handOverSome(
  tx: Writer,
  challengeId: string,
  creatorId: string,
): Promise<boolean> {
  const seqs = await tx.pluck(
    PENDING_REVIEWS,
    'entrySeq',
    sql`FROM pending_reviews WHERE challengeId = ${challengeId} AND queue = ${creatorId}
      LIMIT ${ROWS_PER_STEP}`,
  );
  const waiting = await tx.select(
    REVIEWABLE,
    sql`FROM entries e JOIN challenges c ON c.id = e.challengeId WHERE e.seq IN ${list(seqs)}`,
  );
  await changeAudience(tx, waiting, 'moderators');
  return seqs.length === ROWS_PER_STEP;
}
