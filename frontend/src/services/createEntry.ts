import {
  admitEntry,
  Refusal,
  type Activity,
  type AdmittedEntry,
  type Challenge,
} from '@wlc/domain';
import { useOutbox } from '../store/outbox.ts';
import { progressIn } from './challengeProgress.ts';
import { tapLightly } from '../device/haptics';
import { enqueue } from './outbox/sender.ts';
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

/** Stamps the tap, and queues the entry unless the server would refuse it. */
export function createEntry({
  note = null,
  photo,
  ...target
}: EntryTarget & { note?: string | null; photo?: LocalPhoto }): Promise<void> {
  const { challenge, activity, resubmitOf = null } = target;
  const tappedAt = serverNow();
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
    );
    tapLightly();
  });
}
