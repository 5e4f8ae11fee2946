import {
  DECISIONS_PER_ENTRY,
  mayReview,
  slotOf,
  type Decision,
  type DecisionResult,
} from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { lockRows } from '../../database/locks.ts';
import { list, sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { DECISIONS } from '../../models/Decision.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { USERS } from '../../models/User.ts';
import type { Caller } from '../../requests/caller.ts';
import { hasFinalResults, lockChallenge } from '../lookups/challenges.ts';
import { findReviewable, type ReviewableWithScore } from '../lookups/entries.ts';
import { dequeue, listAsReviewed } from '../reviewQueues/queues.ts';
import { awardFor, awardPoints, takeBackPoints, type Award } from '../scores/awards.ts';

const OWNERS = ENTRIES.pick('challengeId', 'userId');
const DECISION_SEQ = DECISIONS.pick('seq');

/** As they were when the request began, so that none of its decisions makes another too late. */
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

/** Why a decided entry cannot be decided again; undefined if it can. */
async function secondLookObstacle(
  context: Context,
  tx: Writer,
  { seq, userId, challengeId, status }: ReviewableWithScore,
  { challenge, activity, dayDate }: Award,
): Promise<DecisionResult['outcome'] | undefined> {
  if (hasFinalResults(context, challenge)) {
    return 'results_final';
  }
  const holder = sql`FROM entries WHERE userId = ${userId} AND challengeId = ${challengeId}
    AND activityId = ${activity.id} AND slot = ${slotOf(activity, dayDate)}`;
  if (status === 'rejected' && (await tx.exists(holder))) {
    return 'slot_taken';
  }
  // Only approving is limited, so that the limit never leaves points that nobody can take back.
  const earlier = await tx.select(DECISION_SEQ, sql`FROM decisions WHERE entrySeq = ${seq}`);
  return status === 'rejected' && earlier.length + 2 > DECISIONS_PER_ENTRY
    ? 'too_many_decisions'
    : undefined;
}

async function storeDecision(
  { now }: Context,
  tx: Writer,
  reviewerId: string,
  entry: ReviewableWithScore,
  { status, reason = null, slot }: Decision & { slot: string },
): Promise<void> {
  const { seq: entrySeq, status: fromStatus } = entry;
  const decidedAt = now();
  await tx.execute(sql`
    UPDATE entries SET status = ${status}, reviewerId = ${reviewerId}, reason = ${reason},
      reviewedAt = ${decidedAt}, slot = ${status === 'rejected' ? null : slot}
    WHERE seq = ${entrySeq}`);
  await (fromStatus === 'pending'
    ? dequeue(tx, entry)
    : tx.execute(sql`UPDATE decisions SET noticeFor = NULL WHERE entrySeq = ${entrySeq}`));
  const noticeFor = fromStatus === 'pending' && status === 'approved' ? null : entry.userId;
  await tx.insert(DECISIONS, {
    entrySeq,
    fromStatus,
    status,
    reviewerId,
    reason,
    decidedAt,
    noticeFor,
  });
  await listAsReviewed(tx, entry);
}

async function applyDecision(
  context: Context,
  tx: Writer,
  caller: Caller,
  challenges: LockedChallenges,
  decision: Decision,
): Promise<DecisionResult> {
  const { entryId, status, from = 'pending' } = decision;
  const entry = await findReviewable(tx, entryId);
  if (entry?.userId === caller.id) {
    return { entryId, outcome: 'own_entry' };
  }
  const challenge = entry && challenges.get(entry.challengeId);
  if (!entry || !challenge || !mayReview(caller, entry)) {
    return { entryId, outcome: 'not_found' };
  }
  if (entry.status !== from) {
    return {
      entryId,
      outcome: 'already_reviewed',
      status: entry.status,
      reviewerId: entry.reviewerId,
    };
  }
  const award = await awardFor(tx, challenge, entry);
  const obstacle =
    from === 'pending' ? undefined : await secondLookObstacle(context, tx, entry, award);
  if (obstacle) {
    return { entryId, outcome: obstacle };
  }
  const slot = slotOf(award.activity, entry.dayDate);
  await storeDecision(context, tx, caller.id, entry, { ...decision, slot });
  if (status === 'approved') {
    await awardPoints(context, tx, award);
  } else if (from === 'approved') {
    await takeBackPoints(tx, award);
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
