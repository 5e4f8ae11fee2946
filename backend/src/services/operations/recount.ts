import { entryQueues, proofAudience, spanOfWeek, weekCount } from '@wlc/domain';
import { nullable, TEXT } from '../../database/columns.ts';
import type { Reader } from '../../database/database.ts';
import { computed, type RowOf } from '../../database/selection.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { USERS } from '../../models/User.ts';
import { OWNERSHIP } from '../lookups/entries.ts';
import { REPORT_CHECKS } from '../reports/checks.ts';
import { WHOLE_CHALLENGE } from '../scores/standings.ts';

const EXAMPLES_SHOWN = 5;

const WRONG_ID = computed('id', TEXT, sql`CAST(wrong.id AS CHAR)`);
const QUEUED_ENTRY = ENTRIES.as('e')
  .pick('id', 'userId', 'audience')
  .and(OWNERSHIP)
  .and(USERS.as('u').pickAs('deletionRequestedAt', 'creatorDeletedAt').orNull())
  .and(
    computed(
      'queues',
      nullable(TEXT),
      sql`(SELECT GROUP_CONCAT(queue) FROM pending_reviews WHERE entrySeq = e.seq)`,
    ),
  );

// Erasing and clearing go in steps. Between two of them, these counts are read by nobody.
const IS_NOT_BEING_ERASED = sql`(u.deletionRequestedAt IS NULL OR u.erasedAt IS NOT NULL)`;
const IS_NOT_BEING_CLEARED = sql`NOT EXISTS (SELECT 1 FROM uncleared_challenges WHERE challengeId = c.id)`;

function earned(where: Sql): Sql {
  return sql`(SELECT COALESCE(SUM(a.points), 0) FROM entries e JOIN activities a ON a.id = e.activityId
    WHERE e.status = 'approved' AND ${where})`;
}

/** Rows of (id, total) whose totals should cancel out for each id. */
function unbalanced(rows: Sql): Sql {
  return sql`SELECT id FROM (${rows}) sides GROUP BY id, part HAVING SUM(total) <> 0`;
}

// Each check is one statement, so it sees one moment even while the server writes. It selects the
// ids of the rows that are wrong.
const CHECKS: Record<string, Sql> = {
  'points of user': sql`SELECT id FROM users u
    WHERE ${IS_NOT_BEING_ERASED} AND points <> ${earned(sql`e.userId = u.id`)}`,
  'score of participant': sql`SELECT userId AS id FROM participations p JOIN users u ON u.id = p.userId
    WHERE ${IS_NOT_BEING_ERASED} AND score <> ${earned(sql`e.userId = p.userId AND e.challengeId = p.challengeId`)}`,
  'participant count of challenge': sql`SELECT id FROM challenges c
    WHERE ${IS_NOT_BEING_CLEARED} AND participantCount <> (
    SELECT COUNT(*) FROM participations WHERE challengeId = c.id AND state = 'active')`,
  'pending count of challenge': sql`SELECT id FROM challenges c
    WHERE ${IS_NOT_BEING_CLEARED} AND pendingCount <> (
    SELECT COUNT(DISTINCT r.entrySeq) FROM pending_reviews r JOIN participations p ON p.userId = r.userId AND p.challengeId = r.challengeId
    WHERE r.challengeId = c.id AND p.state = 'active')`,
  'place in a review queue of entry': sql`SELECT e.id FROM pending_reviews r
    JOIN entries e ON e.seq = r.entrySeq JOIN challenges c ON c.id = e.challengeId
    WHERE e.status <> 'pending' OR (c.deletedAt IS NOT NULL AND ${IS_NOT_BEING_CLEARED})
      OR r.challengeId <> e.challengeId OR r.activityId <> e.activityId OR r.userId <> e.userId`,
  'review count of activity': unbalanced(sql`
    SELECT activityId AS id, queue AS part, total FROM review_counts
    UNION ALL SELECT activityId, queue, -1 FROM pending_reviews`),
  'member count of group': sql`SELECT id FROM topic_groups g
    WHERE memberCount <> (SELECT COUNT(*) FROM group_members WHERE groupId = g.id)`,
  'like or comment count of post': sql`SELECT id FROM posts p
    WHERE likeCount <> (SELECT COUNT(*) FROM post_likes WHERE postId = p.id)
      OR commentCount <> (SELECT COUNT(*) FROM comments WHERE postId = p.id AND deletedAt IS NULL)`,
  'photo key of record': sql`SELECT r.id FROM (
      SELECT id, photoKey AS mediaKey FROM entries UNION ALL SELECT id, avatarKey FROM users
      UNION ALL SELECT id, imageKey FROM messages UNION ALL SELECT id, coverKey FROM topic_groups) r
    WHERE r.mediaKey IS NOT NULL AND NOT EXISTS (SELECT 1 FROM media m WHERE m.id = r.mediaKey AND m.recordId = r.id AND m.purpose <> 'discarded')
      AND NOT EXISTS (SELECT 1 FROM entries e JOIN users u ON u.id = e.userId WHERE e.id = r.id AND u.deletionRequestedAt IS NOT NULL)`,
  ...REPORT_CHECKS,
};

/** The weeks past a challenge's end that `addWeeks` keeps hold only participants, all on 0. */
function spareWeekChecks(challenge: ChallengeRow): [string, Sql][] {
  const { id, seq } = challenge;
  const spare = sql`challengeSeq = ${seq} AND week > ${weekCount(challenge)}`;
  return [
    [
      `standing in a spare week of challenge ${id}, of user`,
      sql`SELECT userId AS id FROM standings s WHERE ${spare} AND (score <> 0 OR NOT EXISTS (
        SELECT 1 FROM participations WHERE userId = s.userId AND challengeId = ${id} AND state = 'active'))`,
    ],
    [
      `rank count in challenge ${id}, of spare week`,
      unbalanced(sql`
        SELECT week AS id, score AS part, total FROM score_counts WHERE ${spare}
        UNION ALL SELECT week, score, -1 FROM standings WHERE ${spare}`),
    ],
  ];
}

function weekChecks(challenge: ChallengeRow): [string, Sql][] {
  const { id, seq } = challenge;
  return Array.from({ length: weekCount(challenge) + 1 }, (_, week): [string, Sql][] => {
    const { startDate, endDate } =
      week === WHOLE_CHALLENGE ? challenge : spanOfWeek(challenge, week);
    const board = sql`challengeSeq = ${seq} AND week = ${week}`;
    const name = `challenge ${id}, ${week === WHOLE_CHALLENGE ? 'whole' : `week ${week}`}`;
    const score = earned(
      sql`e.userId = p.userId AND e.challengeId = p.challengeId AND e.dayDate BETWEEN ${startDate} AND ${endDate}`,
    );
    return [
      [
        `standing in ${name}, of user`,
        unbalanced(sql`
        SELECT userId AS id, score AS part, 1 AS total FROM standings WHERE ${board}
        UNION ALL SELECT userId, ${score}, -1 FROM participations p WHERE challengeId = ${id} AND state = 'active'`),
      ],
      [
        `rank count in ${name}, of score`,
        unbalanced(sql`
        SELECT score AS id, 0 AS part, total FROM score_counts WHERE ${board}
        UNION ALL SELECT score, 0, -1 FROM standings WHERE ${board}`),
      ],
    ];
  }).flat();
}

/** A challenge that has been edited or deleted since it was read is passed over. */
function standingsChecks(challenge: ChallengeRow): [string, Sql][] {
  const { id, startDate, endDate } = challenge;
  const isAsRead = sql`EXISTS (SELECT 1 FROM challenges c
    WHERE c.id = ${id} AND c.startDate = ${startDate} AND c.endDate = ${endDate} AND ${IS_NOT_BEING_CLEARED})`;
  return [...weekChecks(challenge), ...spareWeekChecks(challenge)].map(([subject, wrongRows]) => [
    subject,
    sql`SELECT id FROM (${wrongRows}) found WHERE ${isAsRead}`,
  ]);
}

function hasRightAudience(entry: RowOf<typeof QUEUED_ENTRY>): boolean {
  const { audience, userId, creatorDeletedAt } = entry;
  const isHandedOver = audience === 'moderators' && creatorDeletedAt !== null;
  return (
    isHandedOver || (audience === 'both' ? 'creator' : audience) === proofAudience(entry, userId)
  );
}

/** Holds each pending entry's audience and queues against the rule of who reviews it. */
async function misqueuedEntries(db: Reader): Promise<string[]> {
  const pending = await db.select(
    QUEUED_ENTRY,
    sql`FROM entries e JOIN challenges c ON c.id = e.challengeId LEFT JOIN users u ON u.id = c.creatorId
      WHERE e.status = 'pending' AND c.deletedAt IS NULL`,
  );
  return pending
    .filter(
      entry =>
        !hasRightAudience(entry) ||
        entry.queues?.split(',').sort().join() !== entryQueues(entry).sort().join(),
    )
    .slice(0, EXAMPLES_SHOWN)
    .map(({ id }) => `Wrong reviewers of entry ${id}`);
}

/** Recounts all that is stored for speed from the records behind it, and describes what differs. */
export async function recount(db: Reader): Promise<string[]> {
  const challenges = await db.select(CHALLENGES, sql`FROM challenges`);
  const problems = await misqueuedEntries(db);
  for (const [subject, wrongRows] of [
    ...Object.entries(CHECKS),
    ...challenges.flatMap(standingsChecks),
  ]) {
    const rows = await db.select(WRONG_ID, sql`FROM (${wrongRows}) wrong LIMIT ${EXAMPLES_SHOWN}`);
    problems.push(...rows.map(({ id }) => `Wrong ${subject} ${id}`));
  }
  return problems;
}
