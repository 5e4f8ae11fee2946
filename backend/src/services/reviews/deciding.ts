import { mayReview, type Decision, type DecisionResult } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { list, sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { lockChallenge } from '../lookups/challenges.ts';
import { findReviewable, type ReviewableWithScore } from '../lookups/entries.ts';
import { dequeue } from '../reviewQueues/queues.ts';
import { awardPoints } from '../scores/awards.ts';

const OWNERS = ENTRIES.pick('challengeId', 'userId');

type LockedChallenges = Map<string, ChallengeRow | undefined>;

/** Locks the challenges and the members that the decided entries belong to. */
async function lockOwners(tx: Writer, decisions: Decision[]): Promise<LockedChallenges> {
  const entryIds = decisions.map(({ entryId }) => entryId);
  const owners = await tx.select(OWNERS, sql`FROM entries WHERE id IN ${list(entryIds)}`);
  const challenges: LockedChallenges = new Map();
  for (const id of new Set(owners.map(owner => owner.challengeId).sort())) {
    challenges.set(id, await lockChallenge(tx, id));
  }
  await lockRows(
    tx,
    USERS,
    owners.map(owner => owner.userId),
  );
  return challenges;
}

async function awardEntry(
  context: Context,
  tx: Writer,
  challenge: ChallengeRow,
  { challengeId, activityId, userId, dayDate, score }: ReviewableWithScore,
): Promise<void> {
  const participation = { userId, score };
  const activities = await activitiesOf(tx, challengeId);
  const activity = activities.find(({ id }) => id === activityId);
  if (!activity) {
    throw new Error('An entry outlived the activity that its foreign key requires.');
  }
  await awardPoints(context, tx, { challenge, activities, activity, participation, dayDate });
}

async function applyDecision(
  context: Context,
  tx: Writer,
  caller: Caller,
  challenges: LockedChallenges,
  { entryId, status, reason = null }: Decision,
): Promise<DecisionResult> {
  const entry = await findReviewable(tx, entryId);
  if (entry?.userId === caller.id) {
    return { entryId, outcome: 'own_entry' };
  }
  const challenge = entry && challenges.get(entry.challengeId);
  if (!entry || !challenge || !mayReview(caller, entry)) {
    return { entryId, outcome: 'not_found' };
  }
  if (entry.status !== 'pending') {
    return {
      entryId,
      outcome: 'already_reviewed',
      status: entry.status,
      reviewerId: entry.reviewerId,
    };
  }
  await tx.execute(sql`
    UPDATE entries SET status = ${status}, reviewerId = ${caller.id}, reason = ${reason},
      reviewedAt = ${context.now()} ${status === 'rejected' ? sql`, slot = NULL` : sql``}
    WHERE seq = ${entry.seq}`);
  await dequeue(tx, entry);
  if (status === 'approved') {
    await awardEntry(context, tx, challenge, entry);
  }
  return { entryId, outcome: 'applied' };
}

export function decide(
  context: Context,
  caller: Caller,
  decisions: Decision[],
): Promise<DecisionResult[]> {
  return context.db.write(async tx => {
    const challenges = await lockOwners(tx, decisions);
    const results: DecisionResult[] = [];
    for (const decision of decisions) {
      results.push(await applyDecision(context, tx, caller, challenges, decision));
    }
    return results;
  });
}
