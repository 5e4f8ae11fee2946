import type { Context } from '../../context/context.ts';
import type { Writer } from '../../database/database.ts';
import { sql } from '../../database/sql.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { hasOtherParticipants, retireChallenge } from '../challenges/deletion.ts';
import { vacateSeat } from '../challenges/seats.ts';
import { findParticipation, lockChallenge } from '../lookups/challenges.ts';
import { handOverQueue } from '../reviewQueues/handOver.ts';
import { dequeue } from '../reviewQueues/queues.ts';

/** Locks every challenge that the user has ever joined or created. */
export async function lockChallengesOf(tx: Writer, userId: string): Promise<ChallengeRow[]> {
  const ids = [
    ...(await tx.pluck(
      PARTICIPATIONS,
      'challengeId',
      sql`FROM participations WHERE userId = ${userId}`,
    )),
    ...(await tx.pluck(CHALLENGES, 'id', sql`FROM challenges WHERE creatorId = ${userId}`)),
  ];
  const challenges: (ChallengeRow | undefined)[] = [];
  for (const id of new Set(ids.sort())) {
    challenges.push(await lockChallenge(tx, id));
  }
  return challenges.filter(challenge => challenge !== undefined);
}

/** What deleting an account does to challenges at once. */
export async function withdrawFromChallenges(
  context: Context,
  tx: Writer,
  userId: string,
  challenges: ChallengeRow[],
): Promise<void> {
  for (const challenge of challenges) {
    const participation = await findParticipation(tx, challenge.id, userId);
    if (participation) {
      await vacateSeat(context, tx, challenge, participation, 'left');
    }
    const isTheirs = challenge.creatorId === userId && challenge.visibility === 'private';
    if (isTheirs && !(await hasOtherParticipants(tx, challenge.id, userId))) {
      await retireChallenge(context, tx, challenge);
    }
  }
  const pending = await tx.select(
    ENTRIES,
    sql`FROM entries WHERE userId = ${userId} AND status = 'pending'`,
  );
  for (const entry of pending) {
    await dequeue(tx, entry);
  }
  await tx.execute(sql`DELETE FROM entries WHERE userId = ${userId} AND status = 'pending'`);
  await tx.execute(
    sql`UPDATE challenges SET creatorId = NULL, inviteCode = NULL WHERE creatorId = ${userId}`,
  );
  await handOverQueue(tx, userId);
}

/** Erases a user's entries, and the reasons that they wrote on other people's. */
export async function eraseChallengeHistory(
  { model, transaction }: Writer,
  userId: string,
): Promise<void> {
  await model(ENTRIES).destroy({ where: { userId }, transaction });
  await model(PARTICIPATIONS).destroy({ where: { userId }, transaction });
  await model(ENTRIES).update(
    { reviewerId: null, reason: null },
    { where: { reviewerId: userId }, transaction },
  );
}
