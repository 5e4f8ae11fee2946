import type { CalendarDate } from './calendar.ts';
import { datesOf, dayCount, statusOn, type Span } from './challengeDays.ts';
import { openRejections } from './resubmission.ts';
import { isDaily, slotHolder, slotOf, type EntrySummary, type SlottedActivity } from './slots.ts';

type ScoredActivity = SlottedActivity & { points: number };

export const POINTS_PER_LEVEL = 500;
export const COMPLETION_PERCENT = 80;

export function levelOf(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1;
}

export function pointsIntoLevel(points: number): number {
  return points % POINTS_PER_LEVEL;
}

export function possiblePoints(
  challenge: Span & { activities: readonly Pick<ScoredActivity, 'points' | 'frequency'>[] },
): number {
  const days = dayCount(challenge);
  return challenge.activities.reduce(
    (sum, activity) => sum + activity.points * (isDaily(activity) ? days : 1),
    0,
  );
}

/** The lowest score that completes a challenge. */
export function pointsToComplete(possible: number): number {
  return Math.ceil((possible * COMPLETION_PERCENT) / 100);
}

/** Rounded down, so that 80% is never shown for a score that does not complete. */
export function percentOf(score: number, possible: number): number {
  return Math.floor((score * 100) / possible);
}

export function pendingPoints(
  activities: readonly Pick<ScoredActivity, 'id' | 'points'>[],
  entries: readonly EntrySummary[],
): number {
  const pending = entries.filter(entry => entry.status === 'pending');
  return activities.reduce(
    (sum, { id, points }) => sum + points * pending.filter(entry => entry.activityId === id).length,
    0,
  );
}

/** What can still be logged: free slots from today on, and rejections that can be answered. */
export function pointsStillOpen(
  challenge: Span & { activities: readonly ScoredActivity[] },
  entries: readonly EntrySummary[],
  today: CalendarDate,
): number {
  if (statusOn(challenge, today) === 'ended') {
    return 0;
  }
  const daysLeft = datesOf(challenge).filter(date => date >= today);
  const rejections = openRejections(challenge, entries, today);
  return challenge.activities.reduce((sum, activity) => {
    const freeSlots = rejections
      .filter(entry => entry.activityId === activity.id)
      .map(entry => entry.dayDate)
      .concat(daysLeft)
      .filter(date => !slotHolder(entries, activity, date))
      .map(date => slotOf(activity, date));
    return sum + activity.points * new Set(freeSlots).size;
  }, 0);
}
