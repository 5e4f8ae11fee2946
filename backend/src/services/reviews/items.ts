import {
  hostsChallenge,
  isAnswerable,
  OVERDUE_AFTER_MS,
  type PastDecision,
  type ReviewFlag,
  type ReviewItem,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { RowOf } from '../../database/selection.ts';
import { list, sql } from '../../database/sql.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { dateIn } from '../../time/timeZones.ts';
import { decisionsOn } from '../entries/decisions.ts';
import { presentEntry } from '../entries/presenter.ts';
import { presentActivity } from '../lookups/activities.ts';
import { hasFinalResults } from '../lookups/challenges.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';

const REVIEW_ITEM = ENTRIES.as('e')
  .and(PERSON)
  .and(ACTIVITIES.as('a').pick('name', 'points', 'proofRequired', 'frequency'))
  .and(
    CHALLENGES.as('c').pick(
      'title',
      'visibility',
      'creatorId',
      'startDate',
      'endDate',
      'pendingCount',
    ),
  )
  .and(PARTICIPATIONS.as('p').pick('timeZone', 'state'));

function presentItem(
  context: Context,
  row: RowOf<typeof REVIEW_ITEM>,
  decisions: PastDecision[] | undefined,
): ReviewItem {
  const now = context.now();
  const entry = presentEntry(row, decisions);
  const activity = presentActivity({ ...row, id: row.activityId });
  const flags: Record<ReviewFlag, boolean> = {
    overdue: row.status === 'pending' && now - row.createdAt > OVERDUE_AFTER_MS,
    sent_late: row.sentLate === 1,
    resubmitted: row.resubmitOf !== null,
    reused_photo: row.reusedPhoto === 1,
    for_yesterday: row.forYesterday === 1,
  };
  return {
    ...entry,
    member: { ...presentPerson(row.userId, row), isCreator: hostsChallenge(row, row.userId) },
    activity,
    challenge: { id: row.challengeId, title: row.title, visibility: row.visibility },
    flags: (Object.keys(flags) as ReviewFlag[]).filter(name => flags[name]),
    answerable:
      row.state === 'active' &&
      isAnswerable(row, [entry], activity, row.dayDate, dateIn(row.timeZone, now)),
    resultsFinal: hasFinalResults(context, row),
  };
}

/** These entries as a reviewer sees them, in the order given. The caller checks who may see them. */
export async function reviewItems(context: Context, seqs: number[]): Promise<ReviewItem[]> {
  const { db } = context;
  // Left to itself, MariaDB may start from the few challenges and read all of their participants.
  const { orderedJoin } = db.engine;
  const rows = await db.select(
    REVIEW_ITEM,
    sql`FROM entries e ${orderedJoin} users u ON u.id = e.userId
    ${orderedJoin} activities a ON a.id = e.activityId
    ${orderedJoin} challenges c ON c.id = e.challengeId
    ${orderedJoin} participations p ON p.userId = e.userId AND p.challengeId = e.challengeId
    WHERE e.seq IN ${list(seqs)} AND u.deletionRequestedAt IS NULL AND c.deletedAt IS NULL`,
  );
  const decisions = await decisionsOn(db, rows);
  return rows
    .sort((a, b) => seqs.indexOf(a.seq) - seqs.indexOf(b.seq))
    .map(row => presentItem(context, row, decisions.get(row.seq)));
}
