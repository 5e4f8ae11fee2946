import type { DecisionNotice, PastDecision } from '@wlc/domain';
import { nullable, TEXT } from '../../database/columns.ts';
import type { Database, Reader } from '../../database/database.ts';
import { computed } from '../../database/selection.ts';
import { list, sql } from '../../database/sql.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { DECISIONS } from '../../models/Decision.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import { USERS } from '../../models/User.ts';
import { isoOf } from '../../time/instants.ts';
import { PERSON, presentPerson } from '../lookups/users.ts';

const NOTICES = { most: 50, forMs: 14 * 24 * 60 * 60_000 };

const VERDICT = DECISIONS.as('d').pick('status', 'reason', 'decidedAt');
const HOST = sql`(SELECT c.creatorId FROM entries e JOIN challenges c ON c.id = e.challengeId
  WHERE e.seq = d.entrySeq AND c.visibility = 'private')`;
const PAST_DECISION = VERDICT.and(computed('hostId', nullable(TEXT), HOST))
  .and(DECISIONS.as('d').pick('entrySeq'))
  .and(PERSON.and(USERS.as('u').pick('id')).orNull());
const NOTICE = VERDICT.and(DECISIONS.as('d').pick('fromStatus'))
  .and(ENTRIES.as('e').pickAs('id', 'entryId'))
  .and(ENTRIES.as('e').pick('challengeId', 'activityId', 'dayDate'))
  .and(CHALLENGES.as('c').pickAs('title', 'challengeTitle'))
  .and(ACTIVITIES.as('a').pickAs('name', 'activityName'));

/** The decisions on each of these entries, oldest first, by the entry's `seq`. */
export async function decisionsOn(
  db: Reader,
  entries: Pick<EntryRow, 'seq' | 'status'>[],
): Promise<Map<number, PastDecision[]>> {
  const decided = entries.filter(({ status }) => status !== 'pending').map(({ seq }) => seq);
  const decisions = new Map(decided.map(seq => [seq, [] as PastDecision[]]));
  const rows =
    decided.length === 0
      ? []
      : await db.select(
          PAST_DECISION,
          sql`FROM decisions d LEFT JOIN users u ON u.id = d.reviewerId AND u.deletionRequestedAt IS NULL
            WHERE d.entrySeq IN ${list(decided)} ORDER BY d.entrySeq, d.seq`,
        );
  for (const row of rows) {
    decisions.get(row.entrySeq)?.push({
      status: row.status,
      reviewer:
        row.id === null
          ? null
          : { ...presentPerson(row.id, row), isCreator: row.id === row.hostId },
      reason: row.reason,
      decidedAt: isoOf(row.decidedAt),
    });
  }
  return decisions;
}

/** A rejection is no news while another entry holds its slot. */
export async function decisionNotices(
  db: Database,
  userId: string,
  now: number,
): Promise<DecisionNotice[]> {
  const { orderedJoin } = db.engine;
  const rows = await db.select(
    NOTICE,
    sql`FROM decisions d ${orderedJoin} entries e ON e.seq = d.entrySeq
      ${orderedJoin} challenges c ON c.id = e.challengeId ${orderedJoin} activities a ON a.id = e.activityId
      WHERE d.noticeFor = ${userId} AND d.decidedAt > ${now - NOTICES.forMs} AND c.deletedAt IS NULL
        AND (d.status = 'approved' OR NOT EXISTS (SELECT 1 FROM entries answer
          WHERE answer.userId = e.userId AND answer.challengeId = e.challengeId
            AND answer.activityId = e.activityId
            AND answer.slot = CASE WHEN a.frequency = 'daily' THEN e.dayDate ELSE 'once' END))
      ORDER BY d.decidedAt DESC, d.seq DESC LIMIT ${NOTICES.most}`,
  );
  return rows.map(({ fromStatus, decidedAt, ...notice }) => ({
    ...notice,
    decidedAt: isoOf(decidedAt),
    isSecondLook: fromStatus !== 'pending',
  }));
}
