import type { Context } from '../../context/context.ts';
import type { Database, Writer } from '../../database/database.ts';
import { throughIndex } from '../../database/indexHints.ts';
import { list, sql } from '../../database/sql.ts';
import { ROWS_PER_STEP, walkInSteps, writeInSteps } from '../../database/steps.ts';
import { CHALLENGES, type ChallengeRow } from '../../models/Challenge.ts';
import { ENTRIES } from '../../models/Entry.ts';
import { PARTICIPATIONS } from '../../models/Participation.ts';
import { finishDeletedChallenge } from '../challenges/clearing.ts';
import { hasOtherParticipants, retireChallenge } from '../challenges/deletion.ts';
import { vacateSeat } from '../challenges/seats.ts';
import { findParticipation, lockChallenge } from '../lookups/challenges.ts';
import { handOverSome } from '../reviewQueues/handOver.ts';
import { dequeueUncounted } from '../reviewQueues/queues.ts';

/** Repeats `step` in each challenge that the user has ever joined, for as long as it has more. */
function inEachChallengeOf(
  db: Database,
  userId: string,
  step: (tx: Writer, challenge: ChallengeRow) => Promise<boolean>,
): Promise<void> {
  return walkInSteps(db, '', async (tx, after) => {
    const [id] = await tx.pluck(
      PARTICIPATIONS,
      'challengeId',
      sql`FROM participations ${throughIndex('PRIMARY')} WHERE userId = ${userId} AND challengeId > ${after}
        ORDER BY challengeId LIMIT 1`,
    );
    const challenge = id === undefined ? undefined : await lockChallenge(tx, id);
    return challenge && (await step(tx, challenge)) ? after : id;
  });
}

export function vacateSeatsOf(context: Context, userId: string): Promise<void> {
  return inEachChallengeOf(context.db, userId, async (tx, challenge) => {
    const participation = await findParticipation(tx, challenge.id, userId);
    // A deleted challenge counts nobody, and empties its own seats.
    if (participation?.state === 'active' && challenge.deletedAt === null) {
      await vacateSeat(context, tx, challenge, participation, 'left');
    }
    return false;
  });
}

/** Call this after `vacateSeatsOf`. */
export function deletePendingEntriesOf(db: Database, userId: string): Promise<void> {
  return inEachChallengeOf(db, userId, async (tx, challenge) => {
    const seqs = await tx.pluck(
      ENTRIES,
      'seq',
      sql`FROM entries WHERE userId = ${userId} AND challengeId = ${challenge.id}
        AND status = 'pending' LIMIT ${ROWS_PER_STEP}`,
    );
    await dequeueUncounted(tx, seqs);
    await tx.execute(sql`DELETE FROM entries WHERE seq IN ${list(seqs)}`);
    return seqs.length === ROWS_PER_STEP;
  });
}

async function retireIfAlone(
  context: Context,
  tx: Writer,
  id: string,
  userId: string,
): Promise<void> {
  const challenge = await lockChallenge(tx, id);
  const isTheirs = challenge?.creatorId === userId && challenge.visibility === 'private';
  if (
    isTheirs &&
    challenge.deletedAt === null &&
    !(await hasOtherParticipants(context.db, tx, id, userId))
  ) {
    await retireChallenge(context, tx, challenge);
  }
}

/** The challenge loses its creator last, so that a proof logged meanwhile is handed over too. */
async function handOverChallenge(tx: Writer, id: string, userId: string): Promise<boolean> {
  await lockChallenge(tx, id);
  if (await handOverSome(tx, id, userId)) {
    return true;
  }
  await tx.execute(sql`UPDATE challenges SET creatorId = NULL, inviteCode = NULL WHERE id = ${id}`);
  return false;
}

/** Deletes the private challenges that nobody else is in, and leaves the rest to the moderators. */
export async function giveUpChallengesOf(context: Context, userId: string): Promise<void> {
  const { db } = context;
  for (;;) {
    const next = sql`FROM challenges WHERE creatorId = ${userId} LIMIT 1`;
    const [id] = await db.pluck(CHALLENGES, 'id', next);
    if (id === undefined) {
      return;
    }
    await db.write(tx => retireIfAlone(context, tx, id, userId));
    await finishDeletedChallenge(context, id);
    await writeInSteps(db, tx => handOverChallenge(tx, id, userId));
  }
}
