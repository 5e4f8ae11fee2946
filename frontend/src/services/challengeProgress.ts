import {
  canResubmit,
  challengeDateAt,
  localDateOf,
  openRejections,
  slotHolder,
  statusOn,
  type Activity,
  type CalendarDate,
  type Challenge,
  type ChallengeStatus,
  type EntrySummary,
} from '@wlc/domain';
import { isKind, type OutboxItem } from '../storage/outboxItems.ts';
import { serverNow } from './serverClock.ts';

/** A participant's challenge day; otherwise the phone's date. */
export function dateAt(instant: number, challenge?: Challenge): CalendarDate {
  const phoneDate = localDateOf(instant);
  if (!challenge?.me) {
    return phoneDate;
  }
  const date = challengeDateAt(challenge, challenge.me.dayStarts, instant);
  // All time before the start is one day to the challenge, so there the phone counts the days.
  return date < challenge.startDate && phoneDate < date ? phoneDate : date;
}

/** An entry of mine, on the server or in the outbox. A queued one holds its slot as pending. */
export type MyEntry = EntrySummary & { queued?: OutboxItem<'entry'> };

// The same item gives the same entry, so that its row need not render again.
const queuedEntries = new WeakMap<OutboxItem, MyEntry>();

function asEntry(queued: OutboxItem<'entry'>): MyEntry {
  const { activityId, dayDate } = queued.content;
  const entry = queuedEntries.get(queued) ?? {
    id: queued.id,
    activityId,
    dayDate,
    status: 'pending',
    resubmittedLater: false,
    reviewedAt: null,
    queued,
  };
  queuedEntries.set(queued, entry);
  return entry;
}

/** My progress in a challenge as of today, counting what is still queued. */
export interface ChallengeProgress {
  challenge: Challenge;
  today: CalendarDate;
  status: ChallengeStatus;
  entries: MyEntry[];
  canLog: boolean;
  /** Activities that can still be logged today. */
  left: Activity[];
  /** Rejected entries that I can still resubmit or log afresh. */
  rejections: MyEntry[];
}

export function progressIn(
  challenge: Challenge,
  outbox: OutboxItem[],
  today: CalendarDate = dateAt(serverNow(), challenge),
): ChallengeProgress {
  const known = challenge.me?.marks ?? [];
  const queued = outbox
    .filter(item => isKind(item, 'entry'))
    .filter(
      ({ id, content, failure }) =>
        content.challengeId === challenge.id &&
        failure === null &&
        !known.some(entry => entry.id === id),
    )
    .map(asEntry);
  const entries = [...known, ...queued];
  const status = statusOn(challenge, today);
  const canLog = status === 'active' && challenge.me?.state === 'active';
  return {
    challenge,
    today,
    status,
    entries,
    canLog,
    left: canLog
      ? challenge.activities.filter(activity => !slotHolder(entries, activity, today))
      : [],
    rejections: canLog ? openRejections(challenge, entries, today) : [],
  };
}

const FINAL_REJECTION_SHOWN_MS = 3 * 24 * 60 * 60_000;

/** The rejections to draw attention to: those that can be answered, and final ones for a few days. */
export function recentRejections({ entries, rejections }: ChallengeProgress): MyEntry[] {
  return entries.filter(
    entry =>
      rejections.includes(entry) ||
      (entry.status === 'rejected' &&
        entry.resubmittedLater &&
        serverNow() - Date.parse(entry.reviewedAt ?? '') < FINAL_REJECTION_SHOWN_MS),
  );
}

/** The rejected entry that a new one would stand in for; none when it must be logged afresh. */
export function resubmittable(
  { entries, today, rejections }: ChallengeProgress,
  activity: Activity,
  entryId: string | undefined,
): MyEntry | undefined {
  return rejections.find(
    entry => entry.id === entryId && canResubmit(entries, activity, entry.dayDate, today),
  );
}
