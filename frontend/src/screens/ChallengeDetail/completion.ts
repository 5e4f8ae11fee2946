import { COMPLETION_PERCENT, pendingPoints, pointsStillOpen, pointsToComplete } from '@wlc/domain';
import type { Standing } from '../../services/standing.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';

/** How far 80% is, and whether it can still be reached. */
export function completionNote({ challenge, marks, today }: Standing): string {
  const { me, activities } = challenge;
  const needed = pointsToComplete(challenge.possiblePoints) - (me?.score ?? 0);
  if (needed <= 0) {
    return `You have reached ${COMPLETION_PERCENT}% and completed this challenge.`;
  }
  const awaited = pendingPoints(activities, marks);
  const open = pointsStillOpen(challenge, marks, today);
  return awaited + open >= needed
    ? `${countOf(needed, 'more point')} to reach ${COMPLETION_PERCENT}% and complete it. That is within reach.`
    : `${COMPLETION_PERCENT}% needs ${countOf(needed, 'more point')}, which is out of reach this time. Every point still counts for your level.`;
}

/** For someone who has not joined, or has left; null while every point can still be earned. */
export function lateJoinNote({ challenge, marks, today }: Standing): string | null {
  const { me, activities } = challenge;
  const open = pointsStillOpen(challenge, marks, today);
  const needed = pointsToComplete(challenge.possiblePoints);
  const best = open + (me?.score ?? 0) + pendingPoints(activities, marks);
  return open === challenge.possiblePoints
    ? null
    : `You can still earn ${formatNumber(open)} of ${countOf(challenge.possiblePoints, 'point')}: ${best >= needed ? 'enough' : 'not enough'} for the ${formatNumber(needed)} that complete it.`;
}
