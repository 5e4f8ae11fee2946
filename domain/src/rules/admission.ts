import { fieldRefusal, Refusal } from '../refusal.ts';
import type { CalendarDate } from './calendar.ts';
import { challengeDateAt, deliveryClosesAt, statusOn, type Span } from './challengeDays.ts';
import { outsiderRefusal, type ParticipationState } from './membership.ts';
import { canResubmit } from './resubmission.ts';
import {
  entriesInSlot,
  shareSlot,
  slotHolder,
  type EntrySummary,
  type SlottedActivity,
} from './slots.ts';

const LATE_AFTER_MS = 60 * 60_000;

/** A tap on Submit, and all that decides what becomes of it. Instants are in milliseconds. */
export interface EntryAttempt {
  challenge: Span;
  activity: SlottedActivity & { proofRequired: boolean };
  participation:
    { state: ParticipationState; joinedAt: number; dayStarts: readonly string[] } | undefined;
  /** The member's entries in this challenge, oldest first. */
  entries: readonly EntrySummary[];
  hasPhoto: boolean;
  /** The id of the entry whose day this one is for. */
  resubmitOf: string | null;
  tappedAt: number;
  receivedAt: number;
}

export interface AdmittedEntry {
  loggedAt: number;
  dayDate: CalendarDate;
  status: 'pending' | 'approved';
  resubmitOf: string | null;
  resubmittedLater: boolean;
  sentLate: boolean;
}

/** Whether an entry is taken, and for which day. The app asks at the tap, the server on receipt. */
export function admitEntry(attempt: EntryAttempt): AdmittedEntry | Refusal {
  const { challenge, activity, participation, entries, receivedAt } = attempt;
  const named = entries.find(
    entry => entry.id === attempt.resubmitOf && entry.activityId === activity.id,
  );
  if (attempt.resubmitOf !== null && !named) {
    return new Refusal('not_found', 'That activity or entry was not found.');
  }
  if (participation?.state !== 'active') {
    return outsiderRefusal(participation?.state);
  }
  const dateAt = (instant: number): CalendarDate =>
    challengeDateAt(challenge, participation.dayStarts, instant);

  const tappedAt = Math.max(participation.joinedAt, Math.min(receivedAt, attempt.tappedAt));
  const slotDay = named?.dayDate ?? dateAt(tappedAt);
  // Any entry for a slot with a rejection answers it, or a backdated stamp would dodge the limit.
  const rejection = entriesInSlot(entries, activity, slotDay)
    .filter(entry => entry.status === 'rejected')
    .at(-1);
  const loggedAt = Math.max(tappedAt, rejection?.reviewedAt ? Date.parse(rejection.reviewedAt) : 0);
  const tapDay = dateAt(loggedAt);
  const dayDate = !named && shareSlot(activity, slotDay, tapDay) ? tapDay : slotDay;
  const isSlotTaken = slotHolder(entries, activity, dayDate) !== undefined;

  const status = statusOn(challenge, tapDay);
  if (status !== 'active') {
    return new Refusal(status === 'ended' ? 'challenge_ended' : 'challenge_not_started');
  }
  if (receivedAt >= deliveryClosesAt(challenge)) {
    return new Refusal('too_late', 'This arrived after the challenge stopped taking entries.');
  }
  if (!isSlotTaken && !canResubmit(entries, activity, dayDate, tapDay)) {
    return new Refusal('too_late', 'An entry can be resubmitted only once after its own day.');
  }
  if (activity.proofRequired && !attempt.hasPhoto) {
    return fieldRefusal('photo_required', 'photoKey');
  }
  if (isSlotTaken) {
    return new Refusal('already_logged');
  }
  return {
    loggedAt,
    dayDate,
    status: activity.proofRequired ? 'pending' : 'approved',
    resubmitOf: (named ?? rejection)?.id ?? null,
    resubmittedLater: tapDay > dayDate,
    // Less a millisecond, because exactly an hour after the day's end is still in time.
    sentLate: !rejection && dateAt(receivedAt - LATE_AFTER_MS - 1) > dayDate,
  };
}
