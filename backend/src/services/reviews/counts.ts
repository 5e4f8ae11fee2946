import { reviewerQueues, type ReviewCounts, type ReviewQuery } from '@wlc/domain';
import { INTEGER, nullable } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { list, sql, type Sql } from '../../database/sql.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import type { Caller } from '../../requests/caller.ts';
import { hasModeratorBesides } from '../entries/presenter.ts';

const MOST_CHALLENGES_LISTED = 100;

const TOTAL = computed('total', nullable(INTEGER), sql`SUM(total)`);
const ACTIVITY_COUNT = ACTIVITIES.as('a')
  .pick('challengeId', 'id', 'name')
  .and(CHALLENGES.as('c').pick('title', 'visibility'))
  .and(computed('pending', INTEGER, sql`sums.pending`));

type Filters = Pick<ReviewQuery, 'challengeId' | 'activityId' | 'visibility' | 'userId'>;

/** The condition for the rows `r` of these queues that the caller is to see, each entry once. */
export function placesFor(
  caller: Caller,
  queues: string[],
  { challengeId, activityId }: Filters,
): Sql {
  // What moderators were asked about in the caller's own challenge is in the caller's queue too.
  const notTwice = sql`AND (r.queue <> 'private' OR NOT EXISTS (
    SELECT 1 FROM challenges mine WHERE mine.id = r.challengeId AND mine.creatorId = ${caller.id}))`;
  return sql`r.queue IN ${list(queues)} ${queues.includes('private') ? notTwice : sql``}
    ${challengeId ? sql`AND r.challengeId = ${challengeId}` : sql``}
    ${activityId ? sql`AND r.activityId = ${activityId}` : sql``}`;
}

/** One member's rows of `pending_reviews`. The LIMIT makes both databases start from those few. */
export function pendingOf(userId: string): Sql {
  return sql`(SELECT * FROM pending_reviews WHERE userId = ${userId} LIMIT ${Number.MAX_SAFE_INTEGER})`;
}

/** Each queue's length less the caller's own entries, which `mayReview` keeps from them. */
function waitingFor(caller: Caller, filters: Filters): Sql {
  const places = placesFor(caller, reviewerQueues(caller, filters.visibility), filters);
  if (filters.userId) {
    return sql`(SELECT r.activityId, 1 AS total FROM ${pendingOf(filters.userId)} r
      WHERE ${places} AND r.userId <> ${caller.id}) waiting`;
  }
  return sql`(
    SELECT r.activityId, r.total FROM review_counts r WHERE ${places}
    UNION ALL
    SELECT r.activityId, -1 FROM ${pendingOf(caller.id)} r WHERE ${places}) waiting`;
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
  const counts: ReviewCounts = {
    public: 0,
    private: 0,
    hasOtherModerator: await hasModeratorBesides(db, caller.id),
    challenges: [],
  };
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
