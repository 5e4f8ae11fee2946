import {
  pointsToComplete,
  possiblePoints,
  shiftDate,
  STREAK_BADGE_DAYS,
  streakThrough,
  type BadgeCode,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Reader, Writer } from '../../database/database.ts';
import { sql, type Sql } from '../../database/sql.ts';
import { CHALLENGES } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { USER_BADGES } from '../../models/UserBadge.ts';
import { activitiesOf } from '../lookups/activities.ts';

const ENTRY_DAY = ENTRIES.pick('dayDate');
const SCORE = PARTICIPATIONS.as('p')
  .pick('challengeId', 'score')
  .and(CHALLENGES.as('c').pick('startDate', 'endDate'));

type IsEarned = () => boolean | Promise<boolean>;

function badgeOf(userId: string, badgeCode: BadgeCode): Sql {
  return sql`FROM user_badges WHERE userId = ${userId} AND badgeCode = ${badgeCode}`;
}

/** Gives a badge once. `isEarned` is asked only of someone who lacks it. */
export async function grantBadge(
  { now }: Context,
  tx: Writer,
  userId: string,
  badgeCode: BadgeCode,
  isEarned: IsEarned = () => true,
): Promise<void> {
  if (!(await tx.exists(badgeOf(userId, badgeCode))) && (await isEarned())) {
    await tx.insert(USER_BADGES, { userId, badgeCode, earnedAt: now() });
  }
}

/** Takes a badge away unless something else earns it. That is asked only of someone who holds it. */
export async function reconsiderBadge(
  tx: Writer,
  userId: string,
  badgeCode: BadgeCode,
  isEarned: IsEarned,
): Promise<void> {
  if ((await tx.exists(badgeOf(userId, badgeCode))) && !(await isEarned())) {
    await tx.execute(sql`DELETE ${badgeOf(userId, badgeCode)}`);
  }
}

/** The days with an approved daily entry. A once activity's slot is no date, so it falls outside. */
async function approvedDays(
  db: Reader,
  userId: string,
  [first, last]: [string, string],
): Promise<Set<string>> {
  const rows = await db.select(
    ENTRY_DAY,
    sql`FROM entries WHERE userId = ${userId} AND status = 'approved' AND slot BETWEEN ${first} AND ${last}`,
  );
  return new Set(rows.map(row => row.dayDate));
}

export async function hasStreakThrough(db: Reader, userId: string, day: string): Promise<boolean> {
  const reach = STREAK_BADGE_DAYS - 1;
  const days = await approvedDays(db, userId, [shiftDate(day, -reach), shiftDate(day, reach)]);
  return streakThrough(days, day) >= STREAK_BADGE_DAYS;
}

function holdStreak(days: Set<string>): boolean {
  // The days are distinct and in order, so a week of them is unbroken when its ends fit.
  return [...days]
    .sort()
    .some(
      (day, index, sorted) =>
        sorted[index + STREAK_BADGE_DAYS - 1] === shiftDate(day, STREAK_BADGE_DAYS - 1),
    );
}

/** For someone who had a streak before an entry of `day` was taken back. */
export async function keepsStreak(db: Reader, userId: string, day: string): Promise<boolean> {
  const reach = STREAK_BADGE_DAYS;
  const near = await approvedDays(db, userId, [shiftDate(day, -reach), shiftDate(day, reach)]);
  // The whole history is read only when the entry has broken a streak and left none beside it.
  return (
    near.has(day) ||
    streakThrough(new Set([...near, day]), day) < STREAK_BADGE_DAYS ||
    holdStreak(near) ||
    holdStreak(await approvedDays(db, userId, ['0000-01-01', '9999-12-31']))
  );
}

export async function hasCompletedAny(db: Reader, userId: string): Promise<boolean> {
  const scores = await db.select(
    SCORE,
    sql`FROM participations p JOIN challenges c ON c.id = p.challengeId
      WHERE p.userId = ${userId} AND p.score > 0`,
  );
  for (const { challengeId, score, ...span } of scores) {
    const activities = await activitiesOf(db, challengeId);
    if (score >= pointsToComplete(possiblePoints({ ...span, activities }))) {
      return true;
    }
  }
  return false;
}
