import {
  canResubmit,
  deliveryClosesAt,
  marksInSlot,
  Refusal,
  shiftDate,
  slotHolder,
  statusOn,
  type EntryInput,
  type EntryMark,
  type Span,
} from '@wlc/domain';
import type { ActivityRow } from '../../models/Activity.ts';
import type { ParticipationRow } from '../../models/Participation.ts';
import { dateIn, dayStartIn } from '../timeZones.ts';

const LATE_AFTER_MS = 60 * 60_000;

interface Tap {
  challenge: Span;
  activity: Pick<ActivityRow, 'id' | 'frequency'>;
  participation: Pick<ParticipationRow, 'joinedAt' | 'timeZone'>;
  /** The member's entries for this activity, oldest first. */
  earlier: EntryMark[];
  input: Pick<EntryInput, 'loggedAt' | 'resubmitOf'>;
  now: number;
}

export interface Placement {
  loggedAt: number;
  dayDate: string;
  resubmitOf: string | null;
  resubmittedLater: boolean;
  sentLate: boolean;
  isSlotTaken: boolean;
}

/** Decides which day an entry counts for, or refuses it for its timing. */
export function placeEntry({
  challenge,
  activity,
  participation,
  earlier,
  input,
  now,
}: Tap): Placement {
  const { joinedAt, timeZone } = participation;
  const tappedAt = Math.max(
    joinedAt,
    Math.min(now, input.loggedAt ? Date.parse(input.loggedAt) : now),
  );
  const named = earlier.find(entry => entry.id === input.resubmitOf);
  const slotDay = named?.dayDate ?? dateIn(timeZone, tappedAt);
  // Any entry for a slot with a rejection answers it, or a backdated stamp would dodge the limit.
  const rejection = marksInSlot(earlier, activity, slotDay).findLast(
    entry => entry.status === 'rejected',
  );
  const loggedAt = Math.max(tappedAt, rejection?.reviewedAt ? Date.parse(rejection.reviewedAt) : 0);
  const tapDay = dateIn(timeZone, loggedAt);
  const dayDate = named || activity.frequency === 'daily' ? slotDay : tapDay;
  const isSlotTaken = slotHolder(earlier, activity, dayDate) !== undefined;

  const status = statusOn(challenge, tapDay);
  if (status !== 'active') {
    throw new Refusal(status === 'ended' ? 'challenge_ended' : 'challenge_not_started');
  }
  if (now >= deliveryClosesAt(challenge)) {
    throw new Refusal('too_late', 'This arrived after the challenge stopped taking entries.');
  }
  if (!isSlotTaken && !canResubmit(earlier, activity, dayDate, tapDay)) {
    throw new Refusal('too_late', 'An entry can be resubmitted only once after its own day.');
  }
  return {
    loggedAt,
    dayDate,
    resubmitOf: (named ?? rejection)?.id ?? null,
    resubmittedLater: tapDay > dayDate,
    sentLate: !rejection && now > dayStartIn(timeZone, shiftDate(dayDate, 1)) + LATE_AFTER_MS,
    isSlotTaken,
  };
}
