import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** `YYYY-MM-DD`. It names no instant, and sorts as text. */
export type CalendarDate = string;
/** `YYYY-MM`. */
export type CalendarMonth = string;

/** Noon on this device, for date-fns and pickers: no clock change moves noon to another date. */
export function localNoonOf(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`);
}

/** The date that this device's calendar shows at an instant. */
export function localDateOf(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return localDateOf(addDays(localNoonOf(date), days));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(localNoonOf(to), localNoonOf(from));
}

export function monthOf(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function shiftMonth(month: CalendarMonth, months: number): CalendarMonth {
  return monthOf(localDateOf(addMonths(localNoonOf(`${month}-01`), months)));
}
