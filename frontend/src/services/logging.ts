import { fieldRefusal, Refusal, slotHolder, type Activity, type Challenge } from '@wlc/domain';
import { useOutbox } from '../store/outbox.ts';
import { tapLightly } from './device/haptics';
import { enqueue } from './outbox/sender.ts';
import type { LocalPhoto } from './photos/types.ts';
import { serverNow } from './serverClock.ts';
import { dateAt, standingIn, type Mark } from './standing.ts';
import { exclusively } from './storage/tabs';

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
