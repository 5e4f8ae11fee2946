import { weekCount, type Span } from '@wlc/domain';
import { INTEGER } from '../../database/columns.ts';
import type { Writer } from '../../database/database.ts';
import { insertSelected } from '../../database/inserts.ts';
import { computed } from '../../database/selection.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { SCORE_COUNTS } from '../../models/ScoreCount.ts';
import { STANDINGS } from '../../models/Standing.ts';
import { WHOLE_CHALLENGE } from './standings.ts';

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
    const newWeek = computed('week', INTEGER, sql`${week}`);
    const standings = STANDINGS.pick('userId', 'challengeSeq', 'score', 'joinedAt').and(newWeek);
    const counts = SCORE_COUNTS.pick('challengeSeq', 'score', 'total').and(newWeek);
    await tx.execute(insertSelected(STANDINGS, standings, sql`FROM standings ${whole}`));
    await tx.execute(insertSelected(SCORE_COUNTS, counts, sql`FROM score_counts ${whole}`));
  }
}
