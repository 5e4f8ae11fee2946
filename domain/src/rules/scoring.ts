import type { Activity, EntryMark } from '../schemas/challenge.ts';
import type { CalendarDate } from './calendar.ts';
import { datesOf, dayCount, statusOn, type Span } from './challengeDays.ts';
import { openRejections, slotHolder } from './slots.ts';

export const POINTS_PER_LEVEL = 500;
export const COMPLETION_PERCENT = 80;

export function levelOf(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1;
}

export function pointsIntoLevel(points: number): number {
  return points % POINTS_PER_LEVEL;
}

export function possiblePoints(
  challenge: Span & { activities: readonly Pick<Activity, 'points' | 'frequency'>[] },
): number {
  const days = dayCount(challenge);
  return challenge.activities.reduce(
    (sum, { points, frequency }) => sum + points * (frequency === 'daily' ? days : 1),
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
  activities: readonly Pick<Activity, 'id' | 'points'>[],
  marks: readonly EntryMark[],
): number {
  const pending = marks.filter(mark => mark.status === 'pending');
  return activities.reduce(
    (sum, { id, points }) => sum + points * pending.filter(mark => mark.activityId === id).length,
    0,
  );
}

/** What can still be logged: free slots from today on, and rejections that can be answered. */
export function pointsStillOpen(
  challenge: Span & { activities: readonly Pick<Activity, 'id' | 'points' | 'frequency'>[] },
  marks: readonly EntryMark[],
  today: CalendarDate,
): number {
  if (statusOn(challenge, today) === 'ended') {
    return 0;
  }
  const daysLeft = datesOf(challenge).filter(date => date >= today);
  const earlierRejections = openRejections(challenge, marks, today).filter(
    mark => mark.dayDate < today,
  );
  return challenge.activities.reduce((sum, activity) => {
    const dates =
      activity.frequency === 'once'
        ? [today]
        : earlierRejections
            .filter(mark => mark.activityId === activity.id)
            .map(mark => mark.dayDate)
            .concat(daysLeft);
    return sum + activity.points * dates.filter(date => !slotHolder(marks, activity, date)).length;
  }, 0);
}
