import {
  isDaily,
  pointsToComplete,
  possiblePoints,
  shiftDate,
  STREAK_BADGE_DAYS,
  streakThrough,
  type BadgeCode,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { ActivityRow } from '../../models/Activity.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES, type EntryRow } from '../../models/Entry.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import { USER_BADGES } from '../../models/UserBadge.ts';
import { raiseStandings } from './standings.ts';

const ENTRY_DAY = ENTRIES.pick('dayDate');

/** Gives a badge once. `isEarned` is asked only of someone who lacks it. */
export async function grantBadge(
  { now }: Context,
  tx: Writer,
  userId: string,
  badgeCode: BadgeCode,
  isEarned: () => boolean | Promise<boolean> = () => true,
): Promise<void> {
  const held = await tx.exists(
    sql`FROM user_badges WHERE userId = ${userId} AND badgeCode = ${badgeCode}`,
  );
  if (!held && (await isEarned())) {
    await tx.insert(USER_BADGES, { userId, badgeCode, earnedAt: now() });
  }
}

async function completesStreak(tx: Writer, userId: string, dayDate: string): Promise<boolean> {
  const reach = STREAK_BADGE_DAYS - 1;
  const nearby = await tx.select(
    ENTRY_DAY,
    sql`FROM entries
    WHERE userId = ${userId} AND status = 'approved'
      AND slot BETWEEN ${shiftDate(dayDate, -reach)} AND ${shiftDate(dayDate, reach)}`,
  );
  return streakThrough(new Set(nearby.map(row => row.dayDate)), dayDate) >= STREAK_BADGE_DAYS;
}

export interface Approval {
  challenge: ChallengeRow;
  activities: ActivityRow[];
  activity: ActivityRow;
  /** The participation as it was before this approval. */
  participation: Pick<ParticipationRow, 'userId' | 'score'>;
  dayDate: EntryRow['dayDate'];
}

/** All that follows from an entry just stored as approved. Its challenge and user are locked. */
export async function awardPoints(
  context: Context,
  tx: Writer,
  { challenge, activities, activity, participation, dayDate }: Approval,
): Promise<void> {
  const { userId } = participation;
  const { points } = activity;
  await tx.execute(sql`
    UPDATE participations SET score = score + ${points}
    WHERE userId = ${userId} AND challengeId = ${challenge.id}`);
  await tx.execute(sql`UPDATE users SET points = points + ${points} WHERE id = ${userId}`);
  await raiseStandings(tx, challenge, { userId, dayDate }, points);
  if (isDaily(activity)) {
    await grantBadge(context, tx, userId, 'streak_7', () => completesStreak(tx, userId, dayDate));
  }
  if (
    participation.score + points >=
    pointsToComplete(possiblePoints({ ...challenge, activities }))
  ) {
    await grantBadge(context, tx, userId, 'challenge_completed');
  }
}
