import type { CalendarDate } from './calendar.ts';
import { statusOn, type Span } from './challengeDays.ts';
import {
  entriesInSlot,
  shareSlot,
  slotHolder,
  type EntrySummary,
  type SlottedActivity,
} from './slots.ts';

/** A rejected entry can be sent again freely on its own day, and once more on a later one. */
export function canResubmit(
  entries: readonly EntrySummary[],
  activity: SlottedActivity,
  dayDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return (
    today === dayDate ||
    !entriesInSlot(entries, activity, dayDate).some(
      entry => entry.dayDate === dayDate && entry.resubmittedLater,
    )
  );
}

/** Whether a rejection leaves a way to the points: resubmitting, or logging its slot afresh today. */
export function isAnswerable(
  span: Span,
  entries: readonly EntrySummary[],
  activity: SlottedActivity,
  dayDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return (
    statusOn(span, today) === 'active' &&
    (shareSlot(activity, dayDate, today) || canResubmit(entries, activity, dayDate, today))
  );
}

/** The newest rejection of each free slot that can still be answered. `entries` are oldest first. */
export function openRejections<Entry extends EntrySummary>(
  challenge: Span & { activities: readonly SlottedActivity[] },
  entries: readonly Entry[],
  today: CalendarDate,
): Entry[] {
  return challenge.activities.flatMap(activity =>
    entries.filter(
      entry =>
        entry.status === 'rejected' &&
        entriesInSlot(entries, activity, entry.dayDate).at(-1) === entry &&
        slotHolder(entries, activity, entry.dayDate) === undefined &&
        isAnswerable(challenge, entries, activity, entry.dayDate, today),
    ),
  );
}
