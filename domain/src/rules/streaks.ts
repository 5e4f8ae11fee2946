import { shiftDate, type CalendarDate } from './calendar.ts';

function runFrom(dates: ReadonlySet<CalendarDate>, first: CalendarDate, step: 1 | -1): number {
  let length = 0;
  while (dates.has(shiftDate(first, length * step))) {
    length += 1;
  }
  return length;
}

/** How many consecutive dates the run through `date` has; 0 when `date` is not among them. */
export function streakThrough(dates: ReadonlySet<CalendarDate>, date: CalendarDate): number {
  return dates.has(date) ? runFrom(dates, date, -1) + runFrom(dates, date, 1) - 1 : 0;
}

/** A day that is not over breaks no streak, so the run may end yesterday. */
export function currentStreak(dates: ReadonlySet<CalendarDate>, today: CalendarDate): number {
  return runFrom(dates, dates.has(today) ? today : shiftDate(today, -1), -1);
}
