import {
  COMPLETION_PERCENT,
  isDaily,
  pendingPoints,
  pointsStillOpen,
  pointsToComplete,
  shiftDate,
} from '@wlc/domain';
import { sumBy } from 'es-toolkit/math';
import { openYesterday, type ChallengeProgress } from '../../services/challengeProgress.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';

/** What yesterday adds to `pointsStillOpen`, which counts once activities and rejections already. */
function pointsOpenYesterday(progress: ChallengeProgress): number {
  const yesterday = shiftDate(progress.today, -1);
  const isRejected = (id: string): boolean =>
    progress.rejections.some(entry => entry.activityId === id && entry.dayDate === yesterday);
  return sumBy(openYesterday(progress), activity =>
    isDaily(activity) && !isRejected(activity.id) ? activity.points : 0,
  );
}

/** How far 80% is, and whether it can still be reached. */
export function completionNote(progress: ChallengeProgress): string {
  // The score still counts an entry whose withdrawal is queued, so its slot must not count too.
  const { challenge, shownEntries: entries, today } = progress;
  const { me, activities } = challenge;
  const needed = pointsToComplete(challenge.possiblePoints) - (me?.score ?? 0);
  if (needed <= 0) {
    return `You have reached ${COMPLETION_PERCENT}% and completed this challenge.`;
  }
  const awaited = pendingPoints(activities, entries);
  const open = pointsStillOpen(challenge, entries, today) + pointsOpenYesterday(progress);
  return awaited + open >= needed
    ? `${countOf(needed, 'more point')} to reach ${COMPLETION_PERCENT}% and complete it. That is within reach.`
    : `${COMPLETION_PERCENT}% needs ${countOf(needed, 'more point')}, which is out of reach this time. Every point still counts for your level.`;
}

/** For someone who has not joined, or has left; null while every point can still be earned. */
export function lateJoinNote({ challenge, entries, today }: ChallengeProgress): string | null {
  const { me, activities } = challenge;
  const open = pointsStillOpen(challenge, entries, today);
  const needed = pointsToComplete(challenge.possiblePoints);
  const best = open + (me?.score ?? 0) + pendingPoints(activities, entries);
  return open === challenge.possiblePoints
    ? null
    : `You can still earn ${formatNumber(open)} of ${countOf(challenge.possiblePoints, 'point')}: ${best >= needed ? 'enough' : 'not enough'} for the ${formatNumber(needed)} that complete it.`;
}
