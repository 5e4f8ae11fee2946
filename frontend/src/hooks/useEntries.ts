import {
  canResubmit,
  fieldRefusal,
  openRejections,
  Refusal,
  slotHolder,
  statusOn,
  type Activity,
  type CalendarDate,
  type Challenge,
  type ChallengeStatus,
  type EntryMark,
  type ProgressEntry,
} from '@wlc/domain';
import { tapLightly } from '../services/device/haptics';
import { isKind, type OutboxItem } from '../services/outbox/items.ts';
import { enqueue } from '../services/outbox/sender.ts';
import type { LocalPhoto } from '../services/photos/types.ts';
import { serverNow } from '../services/serverClock.ts';
import { exclusively } from '../services/storage/tabs';
import { useOutbox } from '../store/outbox.ts';
import { usePages, type Paged } from './useQueries.ts';
import { dateAt, useToday } from './useToday.ts';

/** One still in the outbox holds its slot as a pending entry does. */
export type Mark = EntryMark & { queued?: OutboxItem<'entry'> };

/** Where I stand in a challenge today, counting what is still queued. */
export interface Standing {
  challenge: Challenge;
  today: CalendarDate;
  status: ChallengeStatus;
  marks: Mark[];
  canLog: boolean;
  /** Activities that can still be logged today. */
  left: Activity[];
  /** Those that I can still answer. */
  rejections: Mark[];
}

export function standingIn(
  challenge: Challenge,
  outbox: OutboxItem[],
  today: CalendarDate = dateAt(serverNow(), challenge),
): Standing {
  const known = challenge.me?.marks ?? [];
  const queued = outbox
    .filter(item => isKind(item, 'entry'))
    .filter(
      ({ id, content, failure }) =>
        content.challengeId === challenge.id &&
        failure === null &&
        !known.some(mark => mark.id === id),
    )
    .map((item): Mark => ({
      id: item.id,
      activityId: item.content.activityId,
      dayDate: item.content.dayDate,
      status: 'pending',
      resubmittedLater: false,
      queued: item,
    }));
  const marks = [...known, ...queued];
  const status = statusOn(challenge, today);
  const canLog = status === 'active' && challenge.me?.state === 'active';
  return {
    challenge,
    today,
    status,
    marks,
    canLog,
    left: canLog
      ? challenge.activities.filter(activity => !slotHolder(marks, activity, today))
      : [],
    rejections: canLog ? openRejections(challenge, marks, today) : [],
  };
}

export function useStanding(challenge: Challenge): Standing {
  return standingIn(
    challenge,
    useOutbox(state => state.items),
    useToday(challenge),
  );
}

export function useMyEntries(id: string, enabled: boolean): Paged<ProgressEntry> {
  return usePages('listMyEntries', { params: { id } }, { enabled });
}

/** The rejected entry that a new one would stand in for; none when it must be logged afresh. */
export function resubmittable(
  { marks, today, rejections }: Standing,
  activity: Activity,
  entryId: string | undefined,
): Mark | undefined {
  return rejections.find(
    mark => mark.id === entryId && canResubmit(marks, activity, mark.dayDate, today),
  );
}

interface Log {
  challenge: Challenge;
  activity: Activity;
  note?: string | null;
  photo?: LocalPhoto;
  resubmitOf?: Mark;
}

/** Stamps the tap, gives the server's answer early where it can, and queues the entry. */
export function logActivity({
  challenge,
  activity,
  note = null,
  photo,
  resubmitOf,
}: Log): Promise<void> {
  const tappedAt = serverNow();
  // In turn, so that the second tap of a double tap sees the first.
  return exclusively('logging', async () => {
    const { today, status, marks } = standingIn(
      challenge,
      useOutbox.getState().items,
      dateAt(tappedAt, challenge),
    );
    const dayDate = resubmitOf?.dayDate ?? today;
    if (status !== 'active') {
      throw new Refusal(status === 'ended' ? 'challenge_ended' : 'challenge_not_started');
    }
    if (slotHolder(marks, activity, dayDate)) {
      throw fieldRefusal('already_logged', 'activityId');
    }
    if (activity.proofRequired && !photo) {
      throw fieldRefusal('photo_required', 'photos');
    }
    await enqueue(
      {
        kind: 'entry',
        challengeId: challenge.id,
        challengeTitle: challenge.title,
        activityId: activity.id,
        activityName: activity.name,
        note,
        loggedAt: new Date(tappedAt).toISOString(),
        dayDate,
        resubmitOf: resubmitOf?.id ?? null,
      },
      photo && [photo],
    );
    tapLightly();
  });
}
