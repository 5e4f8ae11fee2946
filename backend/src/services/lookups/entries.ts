import type { Reader } from '../../database/database.ts';
import type { RowOf } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';

/** What `mayReview` and `entryQueues` need from `challenges c`. */
export const OWNERSHIP = CHALLENGES.as('c').pick('visibility', 'creatorId');

export const REVIEWABLE = ENTRIES.as('e')
  .pick('seq', 'challengeId', 'activityId', 'userId', 'dayDate', 'status', 'audience')
  .and(OWNERSHIP);
export type Reviewable = RowOf<typeof REVIEWABLE>;

/** Undefined once the entry's challenge, or its owner's account, is deleted. */
export function findReviewable(
  db: Reader,
  entryId: string | null,
): Promise<Reviewable | undefined> {
  return db.first(
    REVIEWABLE,
    sql`FROM entries e JOIN challenges c ON c.id = e.challengeId JOIN users u ON u.id = e.userId
      WHERE e.id = ${entryId} AND c.deletedAt IS NULL AND u.deletionRequestedAt IS NULL`,
  );
}
