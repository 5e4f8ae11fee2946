import type { Decision, DecisionResult } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import type { EntryRow } from '../../models/Entry.ts';
import type { Caller } from '../../requests/caller.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { findChallenge, findParticipation, lockChallenge } from '../lookups/challenges.ts';
import { isInAudience } from '../permissions/permissions.ts';
import { dequeue, findReviewable } from '../reviewQueues/queues.ts';
import { awardPoints } from '../scores/awards.ts';

async function lockOwners(tx: Writer, decisions: Decision[]): Promise<void> {
  const owners = await tx.select<Pick<EntryRow, 'challengeId' | 'userId'>>(sql`
    SELECT challengeId, userId FROM entries WHERE id IN ${list(decisions.map(({ entryId }) => entryId))}`);
  for (const id of new Set(owners.map(owner => owner.challengeId).sort())) {
    await lockChallenge(tx, id);
  }
  await tx.lock(
    sql`SELECT id FROM users WHERE id IN ${list(owners.map(owner => owner.userId))} ORDER BY id`,
  );
}

async function payFor(
  context: Context,
  tx: Writer,
  { challengeId, activityId, userId, dayDate }: EntryRow,
): Promise<void> {
  const challenge = await findChallenge(tx, challengeId);
  const participation = await findParticipation(tx, challengeId, userId);
  const activities = await activitiesOf(tx, challengeId);
  const activity = activities.find(({ id }) => id === activityId);
  if (!challenge || !participation || !activity) {
    throw new Error('An entry outlived a row that its foreign keys require.');
  }
  await awardPoints(context, tx, { challenge, activities, activity, participation, dayDate });
}

async function apply(
  context: Context,
  tx: Writer,
  caller: Caller,
  { entryId, status, reason = null }: Decision,
): Promise<DecisionResult['outcome']> {
  const entry = await findReviewable(tx, entryId);
  if (entry?.userId === caller.id) {
    return 'own_entry';
  }
  if (!entry || !isInAudience(entry, caller)) {
    return 'not_found';
  }
  if (entry.status !== 'pending') {
    return 'already_reviewed';
  }
  await tx.execute(sql`
    UPDATE entries SET status = ${status}, reviewerId = ${caller.id}, reason = ${reason},
      reviewedAt = ${context.now()} ${status === 'rejected' ? sql`, slot = NULL` : sql``}
    WHERE seq = ${entry.seq}`);
  await dequeue(tx, entry);
  if (status === 'approved') {
    await payFor(context, tx, entry);
  }
  return 'applied';
}

export function decide(
  context: Context,
  caller: Caller,
  decisions: Decision[],
): Promise<DecisionResult[]> {
  return context.db.write(async tx => {
    await lockOwners(tx, decisions);
    const results: DecisionResult[] = [];
    for (const decision of decisions) {
      results.push({
        entryId: decision.entryId,
        outcome: await apply(context, tx, caller, decision),
      });
    }
    return results;
  });
}
