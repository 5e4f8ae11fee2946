import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Database, Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { UNCLEARED_CHALLENGES } from '../../models/UnclearedChallenge.ts';
import type { Caller } from '../../requests/caller.ts';
import { requireManager } from '../permissions/permissions.ts';
import { resolveReportsOn } from '../reports/closing.ts';
import { finishDeletedChallenge } from './clearing.ts';
import { ensureFeatured, lockChallengeWithItsMonth } from './featuring.ts';

/** Whether anyone else is active in the challenge or has an entry in it. */
export async function hasOtherParticipants(
  { engine: { orderedJoin } }: Database,
  tx: Writer,
  challengeId: string,
  userId: string,
): Promise<boolean> {
  const isAnother = sql`u.id <> ${userId} AND u.deletionRequestedAt IS NULL`;
  // Neither query passes over those who have left without an entry, who may be any number.
  const seated = sql`FROM participations p ${orderedJoin} users u ON u.id = p.userId
    WHERE p.challengeId = ${challengeId} AND p.state = 'active' AND ${isAnother}`;
  const logged = sql`FROM activities a ${orderedJoin} entries e ON e.activityId = a.id
    ${orderedJoin} users u ON u.id = e.userId WHERE a.challengeId = ${challengeId} AND ${isAnother}`;
  return (await tx.exists(seated)) || tx.exists(logged);
}

/** Deletes a challenge for every reader. Call `finishDeletedChallenge` after the commit. */
export async function retireChallenge(
  context: Context,
  tx: Writer,
  { id, month }: ChallengeRow,
): Promise<void> {
  await tx.execute(sql`UPDATE activities SET name = '' WHERE challengeId = ${id}`);
  await tx.execute(sql`
    UPDATE challenges SET deletedAt = ${context.now()}, title = '', description = '', month = NULL,
      featuredMonth = NULL, inviteCode = NULL, participantCount = 0, pendingCount = 0 WHERE id = ${id}`);
  await resolveReportsOn(tx, 'challenge', [{ id }]);
  await tx.insert(UNCLEARED_CHALLENGES, { challengeId: id });
  await ensureFeatured(tx, month);
  tx.afterCommit(() => context.events.publish({ type: 'challengeDeleted', challengeId: id }));
}

export async function deleteChallenge(context: Context, caller: Caller, id: string): Promise<void> {
  await context.db.write(async tx => {
    const { challenge } = await lockChallengeWithItsMonth(tx, caller, id);
    requireManager(challenge, caller);
    if (await hasOtherParticipants(context.db, tx, id, caller.id)) {
      throw new Refusal('has_participants');
    }
    await retireChallenge(context, tx, challenge);
  });
  await finishDeletedChallenge(context, id);
}
