import type { CalendarDate, Challenge, ProgressEntry } from '@wlc/domain';
import { formatDay } from './dates.ts';

export const REVIEWED_AFTER_REJECTION =
  'An earlier entry was rejected, so this one counts once it is reviewed.';

/** "Sat 9 Jan, for yesterday". */
export function describeDay(entry: { dayDate: CalendarDate; forYesterday: boolean }): string {
  return formatDay(entry.dayDate) + (entry.forYesterday ? ', for yesterday' : '');
}

export function closedDayNote(date: CalendarDate): string {
  return `${formatDay(date)} can no longer be logged. Choose another day.`;
}

/** Why an entry that needs no proof is pending all the same; null for any other entry. */
export function whyItWaits(entry: ProgressEntry, challenge: Challenge | undefined): string | null {
  const activity = challenge?.activities.find(({ id }) => id === entry.activityId);
  if (entry.status !== 'pending' || (activity?.proofRequired ?? entry.photoKey !== null)) {
    return null;
  }
  return entry.sentLate
    ? 'It arrived more than 48 hours after its day, so it counts once it is reviewed.'
    : REVIEWED_AFTER_REJECTION;
}
