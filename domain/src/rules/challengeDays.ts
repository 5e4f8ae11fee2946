import { daysBetween, shiftDate, type CalendarDate } from './calendar.ts';

/** Both ends count. */
export interface Span {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const CHALLENGE_STATUSES = ['scheduled', 'active', 'ended'] as const;
export type ChallengeStatus = (typeof CHALLENGE_STATUSES)[number];

const DAYS_IN_WEEK = 7;

export function dayCount({ startDate, endDate }: Span): number {
  return daysBetween(startDate, endDate) + 1;
}

export function datesOf(span: Span): CalendarDate[] {
  return Array.from({ length: dayCount(span) }, (_, day) => shiftDate(span.startDate, day));
}

export function statusOn({ startDate, endDate }: Span, today: CalendarDate): ChallengeStatus {
  if (today < startDate) {
    return 'scheduled';
  }
  return today > endDate ? 'ended' : 'active';
}

/**
 * A participant's date at an instant, from the `dayStarts` that the server sent. Any time before
 * the challenge reads as the day before it, and any time after as the day after.
 */
export function challengeDateAt(
  { startDate }: Span,
  dayStarts: readonly string[],
  instant: number,
): CalendarDate {
  // ISO instants in UTC sort as text, which costs less than parsing each.
  const moment = new Date(instant).toISOString();
  const begun = dayStarts.filter(start => start <= moment).length;
  return shiftDate(startDate, begun - 1);
}

/** When the participant's day next turns; null once the challenge has ended. */
export function nextDayStartAfter(dayStarts: readonly string[], instant: number): number | null {
  return dayStarts.map(start => Date.parse(start)).find(start => start > instant) ?? null;
}

/** Week 1 is days 1-7. */
export function weekOf({ startDate }: Span, date: CalendarDate): number {
  return Math.floor(daysBetween(startDate, date) / DAYS_IN_WEEK) + 1;
}

export function weekCount(span: Span): number {
  return weekOf(span, span.endDate);
}

export function spanOfWeek(span: Span, week: number): Span {
  const startDate = shiftDate(span.startDate, (week - 1) * DAYS_IN_WEEK);
  const seventhDay = shiftDate(startDate, DAYS_IN_WEEK - 1);
  return { startDate, endDate: seventhDay < span.endDate ? seventhDay : span.endDate };
}

/** 72 hours after the last zone on Earth finishes the last day. */
export function deliveryClosesAt({ endDate }: Span): number {
  return Date.parse(`${shiftDate(endDate, 4)}T12:00:00Z`);
}
