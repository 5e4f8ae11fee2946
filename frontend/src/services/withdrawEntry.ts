import { canLogAgain, isDaily, type Challenge, type EntrySummary } from '@wlc/domain';
import { useOutbox } from '../store/outbox.ts';
import { showToast } from '../store/overlays.ts';
import { formatDay } from '../wording/dates.ts';
import { cachedChallenge } from './cache/challengeCopies.ts';
import { activityOf, progressIn, situationOf } from './challengeProgress.ts';
import { announceNotSent, announceQueued } from './outbox/announcements.ts';
import { discardItem, enqueue } from './outbox/sender.ts';
import { serverNow } from './serverClock.ts';

/** What to say before an entry goes, if its slot could not be filled again; otherwise null. */
export function lostDayWarning(challengeId: string, entryId: string): string | null {
  const challenge = cachedChallenge(challengeId);
  const progress = challenge && progressIn(challenge, useOutbox.getState().items);
  const entry = progress?.entries.find(({ id }) => id === entryId);
  const activity = entry && activityOf(challenge, entry);
  if (!progress || !activity || canLogAgain(situationOf(progress, activity), entry, serverNow())) {
    return null;
  }
  return isDaily(activity)
    ? `You cannot log ${formatDay(entry.dayDate)} again.`
    : 'You cannot log this again.';
}

/** Whether discarding its withdrawal would keep an entry. One that was still queued has gone already. */
export function isStillStored(challengeId: string, entryId: string): boolean {
  return cachedChallenge(challengeId)?.me?.marks.some(({ id }) => id === entryId) ?? false;
}

/** Queues the withdrawal of an entry, be it on the server, queued or on its way. */
export async function withdrawEntry(challenge: Challenge, entry: EntrySummary): Promise<void> {
  const { id, activityId, dayDate } = entry;
  const activityName = activityOf(challenge, entry)?.name ?? '';
  await enqueue(
    {
      kind: 'withdrawal',
      entryId: id,
      challengeId: challenge.id,
      challengeTitle: challenge.title,
      activityId,
      activityName,
      dayDate,
    },
    [],
    outcome =>
      'failure' in outcome
        ? announceNotSent(outcome.failure)
        : showToast(`${activityName} is withdrawn.`),
  );
  announceQueued();
  // The entry goes second, so that a kill in between cannot leave a try of it on the server.
  if (useOutbox.getState().items.some(item => item.id === id)) {
    await discardItem({ id });
  }
}
