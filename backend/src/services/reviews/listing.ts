import {
  reviewerQueues,
  type Page,
  type ReviewedQuery,
  type ReviewItem,
  type ReviewQuery,
  type ReviewQueue,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { throughIndex } from '../../database/indexHints.ts';
import type { Selection } from '../../database/selection.ts';
import { sql, Sql } from '../../database/sql.ts';
import { PAST_REVIEWS } from '../../models/PastReview.ts';
import { PENDING_REVIEWS } from '../../models/PendingReview.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove, seqBelow } from '../../requests/paging.ts';
import { countToReview, pendingOf, placesFor } from './counts.ts';
import { reviewItems } from './items.ts';

interface QueueTable {
  name: 'pending_reviews' | 'past_reviews';
  /** The column that its lists are in the order of. */
  position: Sql;
  places: Selection<{ entrySeq: number; position: number }>;
}

const WAITING: QueueTable = {
  name: 'pending_reviews',
  position: sql`r.entrySeq`,
  places: PENDING_REVIEWS.as('r')
    .pick('entrySeq')
    .and(PENDING_REVIEWS.as('r').pickAs('entrySeq', 'position')),
};
const DECIDED: QueueTable = {
  name: 'past_reviews',
  position: sql`r.seq`,
  places: PAST_REVIEWS.as('r').pick('entrySeq').and(PAST_REVIEWS.as('r').pickAs('seq', 'position')),
};

/** The rows to list from, as `r`. One member's are few, so they are found first. */
function sourceFor(
  name: QueueTable['name'],
  { userId, challengeId, activityId }: ReviewQuery,
): Sql {
  const index = activityId ? 'by_activity' : challengeId ? 'by_challenge' : 'by_queue';
  return userId
    ? sql`${pendingOf(userId)} r`
    : sql`${new Sql(name)} r ${throughIndex(`${name}_${index}`)}`;
}

async function listPlaces(
  context: Context,
  caller: Caller,
  { name, position, places }: QueueTable,
  query: ReviewQuery,
): Promise<Page<ReviewItem>> {
  const [direction, onward] =
    query.order === 'oldest'
      ? [1, sql`${position} > ${seqAbove(query)} ORDER BY ${position}`]
      : [-1, sql`${position} < ${seqBelow(query)} ORDER BY ${position} DESC`];
  // Each queue is read as one index range: one query for them all would sort all that waits.
  const heads = await Promise.all(
    reviewerQueues(caller, query.visibility).map(queue =>
      context.db.select(
        places,
        sql`FROM ${sourceFor(name, query)} WHERE ${placesFor(caller, [queue], query)} AND r.userId <> ${caller.id}
          AND ${onward} LIMIT ${query.limit + 1}`,
      ),
    ),
  );
  const inOrder = heads.flat().sort((a, b) => (a.position - b.position) * direction);
  const { items, nextCursor } = cutPage(inOrder, query, place => place.position);
  return {
    items: await reviewItems(
      context,
      items.map(place => place.entrySeq),
    ),
    nextCursor,
  };
}

export async function listReviews(
  context: Context,
  caller: Caller,
  query: ReviewQuery,
): Promise<ReviewQueue> {
  return {
    ...(await listPlaces(context, caller, WAITING, query)),
    total: await countToReview(context.db, caller, query),
  };
}

export function listReviewed(
  context: Context,
  caller: Caller,
  query: ReviewedQuery,
): Promise<Page<ReviewItem>> {
  return listPlaces(context, caller, DECIDED, { ...query, order: 'newest' });
}
