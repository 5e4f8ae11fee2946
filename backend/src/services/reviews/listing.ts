import {
  reviewerQueues,
  type Page,
  type ReviewedQuery,
  type ReviewItem,
  type ReviewQuery,
  type ReviewQueue,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Selection } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { PAST_REVIEWS } from '../../models/PastReview.ts';
import { PENDING_REVIEWS } from '../../models/PendingReview.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove, seqBelow } from '../../requests/paging.ts';
import { countToReview, pendingOf, placesFor } from './counts.ts';
import { reviewItems } from './items.ts';

interface QueueTable {
  /** The table, as `r`. */
  source: Sql;
  /** The column that its lists are in the order of. */
  position: Sql;
  places: Selection<{ entrySeq: number; position: number }>;
}

const WAITING: QueueTable = {
  source: sql`pending_reviews r`,
  position: sql`r.entrySeq`,
  places: PENDING_REVIEWS.as('r')
    .pick('entrySeq')
    .and(PENDING_REVIEWS.as('r').pickAs('entrySeq', 'position')),
};
const DECIDED: QueueTable = {
  source: sql`past_reviews r`,
  position: sql`r.seq`,
  places: PAST_REVIEWS.as('r').pick('entrySeq').and(PAST_REVIEWS.as('r').pickAs('seq', 'position')),
};

async function listPlaces(
  context: Context,
  caller: Caller,
  { source, position, places }: QueueTable,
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
        sql`FROM ${source} WHERE ${placesFor(caller, [queue], query)} AND r.userId <> ${caller.id}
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
  const { userId } = query;
  // One member's few entries are found first, and not by a walk along the whole queue.
  const table = userId ? { ...WAITING, source: sql`${pendingOf(userId)} r` } : WAITING;
  return {
    ...(await listPlaces(context, caller, table, query)),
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
