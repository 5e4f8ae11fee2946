import { weekCount, weekOf } from '@wlc/domain';
import { INTEGER, nullable } from '../../database/columns.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { insertInto } from '../../database/inserts.ts';
import { computed } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import { tally } from '../../database/tallies.ts';
import { ACTIVITIES } from '../../models/Activity.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import { SCORE_COUNTS } from '../../models/ScoreCount.ts';
import { STANDINGS, type StandingRow } from '../../models/Standing.ts';

/** The `week` under which the whole challenge is ranked. */
export const WHOLE_CHALLENGE = 0;

const TOTAL = computed('total', nullable(INTEGER), sql`SUM(total)`);
const LAST_WEEK = computed('week', nullable(INTEGER), sql`MAX(week)`);
const EARNED = ENTRIES.as('e').pick('dayDate').and(ACTIVITIES.as('a').pick('points'));

export async function rankOf(
  db: Reader,
  { seq }: ChallengeRow,
  week: number,
  score: number,
): Promise<number> {
  const ahead = await db.first(
    TOTAL,
    sql`FROM score_counts
    WHERE challengeSeq = ${seq} AND week = ${week} AND score > ${score}`,
  );
  return (ahead?.total ?? 0) + 1;
}

/** A challenge's weeks, with any spare ones that `addWeeks` has begun. */
async function weeksKept(db: Reader, challenge: ChallengeRow): Promise<number> {
  const last = await db.first(
    LAST_WEEK,
    sql`FROM score_counts WHERE challengeSeq = ${challenge.seq}`,
  );
  return Math.max(weekCount(challenge), last?.week ?? 0);
}

export async function enterStandings(
  tx: Writer,
  challenge: ChallengeRow,
  { userId, joinedAt, score: total }: ParticipationRow,
): Promise<void> {
  const earned =
    total === 0
      ? []
      : await tx.select(
          EARNED,
          sql`FROM entries e JOIN activities a ON a.id = e.activityId
    WHERE e.userId = ${userId} AND e.challengeId = ${challenge.id} AND e.status = 'approved'`,
        );
  const weeks = await weeksKept(tx, challenge);
  const standings = Array.from({ length: weeks + 1 }, (_, week): StandingRow => {
    const score = earned
      .filter(({ dayDate }) => week === WHOLE_CHALLENGE || week === weekOf(challenge, dayDate))
      .reduce((sum, { points }) => sum + points, 0);
    return { userId, challengeSeq: challenge.seq, week, score, joinedAt };
  });
  await tx.execute(insertInto(STANDINGS, standings));
  for (const standing of standings) {
    await tally(tx, SCORE_COUNTS, standing, 1);
  }
}

export async function leaveStandings(
  tx: Writer,
  { seq }: ChallengeRow,
  userId: string,
): Promise<void> {
  const theirs = sql`FROM standings WHERE userId = ${userId} AND challengeSeq = ${seq}`;
  for (const standing of await tx.select(STANDINGS, theirs)) {
    await tally(tx, SCORE_COUNTS, standing, -1);
  }
  await tx.execute(sql`DELETE ${theirs}`);
}

/** Does nothing for someone who has left: their rows are rebuilt if they return. */
export async function moveStandings(
  tx: Writer,
  challenge: ChallengeRow,
  { userId, dayDate }: Pick<EntryRow, 'userId' | 'dayDate'>,
  points: number,
): Promise<void> {
  const affected = sql`userId = ${userId} AND challengeSeq = ${challenge.seq}
    AND week IN (${WHOLE_CHALLENGE}, ${weekOf(challenge, dayDate)})`;
  for (const standing of await tx.select(STANDINGS, sql`FROM standings WHERE ${affected}`)) {
    await tally(tx, SCORE_COUNTS, standing, -1);
    await tally(tx, SCORE_COUNTS, { ...standing, score: standing.score + points }, 1);
  }
  await tx.execute(sql`UPDATE standings SET score = score + ${points} WHERE ${affected}`);
}
