import {
  admitEntry,
  Refusal,
  type Activity,
  type AdmittedEntry,
  type Challenge,
} from '@wlc/domain';
import { useConnection } from '../store/connection.ts';
import { useOutbox } from '../store/outbox.ts';
import { showToast } from '../store/overlays.ts';
import { SENDING_RESUMES } from '../wording/connection.ts';
import { countOf } from '../wording/numbers.ts';
import { progressIn } from './challengeProgress.ts';
import { tapLightly } from '../device/haptics';
import { enqueue, type Outcome } from './outbox/sender.ts';
import type { LocalPhoto } from './photos/types.ts';
import { serverNow } from './serverClock.ts';
import { exclusively } from '../device/locks';

interface EntryTarget {
  challenge: Challenge;
  activity: Activity;
  /** The id of the rejected entry that this one stands in for. */
  resubmitOf?: string;
}

/** The server's answer to an entry, as far as this device's copy and outbox can tell. */
export function predictAdmission(
  { challenge, activity, resubmitOf }: EntryTarget,
  hasPhoto: boolean,
  tappedAt: number = serverNow(),
): AdmittedEntry | Refusal {
  const { me } = challenge;
  return admitEntry({
    challenge,
    activity,
    participation: me ? { ...me, joinedAt: Date.parse(me.joinedAt) } : undefined,
    entries: progressIn(challenge, useOutbox.getState().items).entries,
    hasPhoto,
    resubmitOf: resubmitOf ?? null,
    tappedAt,
    receivedAt: serverNow(),
  });
}

function announceQueued(): void {
  const { status } = useConnection.getState();
  showToast(
    status === 'online'
      ? 'Queued. Sending it now.'
      : `Queued. It will be sent when ${SENDING_RESUMES[status]}.`,
    'info',
  );
}

function announceOutcome({ points }: Activity, outcome: Outcome): void {
  if ('failure' in outcome) {
    showToast(`Not sent: ${outcome.failure}`, 'danger');
  } else if (outcome.receipt?.status === 'approved') {
    showToast(`Logged: ${countOf(points, 'point')}.`);
  } else if (outcome.receipt?.status === 'pending') {
    showToast('Logged. It counts once it is approved.');
  }
}

/** Queues an entry unless the server would refuse it, and says what becomes of it. */
export function createEntry({
  note = null,
  photo,
  tappedAt = serverNow(),
  ...target
}: EntryTarget & { note?: string | null; photo?: LocalPhoto; tappedAt?: number }): Promise<void> {
  const { challenge, activity, resubmitOf = null } = target;
  // Entries take turns, so that the second tap of a double tap sees the first.
  return exclusively('new entry', async () => {
    const admitted = predictAdmission(target, photo !== undefined, tappedAt);
    if (admitted instanceof Refusal) {
      throw admitted;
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
        dayDate: admitted.dayDate,
        resubmitOf,
      },
      photo && [photo],
      outcome => announceOutcome(activity, outcome),
    );
    announceQueued();
    tapLightly();
  });
}
