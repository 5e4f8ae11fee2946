import type { ReviewCounts, ReviewQuery, Visibility } from '@wlc/domain';
import type { Reader } from '../../database/database.ts';
import { list, sql, type Sql } from '../../database/sql.ts';
import type { Caller } from '../../requests/caller.ts';
import { queuesOf } from '../reviewQueues/queues.ts';

const MOST_CHALLENGES_LISTED = 100;

export type Filters = Pick<ReviewQuery, 'challengeId' | 'activityId' | 'visibility'>;

export function filterConditions({ challengeId, activityId }: Filters): Sql {
  return sql`${challengeId ? sql`AND r.challengeId = ${challengeId}` : sql``}
    ${activityId ? sql`AND r.activityId = ${activityId}` : sql``}`;
}

/** Each queue's length less the caller's own entries, which are not theirs to review. */
function waitingFor(caller: Caller, filters: Filters): Sql {
  const inQueues = sql`IN ${list(queuesOf(caller, filters.visibility))} ${filterConditions(filters)}`;
  // The LIMIT makes both databases start from the caller's few entries, not from a long queue.
  return sql`(
    SELECT r.activityId, r.total FROM review_counts r WHERE r.queue ${inQueues}
    UNION ALL
    SELECT r.activityId, -1 FROM (
      SELECT * FROM pending_reviews WHERE userId = ${caller.id} LIMIT ${Number.MAX_SAFE_INTEGER}
    ) r WHERE r.queue ${inQueues}) waiting`;
}

export async function countToReview(
  db: Reader,
  caller: Caller,
  filters: Filters = {},
): Promise<number> {
  const sum = await db.first<{ total: number | null }>(
    sql`SELECT SUM(total) AS total FROM ${waitingFor(caller, filters)}`,
  );
  return sum?.total ?? 0;
}

interface ActivityCount {
  challengeId: string;
  title: string;
  visibility: Visibility;
  id: string;
  name: string;
  pending: number;
}

export async function readReviewCounts(db: Reader, caller: Caller): Promise<ReviewCounts> {
  const rows = await db.select<ActivityCount>(sql`
    SELECT a.challengeId, c.title, c.visibility, a.id, a.name, sums.pending
    FROM (SELECT activityId, SUM(total) AS pending FROM ${waitingFor(caller, {})} GROUP BY activityId) sums
    JOIN activities a ON a.id = sums.activityId JOIN challenges c ON c.id = a.challengeId
    WHERE sums.pending > 0 ORDER BY c.visibility DESC, c.seq, a.position`);
  const counts: ReviewCounts = { public: 0, private: 0, challenges: [] };
  for (const { challengeId, title, visibility, ...activity } of rows) {
    let challenge = counts.challenges.at(-1);
    if (challenge?.id !== challengeId) {
      challenge = { id: challengeId, title, visibility, pending: 0, activities: [] };
      counts.challenges.push(challenge);
    }
    challenge.activities.push(activity);
    challenge.pending += activity.pending;
    counts[visibility] += activity.pending;
  }
  return { ...counts, challenges: counts.challenges.slice(0, MOST_CHALLENGES_LISTED) };
}
