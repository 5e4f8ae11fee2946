import { reviewerQueues, type ReviewCounts, type ReviewQuery } from '@wlc/domain';
import { INTEGER, nullable } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { list, sql, type Sql } from '../../database/sql.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import type { Caller } from '../../requests/caller.ts';

const MOST_CHALLENGES_LISTED = 100;

const TOTAL = computed('total', nullable(INTEGER), sql`SUM(total)`);
const ACTIVITY_COUNT = ACTIVITIES.as('a')
  .pick('challengeId', 'id', 'name')
  .and(CHALLENGES.as('c').pick('title', 'visibility'))
  .and(computed('pending', INTEGER, sql`sums.pending`));

export type Filters = Pick<ReviewQuery, 'challengeId' | 'activityId' | 'visibility'>;

export function filterConditions({ challengeId, activityId }: Filters): Sql {
  return sql`${challengeId ? sql`AND r.challengeId = ${challengeId}` : sql``}
    ${activityId ? sql`AND r.activityId = ${activityId}` : sql``}`;
}

/** Each queue's length less the caller's own entries, which `mayReview` keeps from them. */
function waitingFor(caller: Caller, filters: Filters): Sql {
  const inQueues = sql`IN ${list(reviewerQueues(caller, filters.visibility))} ${filterConditions(filters)}`;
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
  const sum = await db.first(TOTAL, sql`FROM ${waitingFor(caller, filters)}`);
  return sum?.total ?? 0;
}

export async function readReviewCounts(db: Reader, caller: Caller): Promise<ReviewCounts> {
  const rows = await db.select(
    ACTIVITY_COUNT,
    sql`FROM (SELECT activityId, SUM(total) AS pending FROM ${waitingFor(caller, {})} GROUP BY activityId) sums
    JOIN activities a ON a.id = sums.activityId JOIN challenges c ON c.id = a.challengeId
    WHERE sums.pending > 0 ORDER BY c.visibility DESC, c.seq, a.position`,
  );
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
