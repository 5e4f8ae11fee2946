import { Refusal } from '@wlc/domain';
import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { list, sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import type { Caller } from '../../requests/caller.ts';
import { deleteChatOf } from '../chat/messages.ts';
import { activitiesOf } from '../lookups/activities.ts';
import { discardPhotos } from '../media/attachments.ts';
import { requireManager } from '../permissions/permissions.ts';
import { dequeueChallenge } from '../reviewQueues/queues.ts';
import { ensureFeatured, lockChallengeWithItsMonth } from './featuring.ts';

/** Whether anyone else is active in the challenge or has an entry in it. */
export function hasOtherParticipants(
  tx: Writer,
  challengeId: string,
  userId: string,
): Promise<boolean> {
  return tx.exists(sql`FROM participations p JOIN users u ON u.id = p.userId
    WHERE p.challengeId = ${challengeId} AND p.userId <> ${userId} AND u.deletionRequestedAt IS NULL
      AND (p.state = 'active' OR EXISTS (
        SELECT 1 FROM entries e WHERE e.userId = p.userId AND e.challengeId = p.challengeId))`);
}

/** Erases a challenge's text, photos and chat. Entries stay, unseen, as the record of points. */
export async function retireChallenge(
  context: Context,
  tx: Writer,
  { id, seq, month }: ChallengeRow,
): Promise<void> {
  const activities = await activitiesOf(tx, id);
  const itsEntries = sql`activityId IN ${list(activities.map(activity => activity.id))}`;
  await discardPhotos(
    tx,
    await tx.pluck(ENTRIES, 'photoKey', sql`FROM entries WHERE ${itsEntries}`),
  );
  await dequeueChallenge(tx, id);
  await deleteChatOf(tx, id);
  for (const statement of [
    sql`UPDATE entries SET note = NULL, photoKey = NULL, reason = NULL WHERE ${itsEntries}`,
    sql`UPDATE activities SET name = '' WHERE challengeId = ${id}`,
    sql`UPDATE participations SET state = 'left' WHERE challengeId = ${id}`,
    sql`DELETE FROM standings WHERE challengeSeq = ${seq}`,
    sql`DELETE FROM score_counts WHERE challengeSeq = ${seq}`,
    sql`UPDATE challenges SET deletedAt = ${context.now()}, title = '', description = '', month = NULL,
      featuredMonth = NULL, inviteCode = NULL, participantCount = 0, pendingCount = 0 WHERE id = ${id}`,
  ]) {
    await tx.execute(statement);
  }
  await ensureFeatured(tx, month);
  tx.afterCommit(() => context.events.publish({ type: 'challengeDeleted', challengeId: id }));
}

export function deleteChallenge(context: Context, caller: Caller, id: string): Promise<void> {
  return context.db.write(async tx => {
    const { challenge } = await lockChallengeWithItsMonth(tx, caller, id);
    requireManager(challenge, caller);
    if (await hasOtherParticipants(tx, id, caller.id)) {
      throw new Refusal('has_participants');
    }
    await retireChallenge(context, tx, challenge);
  });
}
