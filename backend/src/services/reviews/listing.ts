import {
  isAnswerable,
  type ReviewFlag,
  type ReviewItem,
  type ReviewQuery,
  type ReviewQueue,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import { list, sql } from '../../database/sql.ts';
import type { ActivityRow } from '../../models/Activity.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { EntryRow } from '../../models/Entry.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import type { Caller } from '../../requests/caller.ts';
import { cutPage, seqAbove, seqBelow } from '../../requests/paging.ts';
import { dateIn } from '../../time/timeZones.ts';
import { presentEntry } from '../entries/presenter.ts';
import { presentActivity } from '../lookups/activities.ts';
import { presentPerson, type PersonColumns } from '../lookups/users.ts';
import { queuesOf } from '../reviewQueues/queues.ts';
import { countToReview, filterConditions } from './counts.ts';

const OVERDUE_AFTER_MS = 168 * 60 * 60_000;

type QueueRow = EntryRow &
  PersonColumns &
  Pick<ActivityRow, 'name' | 'points' | 'proofRequired' | 'frequency'> &
  Pick<ChallengeRow, 'title' | 'visibility' | 'startDate' | 'endDate'> &
  Pick<ParticipationRow, 'timeZone' | 'state'>;

function presentItem(row: QueueRow, now: number): ReviewItem {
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
  // One index range a queue, merged here: together they would need a sort of all that waits.
  const heads = await Promise.all(
    queuesOf(caller, query.visibility).map(queue =>
      db.select<{ entrySeq: number }>(sql`
        SELECT r.entrySeq FROM pending_reviews r
        WHERE r.queue = ${queue} ${filterConditions(query)} AND r.userId <> ${caller.id} AND ${onward}
        LIMIT ${query.limit + 1}`),
    ),
  );
  const inOrder = heads
    .flat()
    .map(row => row.entrySeq)
    .sort((a, b) => (a - b) * direction);
  const { items: seqs, nextCursor } = cutPage(inOrder, query, seq => seq);
  const rows = await db.select<QueueRow>(sql`
    SELECT e.*, u.displayName, u.avatarKey, a.name, a.points, a.proofRequired, a.frequency,
      c.title, c.visibility, c.startDate, c.endDate, p.timeZone, p.state
    FROM entries e JOIN users u ON u.id = e.userId JOIN activities a ON a.id = e.activityId
    JOIN challenges c ON c.id = e.challengeId
    JOIN participations p ON p.userId = e.userId AND p.challengeId = e.challengeId
    WHERE e.seq IN ${list(seqs)} ORDER BY e.seq * ${direction}`);
  return {
    items: rows.map(row => presentItem(row, now())),
    nextCursor,
    total: await countToReview(db, caller, query),
  };
}
