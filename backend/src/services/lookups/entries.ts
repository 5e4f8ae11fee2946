import { OVERDUE_AFTER_MS } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';

/** What `mayReview` and `entryQueues` need from `challenges c`. */
export const OWNERSHIP = CHALLENGES.as('c').pick('visibility', 'creatorId');

export const REVIEWABLE = ENTRIES.as('e')
  .pick('seq', 'challengeId', 'activityId', 'userId', 'dayDate', 'status', 'audience', 'reviewerId')
  .and(OWNERSHIP);
export type Reviewable = RowOf<typeof REVIEWABLE>;

const REVIEWABLE_WITH_SCORE = REVIEWABLE.and(ENTRIES.as('e').pick('photoKey')).and(
  PARTICIPATIONS.as('p').pick('score'),
);
export type ReviewableWithScore = RowOf<typeof REVIEWABLE_WITH_SCORE>;

/** An entry as reviewing needs it. Undefined once its challenge or owner's account is deleted. */
export function findReviewable(
  db: Reader,
  entryId: string | null,
): Promise<ReviewableWithScore | undefined> {
  return db.first(
    REVIEWABLE_WITH_SCORE,
    sql`FROM entries e JOIN challenges c ON c.id = e.challengeId JOIN users u ON u.id = e.userId
      JOIN participations p ON p.userId = e.userId AND p.challengeId = e.challengeId
      WHERE e.id = ${entryId} AND c.deletedAt IS NULL AND u.deletionRequestedAt IS NULL`,
  );
}

/** A member's entries that are overdue with a private challenge's creator. */
export function overdueWithCreator(
  db: Reader,
  { challengeId, userId }: { challengeId: string; userId: string },
  now: number,
): Promise<Reviewable[]> {
  return db.select(
    REVIEWABLE,
    sql`FROM entries e JOIN challenges c ON c.id = e.challengeId
      WHERE e.userId = ${userId} AND e.challengeId = ${challengeId} AND e.status = 'pending'
        AND e.audience <> 'moderators' AND e.createdAt < ${now - OVERDUE_AFTER_MS}`,
  );
}
