import { shiftDate, type CalendarDate, type ReviewItem } from '@wlc/domain';
import { formatDay } from './dates.ts';
import { countOf } from './numbers.ts';
import { nameOf } from './people.ts';

/** "Ana, Meal, Sun 10 Jan". */
export function describeProof(
  { member, activity, dayDate }: ReviewItem,
  name = nameOf(member),
): string {
  return [name, activity.name, formatDay(dayDate)].join(', ');
}

/** Why an entry has no photo. */
export function describeMissingPhoto({ activity }: ReviewItem): string {
  return activity.proofRequired ? 'Photo erased' : 'No photo needed';
}

export function countLateEntries(count: number): string {
  return countOf(count, 'late entry', 'late entries');
}

/** "Fri 1 Jan – Sun 3 Jan, Fri 8 Jan". */
export function describeDays(days: CalendarDate[]): string {
  const all = new Set(days);
  const sorted = [...all].sort();
  const lasts = sorted.filter(day => !all.has(shiftDate(day, 1)));
  return sorted
    .filter(day => !all.has(shiftDate(day, -1)))
    .map((first, run) => [...new Set([first, lasts[run] ?? first])].map(formatDay).join(' – '))
    .join(', ');
}
