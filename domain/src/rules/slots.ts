import type { CalendarDate } from './calendar.ts';

export const FREQUENCIES = ['once', 'daily'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const ENTRY_STATUSES = ['pending', 'approved', 'rejected'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** As much of an activity as its slots depend on. */
export interface SlottedActivity {
  id: string;
  frequency: Frequency;
}

/** As much of an entry as the rules, the checklist and the heat map need. */
export interface EntrySummary {
  id: string;
  activityId: string;
  dayDate: CalendarDate;
  status: EntryStatus;
  /** The entry answered a rejection on a later day than its own, which a slot allows once. */
  resubmittedLater: boolean;
  reviewedAt: string | null;
}

export function isDaily({ frequency }: Pick<SlottedActivity, 'frequency'>): boolean {
  return frequency === 'daily';
}

/** An activity allows a member one pending or approved entry in each slot. */
export function slotOf(activity: SlottedActivity, dayDate: CalendarDate): string {
  return isDaily(activity) ? dayDate : 'once';
}

export function isInSlot(
  entry: Pick<EntrySummary, 'activityId' | 'dayDate'>,
  activity: SlottedActivity,
  dayDate: CalendarDate,
): boolean {
  return entry.activityId === activity.id && shareSlot(activity, entry.dayDate, dayDate);
}

export function shareSlot(
  activity: SlottedActivity,
  first: CalendarDate,
  second: CalendarDate,
): boolean {
  return slotOf(activity, first) === slotOf(activity, second);
}

export function entriesInSlot<Entry extends EntrySummary>(
  entries: readonly Entry[],
  activity: SlottedActivity,
  dayDate: CalendarDate,
): Entry[] {
  return entries.filter(entry => isInSlot(entry, activity, dayDate));
}

/** The pending or approved entry that makes another one "Already logged". */
export function slotHolder<Entry extends EntrySummary>(
  entries: readonly Entry[],
  activity: SlottedActivity,
  dayDate: CalendarDate,
): Entry | undefined {
  return entriesInSlot(entries, activity, dayDate).find(entry => entry.status !== 'rejected');
}
