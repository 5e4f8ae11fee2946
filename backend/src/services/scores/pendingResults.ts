import type { Leaderboard } from '@wlc/domain';
import { INTEGER } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { PENDING_REVIEWS } from '../../models/PendingReview.ts';

const QUEUE_LENGTH = PENDING_REVIEWS.as('r')
  .pick('queue')
  .and(computed('total', INTEGER, sql`COUNT(*)`));

/** Whom the entries that keep results provisional are waiting for. */
export async function pendingWith(
  db: Reader,
  { id, visibility, creatorId, pendingCount }: ChallengeRow,
): Promise<Leaderboard['pendingWith']> {
  if (visibility === 'public' || pendingCount === 0) {
    return { creator: 0, moderators: pendingCount };
  }
  const lengths = await db.select(
    QUEUE_LENGTH,
    sql`FROM pending_reviews r JOIN participations p ON p.userId = r.userId AND p.challengeId = r.challengeId
      WHERE r.challengeId = ${id} AND p.state = 'active' GROUP BY r.queue`,
  );
  const lengthOf = (name: string | null): number =>
    lengths.find(({ queue }) => queue === name)?.total ?? 0;
  return { creator: lengthOf(creatorId), moderators: lengthOf(visibility) };
}
