import { weekCount, weekOf, type Span } from '@wlc/domain';
import type { Reader, Writer } from '../../database/database.ts';
import { insertInto, sql } from '../../database/sql.ts';
import { tally } from '../../database/tallies.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { EntryRow } from '../../models/Entry.ts';
import type { ParticipationRow } from '../../models/Participation.ts';

// `standings` has a row for each active participant in each week, kept in leaderboard order.
// `score_counts` has how many hold each score, so that a rank costs the same at any size.

/** The `week` under which the whole challenge is ranked. */
export const WHOLE_CHALLENGE = 0;

export interface StandingRow {
  userId: string;
  challengeSeq: number;
  week: number;
  score: number;
  joinedAt: number;
}

function countScore(
  tx: Writer,
  { challengeSeq, week, score }: Omit<StandingRow, 'userId' | 'joinedAt'>,
  change: number,
): Promise<void> {
  return tally(tx, sql`score_counts`, { challengeSeq, week, score }, change);
}

export async function rankOf(
  db: Reader,
  { seq }: ChallengeRow,
  week: number,
  score: number,
): Promise<number> {
  const ahead = await db.first<{ total: number | null }>(sql`
    SELECT SUM(total) AS total FROM score_counts
    WHERE challengeSeq = ${seq} AND week = ${week} AND score > ${score}`);
  return (ahead?.total ?? 0) + 1;
}

export async function enterStandings(
  tx: Writer,
  challenge: ChallengeRow,
  { userId, joinedAt }: ParticipationRow,
): Promise<void> {
  const earned = await tx.select<{ dayDate: string; points: number }>(sql`
    SELECT e.dayDate, a.points FROM entries e JOIN activities a ON a.id = e.activityId
    WHERE e.userId = ${userId} AND e.challengeId = ${challenge.id} AND e.status = 'approved'`);
  const standings = Array.from({ length: weekCount(challenge) + 1 }, (_, week): StandingRow => {
    const score = earned
      .filter(({ dayDate }) => week === WHOLE_CHALLENGE || week === weekOf(challenge, dayDate))
      .reduce((sum, { points }) => sum + points, 0);
    return { userId, challengeSeq: challenge.seq, week, score, joinedAt };
  });
  await tx.execute(insertInto(sql`standings`, ...standings));
  for (const standing of standings) {
    await countScore(tx, standing, 1);
  }
}

export async function leaveStandings(
  tx: Writer,
  { seq }: ChallengeRow,
  userId: string,
): Promise<void> {
  const theirs = sql`FROM standings WHERE userId = ${userId} AND challengeSeq = ${seq}`;
  for (const standing of await tx.select<StandingRow>(sql`SELECT * ${theirs}`)) {
    await countScore(tx, standing, -1);
  }
  await tx.execute(sql`DELETE ${theirs}`);
}

/** Does nothing for someone who has left: their rows are rebuilt if they return. */
export async function raiseStandings(
  tx: Writer,
  challenge: ChallengeRow,
  { userId, dayDate }: Pick<EntryRow, 'userId' | 'dayDate'>,
  points: number,
): Promise<void> {
  const affected = sql`userId = ${userId} AND challengeSeq = ${challenge.seq}
    AND week IN (${WHOLE_CHALLENGE}, ${weekOf(challenge, dayDate)})`;
  for (const standing of await tx.select<StandingRow>(
    sql`SELECT * FROM standings WHERE ${affected}`,
  )) {
    await countScore(tx, standing, -1);
    await countScore(tx, { ...standing, score: standing.score + points }, 1);
  }
  await tx.execute(sql`UPDATE standings SET score = score + ${points} WHERE ${affected}`);
}

/** Gives a challenge the weeks of its new dates. It has not started, so everyone is on 0. */
export async function restartStandings(
  tx: Writer,
  challenge: ChallengeRow,
  dates: Span,
): Promise<void> {
  const { seq } = challenge;
  const weeks = weekCount(dates);
  await tx.execute(sql`DELETE FROM standings WHERE challengeSeq = ${seq} AND week > ${weeks}`);
  await tx.execute(sql`DELETE FROM score_counts WHERE challengeSeq = ${seq} AND week > ${weeks}`);
  const whole = sql`WHERE challengeSeq = ${seq} AND week = ${WHOLE_CHALLENGE}`;
  for (let week = weekCount(challenge) + 1; week <= weeks; week += 1) {
    await tx.execute(sql`
      INSERT INTO standings (userId, challengeSeq, week, score, joinedAt)
      SELECT userId, challengeSeq, ${week}, score, joinedAt FROM standings ${whole}`);
    await tx.execute(sql`
      INSERT INTO score_counts (challengeSeq, week, score, total)
      SELECT challengeSeq, ${week}, score, total FROM score_counts ${whole}`);
  }
}
