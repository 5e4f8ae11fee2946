import {
  admitEntry,
  Refusal,
  type Activity,
  type AdmittedEntry,
  type Challenge,
} from '@wlc/domain';
import { useOutbox } from '../store/outbox.ts';
import { showToast } from '../store/overlays.ts';
import { countOf } from '../wording/numbers.ts';
import { progressIn, situationOf } from './challengeProgress.ts';
import { tapLightly } from '../device/haptics';
import { announceNotSent, announceQueued } from './outbox/announcements.ts';
import { enqueue, type Outcome } from './outbox/sender.ts';
import type { LocalPhoto } from './photos/types.ts';
import { serverNow } from './serverClock.ts';
import { exclusively } from '../device/locks';

interface EntryTarget {
  challenge: Challenge;
  activity: Activity;
  /** The id of the rejected entry that this one stands in for. */
  resubmitOf?: string;
  forYesterday?: boolean;
}

/** The server's answer to an entry, as far as this device's copy and outbox can tell. */
export function predictAdmission(
  { challenge, activity, resubmitOf, forYesterday }: EntryTarget,
  hasPhoto: boolean,
  tappedAt: number = serverNow(),
): AdmittedEntry | Refusal {
  return admitEntry({
    ...situationOf(progressIn(challenge, useOutbox.getState().items), activity),
    hasPhoto,
    resubmitOf: resubmitOf ?? null,
    forYesterday,
    tappedAt,
    receivedAt: serverNow(),
  });
}

/** The outbox itself says why an entry that needs no proof is pending. */
function announceOutcome({ points, proofRequired }: Activity, outcome: Outcome): void {
  if ('failure' in outcome) {
    announceNotSent(outcome.failure);
  } else if (outcome.receipt?.status === 'approved') {
    showToast(`Logged: ${countOf(points, 'point')}.`);
  } else if (outcome.receipt?.status === 'pending' && proofRequired) {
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
        forYesterday: admitted.forYesterday,
      },
      photo && [photo],
      outcome => announceOutcome(activity, outcome),
    );
    announceQueued();
    tapLightly();
  });
}
