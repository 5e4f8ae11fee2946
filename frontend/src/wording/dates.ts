import { localNoonOf, type CalendarDate, type CalendarMonth, type Span } from '@wlc/domain';
import { format } from 'date-fns/format';

export function formatDate(date: CalendarDate): string {
  return format(localNoonOf(date), 'd MMM yyyy');
}

/** "Sun 10 Jan". */
export function formatDay(date: CalendarDate): string {
  return format(localNoonOf(date), 'EEE d MMM');
}

export function formatWeekday(date: CalendarDate): string {
  return format(localNoonOf(date), 'EEE');
}

export function formatMonth(month: CalendarMonth): string {
  return format(localNoonOf(`${month}-01`), 'MMMM yyyy');
}

export function formatSpan({ startDate, endDate }: Span): string {
  return startDate === endDate
    ? formatDate(endDate)
    : `${format(localNoonOf(startDate), 'd MMM')} – ${formatDate(endDate)}`;
}

/** By this device's clock, as `HH:mm`. */
export function formatTime(instant: Date | number): string {
  return format(instant, 'HH:mm');
}

export function formatMoment(instant: string | number): string {
  return format(new Date(instant), 'd MMM, HH:mm');
}
