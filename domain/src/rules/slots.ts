import type { Activity, EntryMark } from '../schemas/challenge.ts';
import type { CalendarDate } from './calendar.ts';
import { statusOn, type Span } from './challengeDays.ts';

type Slotted = Pick<Activity, 'id' | 'frequency'>;

/** An activity allows a member one pending or approved entry in each slot. */
export function slotOf({ frequency }: Pick<Activity, 'frequency'>, dayDate: CalendarDate): string {
  return frequency === 'once' ? 'once' : dayDate;
}

export function marksInSlot<Mark extends EntryMark>(
  marks: readonly Mark[],
  activity: Slotted,
  dayDate: CalendarDate,
): Mark[] {
  const slot = slotOf(activity, dayDate);
  return marks.filter(
    mark => mark.activityId === activity.id && slotOf(activity, mark.dayDate) === slot,
  );
}

/** The pending or approved entry that makes another one "Already logged". */
export function slotHolder<Mark extends EntryMark>(
  marks: readonly Mark[],
  activity: Slotted,
  dayDate: CalendarDate,
): Mark | undefined {
  return marksInSlot(marks, activity, dayDate).find(mark => mark.status !== 'rejected');
}

/** A rejected entry can be sent again freely on its own day, and once more on a later one. */
export function canResubmit(
  marks: readonly EntryMark[],
  activity: Slotted,
  dayDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return (
    today === dayDate ||
    !marksInSlot(marks, activity, dayDate).some(
      mark => mark.dayDate === dayDate && mark.resubmittedLater,
    )
  );
}

/** Whether a rejection still leaves a way to the points. A once activity can be logged afresh. */
export function isAnswerable(
  span: Span,
  marks: readonly EntryMark[],
  activity: Slotted,
  dayDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return (
    statusOn(span, today) === 'active' &&
    (activity.frequency === 'once' || canResubmit(marks, activity, dayDate, today))
  );
}

/** The newest rejection of each free slot that can still be answered. `marks` are oldest first. */
export function openRejections<Mark extends EntryMark>(
  challenge: Span & { activities: readonly Slotted[] },
  marks: readonly Mark[],
  today: CalendarDate,
): Mark[] {
  return challenge.activities.flatMap(activity =>
    marks.filter(
      mark =>
        mark.status === 'rejected' &&
        marksInSlot(marks, activity, mark.dayDate).at(-1) === mark &&
        slotHolder(marks, activity, mark.dayDate) === undefined &&
        isAnswerable(challenge, marks, activity, mark.dayDate, today),
    ),
  );
}
