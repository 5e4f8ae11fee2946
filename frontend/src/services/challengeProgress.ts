import {
  admitEntry,
  canResubmit,
  challengeDateAt,
  entriesInSlot,
  localDateOf,
  openRejections,
  Refusal,
  slotHolder,
  statusOn,
  type Activity,
  type CalendarDate,
  type Challenge,
  type ChallengeStatus,
  type EntryAttempt,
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
export type MyEntry = EntrySummary & {
  queued?: OutboxItem<'entry'>;
  /** Its withdrawal is queued. */
  isWithdrawing?: boolean;
};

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
  /** As they will be once the outbox is sent. */
  entries: MyEntry[];
  /** The same, with those whose withdrawal the server has yet to confirm. */
  shownEntries: MyEntry[];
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
  const withdrawnIds = outbox
    .filter(item => isKind(item, 'withdrawal'))
    .flatMap(({ content, failure }) => (failure === null ? content.entryId : []));
  const shownEntries: MyEntry[] = [
    ...known.map(entry =>
      entry.status !== 'rejected' && withdrawnIds.includes(entry.id)
        ? { ...entry, isWithdrawing: true }
        : entry,
    ),
    ...queued,
  ];
  const entries = shownEntries.filter(entry => !entry.isWithdrawing);
  const status = statusOn(challenge, today);
  const canLog = status === 'active' && challenge.me?.state === 'active';
  return {
    challenge,
    today,
    status,
    entries,
    shownEntries,
    canLog,
    left: canLog
      ? challenge.activities.filter(activity => !slotHolder(entries, activity, today))
      : [],
    rejections: canLog ? openRejections(challenge, entries, today) : [],
  };
}

/** What a checklist shows for an activity today: its entry, or else the last one that it had. */
export function todaysEntry(
  { entries, shownEntries, today }: ChallengeProgress,
  activity: Activity,
): MyEntry | undefined {
  return (
    slotHolder(entries, activity, today) ?? entriesInSlot(shownEntries, activity, today).at(-1)
  );
}

/** Everything is logged for today, and nothing of it waits for the server or a reviewer. */
export function isDayApproved({ challenge, entries, today }: ChallengeProgress): boolean {
  return challenge.activities.every(
    activity => slotHolder(entries, activity, today)?.status === 'approved',
  );
}

export function activityOf(
  challenge: Challenge | undefined,
  { activityId }: { activityId: string },
): Activity | undefined {
  return challenge?.activities.find(({ id }) => id === activityId);
}

/** What the rules of admission need to know of me and an activity. */
export function situationOf(
  { challenge, entries }: ChallengeProgress,
  activity: Activity,
): Pick<EntryAttempt, 'challenge' | 'activity' | 'participation' | 'entries'> {
  const { me } = challenge;
  const participation = me ? { ...me, joinedAt: Date.parse(me.joinedAt) } : undefined;
  return { challenge, activity, participation, entries };
}

/** The activities that can be logged for yesterday now. */
export function openYesterday(progress: ChallengeProgress): Activity[] {
  const now = serverNow();
  const attempt = { hasPhoto: true, resubmitOf: null, tappedAt: now, receivedAt: now };
  return progress.challenge.activities.filter(
    activity =>
      !(
        admitEntry({
          ...situationOf(progress, activity),
          ...attempt,
          forYesterday: true,
        }) instanceof Refusal
      ),
  );
}

/** I created it, and have no part in its results. */
export function isOnlyHosting({ creatorId, me }: Challenge, myId: string): boolean {
  return creatorId === myId && me?.state === 'left' && me.marks.length === 0;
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
