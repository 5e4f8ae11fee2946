import { weekCount, type Span } from '@wlc/domain';
import { INTEGER, nullable } from '../../database/columns.ts';
import type { Database, Reader, Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { insertInto } from '../../database/inserts.ts';
import { computed } from '../../database/selection.ts';
import { list, sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, walkInSteps } from '../../database/steps.ts';
import { tally } from '../../database/tallies.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { SCORE_COUNTS } from '../../models/ScoreCount.ts';
import { STANDINGS } from '../../models/Standing.ts';
import { lockChallenge } from '../lookups/challenges.ts';
import type { JoinPosition } from '../lookups/participants.ts';

// An edit that lengthens a challenge first gives everyone a standing of 0 in the new weeks, and
// only then changes the dates. Nobody reads or scores in a week past the end, so such spare weeks
// do no harm, whether an edit was cut short or has shortened the challenge, and they are kept.

// One person's standings lie side by side, so they cost less than as many other rows.
const STANDINGS_PER_STEP = 3 * ROWS_PER_STEP;

const RANKED = computed('total', nullable(INTEGER), sql`SUM(total)`);
const JOINED = PARTICIPATIONS.pick('userId', 'joinedAt');
const PLACE = STANDINGS.pick('userId', 'week');

/** The weeks that these dates would add to a challenge, and that some participant lacks. */
export async function missingWeeks(
  db: Reader,
  challenge: ChallengeRow,
  dates: Span,
): Promise<number[]> {
  const missing: number[] = [];
  for (let week = weekCount(challenge) + 1; week <= weekCount(dates); week += 1) {
    const ranked = await db.first(
      RANKED,
      sql`FROM score_counts WHERE challengeSeq = ${challenge.seq} AND week = ${week}`,
    );
    if ((ranked?.total ?? 0) < challenge.participantCount) {
      missing.push(week);
    }
  }
  return missing;
}

async function addWeeksAfter(
  tx: Writer,
  { id, seq: challengeSeq }: ChallengeRow,
  weeks: number[],
  [joinedAt, userId]: JoinPosition,
): Promise<JoinPosition | undefined> {
  const count = Math.min(ROWS_PER_STEP, Math.ceil(STANDINGS_PER_STEP / weeks.length));
  const people = await tx.select(
    JOINED,
    sql`FROM participations ${throughIndex('participations_by_challenge')}
      WHERE challengeId = ${id} AND state = 'active'
      AND joinedAt >= ${joinedAt} AND (joinedAt > ${joinedAt} OR userId > ${userId})
      ORDER BY joinedAt, userId LIMIT ${count}`,
  );
  // The `+ 0` keeps both databases on the primary key, off the challenge's whole leaderboard.
  const places = await tx.select(
    PLACE,
    sql`FROM standings WHERE userId IN ${list(people.map(person => person.userId))}
      AND challengeSeq = ${challengeSeq} AND week + 0 IN ${list(weeks)}`,
  );
  for (const week of weeks) {
    const placed = new Set(places.filter(place => place.week === week).map(place => place.userId));
    const board = { challengeSeq, week, score: 0 };
    const standings = people
      .filter(person => !placed.has(person.userId))
      .map(person => ({ ...person, ...board }));
    if (standings.length > 0) {
      await tx.execute(insertInto(STANDINGS, standings));
      await tally(tx, SCORE_COUNTS, board, standings.length);
    }
  }
  const last = people[count - 1];
  return last && [last.joinedAt, last.userId];
}

/** Gives every participant a standing in these weeks. `enterStandings` does so for newcomers. */
export function addWeeks(db: Database, challengeId: string, weeks: number[]): Promise<void> {
  return walkInSteps<JoinPosition>(db, [-1, ''], async (tx, after) => {
    const challenge = await lockChallenge(tx, challengeId);
    return challenge?.deletedAt === null ? addWeeksAfter(tx, challenge, weeks, after) : undefined;
  });
}
