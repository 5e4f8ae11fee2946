import { isDaily, pointsToComplete, possiblePoints } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { ActivityRow } from '../../models/Activity.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { EntryRow } from '../../models/Entry.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import { activitiesOf } from '../lookups/activities.ts';
import type { ReviewableWithScore } from '../lookups/entries.ts';
import {
  grantBadge,
  hasCompletedAny,
  hasStreakThrough,
  keepsStreak,
  reconsiderBadge,
} from './badges.ts';
import { moveStandings } from './standings.ts';

/** An entry's points, and all that they count towards. */
export interface Award {
  challenge: ChallengeRow;
  activities: ActivityRow[];
  activity: ActivityRow;
  /** The participation as it is before the points are given or taken back. */
  participation: Pick<ParticipationRow, 'userId' | 'score'>;
  dayDate: EntryRow['dayDate'];
}

export async function awardFor(
  db: Reader,
  challenge: ChallengeRow,
  { activityId, userId, dayDate, score }: ReviewableWithScore,
): Promise<Award> {
  const activities = await activitiesOf(db, challenge.id);
  const activity = activities.find(({ id }) => id === activityId);
  if (!activity) {
    throw new Error('An entry outlived the activity that its foreign key requires.');
  }
  return { challenge, activities, activity, participation: { userId, score }, dayDate };
}

async function movePoints(
  tx: Writer,
  { challenge, participation: { userId }, dayDate }: Award,
  points: number,
): Promise<void> {
  await tx.execute(sql`
    UPDATE participations SET score = score + ${points}
    WHERE userId = ${userId} AND challengeId = ${challenge.id}`);
  await tx.execute(sql`UPDATE users SET points = points + ${points} WHERE id = ${userId}`);
  await moveStandings(tx, challenge, { userId, dayDate }, points);
}

function completes({ challenge, activities }: Award, score: number): boolean {
  return score >= pointsToComplete(possiblePoints({ ...challenge, activities }));
}

/** All that follows from an entry just stored as approved. Its challenge and user are locked. */
export async function awardPoints(context: Context, tx: Writer, award: Award): Promise<void> {
  const { activity, participation, dayDate } = award;
  const { userId, score } = participation;
  await movePoints(tx, award, activity.points);
  if (isDaily(activity)) {
    await grantBadge(context, tx, userId, 'streak_7', () => hasStreakThrough(tx, userId, dayDate));
  }
  if (completes(award, score + activity.points)) {
    await grantBadge(context, tx, userId, 'challenge_completed');
  }
}

/** Undoes `awardPoints`, for an entry that is no longer stored as approved. */
export async function takeBackPoints(tx: Writer, award: Award): Promise<void> {
  const { activity, participation, dayDate } = award;
  const { userId, score } = participation;
  await movePoints(tx, award, -activity.points);
  if (isDaily(activity)) {
    await reconsiderBadge(tx, userId, 'streak_7', () => keepsStreak(tx, userId, dayDate));
  }
  if (completes(award, score) && !completes(award, score - activity.points)) {
    await reconsiderBadge(tx, userId, 'challenge_completed', () => hasCompletedAny(tx, userId));
  }
}
