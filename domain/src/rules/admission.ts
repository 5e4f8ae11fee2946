import { ENTRIES_PER_PARTICIPANT } from '../limits.ts';
import { fieldRefusal, Refusal } from '../refusal.ts';
import { shiftDate, type CalendarDate } from './calendar.ts';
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
/** Past this, nobody but a reviewer can tell a phone that was offline from a month filled in. */
const UNSEEN_UNTIL_MS = 48 * 60 * 60_000;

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
  /** The entry is for the day before the tap's. */
  forYesterday?: boolean;
  tappedAt: number;
  receivedAt: number;
}

export interface AdmittedEntry {
  loggedAt: number;
  dayDate: CalendarDate;
  status: 'pending' | 'approved';
  resubmitOf: string | null;
  resubmittedLater: boolean;
  forYesterday: boolean;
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

  const { forYesterday = false } = attempt;
  const dayMeantOn = (day: CalendarDate): CalendarDate => (forYesterday ? shiftDate(day, -1) : day);
  // Less a millisecond, because an entry that arrives exactly `ms` after the day is still in time.
  const arrivesAfter = (day: CalendarDate, ms: number): boolean =>
    dateAt(receivedAt - ms - 1) > day;

  const tappedAt = Math.max(participation.joinedAt, Math.min(receivedAt, attempt.tappedAt));
  const slotDay = named?.dayDate ?? dayMeantOn(dateAt(tappedAt));
  // Any entry for a slot with a rejection answers it, or a backdated stamp would dodge the limit.
  const rejections = entriesInSlot(entries, activity, slotDay).filter(
    entry => entry.status === 'rejected',
  );
  const rejection = rejections.at(-1);
  // After a second look, the latest rejection need not be that of the newest entry.
  const rejectedAt = rejections.map(({ reviewedAt }) => (reviewedAt ? Date.parse(reviewedAt) : 0));
  const loggedAt = Math.max(tappedAt, ...rejectedAt);
  const tapDay = dateAt(loggedAt);
  const dayDate = !named && shareSlot(activity, slotDay, tapDay) ? dayMeantOn(tapDay) : slotDay;
  const isSlotTaken = slotHolder(entries, activity, dayDate) !== undefined;

  const status = statusOn(challenge, tapDay);
  if (status !== 'active') {
    return new Refusal(status === 'ended' ? 'challenge_ended' : 'challenge_not_started');
  }
  if (forYesterday && !named && dayDate < challenge.startDate) {
    return fieldRefusal('invalid', 'forYesterday', 'The challenge had not started yesterday.');
  }
  if (forYesterday && !named && dayDate < dateAt(participation.joinedAt)) {
    return fieldRefusal('invalid', 'forYesterday', 'You had not joined yet yesterday.');
  }
  if (forYesterday && named && dayDate !== dayMeantOn(dateAt(tappedAt))) {
    return fieldRefusal('invalid', 'forYesterday', 'The rejected entry is not from yesterday.');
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
  if (entries.length >= ENTRIES_PER_PARTICIPANT) {
    return new Refusal(
      'forbidden',
      `A challenge takes at most ${ENTRIES_PER_PARTICIPANT} entries from one person.`,
    );
  }
  const isVeryLate = !rejection && arrivesAfter(dayDate, UNSEEN_UNTIL_MS);
  return {
    loggedAt,
    dayDate,
    status: activity.proofRequired || rejection || isVeryLate ? 'pending' : 'approved',
    resubmitOf: (named ?? rejection)?.id ?? null,
    resubmittedLater: tapDay > dayDate && rejections.some(entry => entry.dayDate === dayDate),
    forYesterday,
    sentLate: isVeryLate || (!rejection && arrivesAfter(tapDay, LATE_AFTER_MS)),
  };
}
