import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import type { ChallengeRow } from '../../models/Challenge.ts';
import type { EntryRow } from '../../models/Entry.ts';
import { hasOtherParticipants, retireChallenge } from '../challenges/deletion.ts';
import { vacateSeat } from '../challenges/seats.ts';
import { findParticipation, lockChallenge } from '../lookups/challenges.ts';
import { dequeue, handQueueToModerators } from '../reviewQueues/queues.ts';

/** Locks every challenge that the user has ever joined or created. */
export async function lockChallengesOf(tx: Writer, userId: string): Promise<ChallengeRow[]> {
  const ids = await tx.select<{ id: string }>(sql`
    SELECT challengeId AS id FROM participations WHERE userId = ${userId}
    UNION SELECT id FROM challenges WHERE creatorId = ${userId} ORDER BY id`);
  const challenges: (ChallengeRow | undefined)[] = [];
  for (const { id } of ids) {
    challenges.push(await lockChallenge(tx, id));
  }
  return challenges.filter(challenge => challenge !== undefined);
}

/** What deleting an account does to challenges at once. */
export async function withdrawFromChallenges(
  context: Context,
  tx: Writer,
  userId: string,
): Promise<void> {
  for (const challenge of await lockChallengesOf(tx, userId)) {
    const participation = await findParticipation(tx, challenge.id, userId);
    if (participation) {
      await vacateSeat(context, tx, challenge, participation, 'left');
    }
    const isTheirs = challenge.creatorId === userId && challenge.visibility === 'private';
    if (isTheirs && !(await hasOtherParticipants(tx, challenge.id, userId))) {
      await retireChallenge(context, tx, challenge);
    }
  }
  const pending = await tx.select<EntryRow>(
    sql`SELECT * FROM entries WHERE userId = ${userId} AND status = 'pending'`,
  );
  for (const entry of pending) {
    await dequeue(tx, entry);
  }
  await tx.execute(sql`DELETE FROM entries WHERE userId = ${userId} AND status = 'pending'`);
  await handQueueToModerators(tx, userId);
  await tx.execute(
    sql`UPDATE challenges SET creatorId = NULL, inviteCode = NULL WHERE creatorId = ${userId}`,
  );
}

/** Erases a user's entries, and the reasons that they wrote on other people's. */
export async function eraseChallengeHistory(tx: Writer, userId: string): Promise<void> {
  await tx.execute(sql`DELETE FROM entries WHERE userId = ${userId}`);
  await tx.execute(sql`DELETE FROM participations WHERE userId = ${userId}`);
  await tx.execute(
    sql`UPDATE entries SET reviewerId = NULL, reason = NULL WHERE reviewerId = ${userId}`,
  );
}
