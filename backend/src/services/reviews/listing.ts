import {
  isAnswerable,
  reviewerQueues,
  type ReviewFlag,
  type ReviewItem,
  type ReviewQuery,
  type ReviewQueue,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { RowOf } from '../../database/selection.ts';
import { list, sql } from '../../database/sql.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { PENDING_REVIEWS } from '../../models/PendingReview.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove, seqBelow } from '../../requests/paging.ts';
import { dateIn } from '../../time/timeZones.ts';
import { presentEntry } from '../entries/presenter.ts';
import { presentActivity } from '../lookups/activities.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';
import { countToReview, filterConditions } from './counts.ts';

const OVERDUE_AFTER_MS = 168 * 60 * 60_000;

const QUEUE_PLACE = PENDING_REVIEWS.as('r').pick('entrySeq');
const QUEUE_ITEM = ENTRIES.as('e')
  .and(PERSON)
  .and(ACTIVITIES.as('a').pick('name', 'points', 'proofRequired', 'frequency'))
  .and(CHALLENGES.as('c').pick('title', 'visibility', 'startDate', 'endDate'))
  .and(PARTICIPATIONS.as('p').pick('timeZone', 'state'));

function presentItem(row: RowOf<typeof QUEUE_ITEM>, now: number): ReviewItem {
  const entry = presentEntry(row);
  const activity = presentActivity({ ...row, id: row.activityId });
  const flags: Record<ReviewFlag, boolean> = {
    overdue: now - row.createdAt > OVERDUE_AFTER_MS,
    sent_late: row.sentLate === 1,
    resubmitted: row.resubmitOf !== null,
    reused_photo: row.reusedPhoto === 1,
  };
  return {
    ...entry,
    member: presentPerson(row.userId, row),
    activity,
    challenge: { id: row.challengeId, title: row.title, visibility: row.visibility },
    flags: (Object.keys(flags) as ReviewFlag[]).filter(name => flags[name]),
    answerable:
      row.state === 'active' &&
      isAnswerable(row, [entry], activity, row.dayDate, dateIn(row.timeZone, now)),
  };
}

export async function listReviews(
  { db, now }: Context,
  caller: Caller,
  query: ReviewQuery,
): Promise<ReviewQueue> {
  const [direction, onward] =
    query.order === 'oldest'
      ? [1, sql`r.entrySeq > ${seqAbove(query)} ORDER BY r.entrySeq`]
      : [-1, sql`r.entrySeq < ${seqBelow(query)} ORDER BY r.entrySeq DESC`];
  // Each queue is read as one index range: one query for them all would sort all that waits.
  const heads = await Promise.all(
    reviewerQueues(caller, query.visibility).map(queue =>
      db.select(
        QUEUE_PLACE,
        sql`FROM pending_reviews r
        WHERE r.queue = ${queue} ${filterConditions(query)} AND r.userId <> ${caller.id} AND ${onward}
        LIMIT ${query.limit + 1}`,
      ),
    ),
  );
  const inOrder = heads
    .flat()
    .map(row => row.entrySeq)
    .sort((a, b) => (a - b) * direction);
  const { items: seqs, nextCursor } = cutPage(inOrder, query, seq => seq);
  const rows = await db.select(
    QUEUE_ITEM,
    sql`FROM entries e JOIN users u ON u.id = e.userId JOIN activities a ON a.id = e.activityId
    JOIN challenges c ON c.id = e.challengeId
    JOIN participations p ON p.userId = e.userId AND p.challengeId = e.challengeId
    WHERE e.seq IN ${list(seqs)} ORDER BY e.seq * ${direction}`,
  );
  return {
    items: rows.map(row => presentItem(row, now())),
    nextCursor,
    total: await countToReview(db, caller, query),
  };
}
